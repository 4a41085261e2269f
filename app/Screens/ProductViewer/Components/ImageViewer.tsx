import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@Components/Controls/IconButton';
import { joinDetails } from '@Utils/text';

import type { ViewerProps } from '../viewerProps';
import { FullScreenFrame } from './FullScreenFrame';
import { ImageContent } from './ImageContent';
import { ImageFrame } from './ImageFrame';

export function ImageViewer(props: ViewerProps): ReactNode {
  const { summary, productId } = props;
  const { t } = useTranslation('products');
  const [isFullScreen, setIsFullScreen] = useState(false);
  const seriesLabel = summary.series.find(({ id }) => id === productId)?.label;
  const title = joinDetails([summary.title, seriesLabel]);

  return isFullScreen ? (
    <FullScreenFrame {...props} title={title} onClose={() => setIsFullScreen(false)}>
      <ImageContent {...props} title={title} />
    </FullScreenFrame>
  ) : (
    <ImageFrame {...props}>
      <ImageContent {...props} title={title}>
        <IconButton
          icon="expand"
          label={t('image.fullScreen')}
          onPress={() => setIsFullScreen(true)}
        />
      </ImageContent>
    </ImageFrame>
  );
}
