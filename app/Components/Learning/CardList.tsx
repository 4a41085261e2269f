import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';

import { useContentStyle } from '../Screen';

// By default the list follows its first visible item, which scrolls it after a search or a move.
const FIXED_SCROLL_POSITION = { disabled: true };
const HEADER_STYLE = { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md };

function CardSeparator(): ReactNode {
  return <View style={{ height: SPACING.sm }} />;
}

type CardListProps<Item> = FlashListProps<Item> & { hasFooter?: boolean };

/** A virtualized list that fills a `ScreenFrame`. */
export function CardList<Item>({ hasFooter, ...listProps }: CardListProps<Item>): ReactNode {
  return (
    <FlashList
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
      contentContainerStyle={useContentStyle({ hasFooter })}
      ListHeaderComponentStyle={HEADER_STYLE}
      ItemSeparatorComponent={CardSeparator}
      {...listProps}
    />
  );
}
