import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useRef } from 'react';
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
  listRef?: RefObject<FlashListRef<Item> | null>;
};

/** A virtualized list that fills a `ScreenFrame`, with the margins and spacing of `Screen`. */
export function ScreenList<Item>({
  hasFooter,
  isRefreshable,
  listRef,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const contentStyle = useContentStyle({ hasFooter });
  const refreshProps = usePullToRefresh();
  const hasItems = Boolean(listProps.data?.length);
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? defaultRef;
  const scrollReveal = useScrollReveal(ref, hasFooter);
  return (
    <ScrollRevealContext value={scrollReveal}>
      <FlashList
        ref={ref}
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
