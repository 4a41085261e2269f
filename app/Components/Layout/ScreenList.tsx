import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { RefreshControl, View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { usePullToRefresh } from '@Hooks/usePullToRefresh';
import { ScrollRevealContext, useScrollReveal } from '@Hooks/useScrollReveal';

import { useContentStyle } from './Screen';

// By default the list follows its first visible item, which leaves a new first item out of view.
const FIXED_SCROLL_POSITION = { disabled: true };
const HEADER_STYLE = { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md };

function ItemSeparator(): ReactNode {
  return <View style={{ height: SPACING.md }} />;
}

type ScreenListProps<Item> = FlashListProps<Item> & {
  /** Whether the `ScreenFrame` has a `footer`. */
  hasFooter?: boolean;
  isRefreshable?: boolean;
};

/** A virtualized list that fills a `ScreenFrame`, with the margins and spacing of `Screen`. */
export function ScreenList<Item>({
  hasFooter,
  isRefreshable,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const contentStyle = useContentStyle({ hasFooter });
  const refreshProps = usePullToRefresh();
  const hasItems = Boolean(listProps.data?.length);
  const listRef = useRef<FlashListRef<Item>>(null);
  const scrollReveal = useScrollReveal(listRef, hasFooter);
  return (
    <ScrollRevealContext value={scrollReveal}>
      <FlashList
        ref={listRef}
        onLayout={scrollReveal.revealFocusedField}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        contentContainerStyle={contentStyle}
        refreshControl={isRefreshable ? <RefreshControl {...refreshProps} /> : undefined}
        ListHeaderComponentStyle={HEADER_STYLE}
        ListFooterComponentStyle={{ gap: SPACING.md, paddingTop: hasItems ? SPACING.md : 0 }}
        ItemSeparatorComponent={ItemSeparator}
        {...listProps}
      />
    </ScrollRevealContext>
  );
}
