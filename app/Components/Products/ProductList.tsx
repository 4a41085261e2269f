import { FlashList } from '@shopify/flash-list';
import type { ComponentType, ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { usePullToRefresh } from '@Hooks/usePullToRefresh';

import { useContentStyle } from '../Screen';
import type { ProductRowProps } from './ProductRow';

interface ProductListProps {
  items: ProductRowProps[];
  Item: ComponentType<ProductRowProps>;
  header: ReactNode;
  footer: ReactNode;
}

/** An item requests its product when it mounts, so the list mounts only the visible items. */
export function ProductList({ items, Item, header, footer }: ProductListProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshProps = usePullToRefresh();
  return (
    <FlashList
      data={items}
      drawDistance={0}
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={({ summary }) => summary.id}
      getItemType={({ summary }) => summary.kind}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <Item {...item} />
        </View>
      )}
      ListHeaderComponent={<View style={styles.cell}>{header}</View>}
      ListFooterComponent={<View style={[styles.cell, contentStyle]}>{footer}</View>}
      refreshControl={<RefreshControl {...refreshProps} />}
    />
  );
}

const useStyles = createStyles(() => ({
  cell: { ...CONTENT_COLUMN, gap: SPACING.md, paddingBottom: SPACING.md },
}));
