import type { ComponentType, ReactElement, ReactNode } from 'react';

import { ScreenList } from '@Components/Layout/ScreenList';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';

import type { ProductRowProps } from './ProductRow';

interface ProductListProps {
  items: ProductRowProps[];
  Item: ComponentType<ProductRowProps>;
  header: ReactElement;
  footer: ReactElement;
}

/** An item requests its product when it mounts, so the list mounts only the visible items. */
export function ProductList({ items, Item, header, footer }: ProductListProps): ReactNode {
  const place = useSelectedPlace();
  const hasLocalItem = items.some(({ summary }) => summary.isLocal);
  return (
    <ScreenList
      data={items}
      drawDistance={0}
      isRefreshable
      keyExtractor={({ productId }) => productId}
      getItemType={({ summary }) => summary.kind}
      renderItem={({ item }) => <Item {...item} />}
      ListHeaderComponent={
        <>
          {hasLocalItem && place && <OutdatedPositionNotice place={place} />}
          {header}
        </>
      }
      ListFooterComponent={footer}
    />
  );
}
