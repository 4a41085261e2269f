import type { ComponentType, ReactElement, ReactNode } from 'react';

import { ScreenList } from '@Components/Layout/ScreenList';

import type { ProductRowProps } from './ProductRow';

interface ProductListProps {
  items: ProductRowProps[];
  Item: ComponentType<ProductRowProps>;
  header: ReactElement;
  footer: ReactElement;
}

/** An item requests its product when it mounts, so the list mounts only the visible items. */
export function ProductList({ items, Item, header, footer }: ProductListProps): ReactNode {
  return (
    <ScreenList
      data={items}
      drawDistance={0}
      isRefreshable
      keyExtractor={({ productId }) => productId}
      getItemType={({ summary }) => summary.kind}
      renderItem={({ item }) => <Item {...item} />}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
