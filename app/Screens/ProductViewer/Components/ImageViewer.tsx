import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { ProductContent } from '@Components/Products/ProductContent';
import { EmptyState } from '@Components/States/EmptyState';
import { joinDetails } from '@Utils/text';

import type { ViewerProps } from '../viewerProps';
import { FullScreenFrame } from './FullScreenFrame';
import { ImageFrame } from './ImageFrame';
import { ZoomableImage } from './ZoomableImage';

export function ImageViewer(props: ViewerProps): ReactNode {
  const { summary, productId, query, onSelectProduct } = props;
  const { t } = useTranslation(['products', 'common']);
  const [isFullScreen, setIsFullScreen] = useState(false);
  const [failedPath, setFailedPath] = useState<string>();

  const seriesIndex = summary.series.findIndex(({ id }) => id === productId);
  const title = joinDetails([summary.title, summary.series[seriesIndex]?.label]);

  function selectAdjacentProduct(step: number): void {
    const adjacentItem = summary.series[seriesIndex + step];
    if (adjacentItem) onSelectProduct(adjacentItem.id);
  }

  const product = query.data;
  const fullScreenProps = {
    title,
    product,
    source: summary.source,
    onClose: () => setIsFullScreen(false),
  };
  if (isFullScreen && !product && !query.isOffline) return <FullScreenFrame {...fullScreenProps} />;
  if (!product?.image || product.image.path === failedPath) {
    return (
      <ImageFrame {...props} hasImage={false}>
        <ProductContent summary={summary} query={query} skeletonHeights={[260]}>
          {() => (
            <EmptyState icon="image-outline" hue="orange" message={t('image.failed')}>
              <Button label={t('common:actions.retry')} onPress={() => setFailedPath(undefined)} />
            </EmptyState>
          )}
        </ProductContent>
      </ImageFrame>
    );
  }

  const image = (
    <ZoomableImage
      key={productId}
      image={product.image}
      label={`${title}. ${summary.description}`}
      onSwipe={selectAdjacentProduct}
      onError={() => setFailedPath(product.image?.path)}
    >
      <IconButton
        icon={isFullScreen ? 'contract' : 'expand'}
        label={t(isFullScreen ? 'image.exitFullScreen' : 'image.fullScreen')}
        onPress={() => setIsFullScreen(!isFullScreen)}
      />
    </ZoomableImage>
  );
  return isFullScreen ? (
    <FullScreenFrame {...fullScreenProps}>{image}</FullScreenFrame>
  ) : (
    <ImageFrame {...props} hasImage>
      {image}
    </ImageFrame>
  );
}
