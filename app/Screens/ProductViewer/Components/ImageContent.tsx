import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '@Components/Controls/Button';
import { ProductContent } from '@Components/Products/ProductContent';
import { EmptyState } from '@Components/States/EmptyState';
import { CONTENT_COLUMN } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

import type { ViewerProps } from '../viewerProps';
import { ZoomableImage } from './ZoomableImage';

/** The image, or else its loading, empty or failure state. `children` are buttons on the image. */
export function ImageContent({
  summary,
  productId,
  query,
  onSelectProduct,
  title,
  children,
}: PropsWithChildren<ViewerProps & { title: string }>): ReactNode {
  const { t } = useTranslation(['products', 'common']);
  const styles = useStyles();
  const [failedPath, setFailedPath] = useState<string>();
  const image = query.data?.image;

  function selectAdjacentProduct(step: number): void {
    const index = summary.series.findIndex(({ id }) => id === productId);
    const adjacentItem = summary.series[index + step];
    if (adjacentItem) onSelectProduct(adjacentItem.id);
  }

  if (!image || image.path === failedPath) {
    return (
      <ScrollView style={styles.state} contentContainerStyle={styles.stateContent}>
        <ProductContent summary={summary} query={query} skeletonHeights={[260]}>
          {() => (
            <EmptyState icon="image-outline" hue="orange" message={t('image.failed')}>
              <Button label={t('common:actions.retry')} onPress={() => setFailedPath(undefined)} />
            </EmptyState>
          )}
        </ProductContent>
      </ScrollView>
    );
  }
  return (
    <ZoomableImage
      key={productId}
      image={image}
      label={`${title}. ${summary.description}`}
      onSwipe={selectAdjacentProduct}
      onError={() => setFailedPath(image.path)}
    >
      {children}
    </ZoomableImage>
  );
}

const useStyles = createStyles(() => ({
  state: { flex: 1 },
  stateContent: { ...CONTENT_COLUMN, flexGrow: 1, justifyContent: 'center' },
}));
