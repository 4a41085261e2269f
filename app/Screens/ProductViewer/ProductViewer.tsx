import type { ReactNode } from 'react';

import { useProduct } from '@Hooks/Products/useProduct';
import type { ScreenProps } from '@Types/navigation';

import { DocumentViewer } from './Components/DocumentViewer';
import { ImageViewer } from './Components/ImageViewer';

export function ProductViewer({ navigation, route }: ScreenProps<'ProductViewer'>): ReactNode {
  const { summary, productId = summary.id } = route.params;
  const query = useProduct(summary, productId);
  const Viewer = summary.kind === 'image' ? ImageViewer : DocumentViewer;
  return (
    <Viewer
      summary={summary}
      productId={productId}
      query={query}
      onSelectProduct={(selectedId) => navigation.setParams({ productId: selectedId })}
    />
  );
}
