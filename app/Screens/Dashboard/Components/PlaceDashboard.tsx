import { memo, type ReactNode, useEffect, useRef } from 'react';
import { RefreshControl, ScrollView, type ScrollViewInstance, View } from 'react-native';

import { LastLocationAlertsNotice } from '@Components/Places/LastLocationAlertsNotice';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { CONTENT_COLUMN, RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useBottomInset } from '@Hooks/useBottomInset';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import { usePullToRefresh } from '@Hooks/usePullToRefresh';
import { ScrollRevealContext, useScrollReveal } from '@Hooks/useScrollReveal';

import type { PlacePageProps } from '../cardProps';
import { CardList } from './CardList';
import { PlaceStatus } from './PlaceStatus';

interface PlaceDashboardProps extends PlacePageProps {
  /** Reports whether the selected page has scrolled past the large temperature. */
  onScrolledChange: (isScrolled: boolean) => void;
}

export const PlaceDashboard = memo(function PlaceDashboard({
  place,
  isSelected,
  onScrolledChange,
}: PlaceDashboardProps): ReactNode {
  const styles = useStyles();
  const { text } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const bottomInset = useBottomInset();
  const refreshProps = usePullToRefresh();
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scrollReveal = useScrollReveal(scrollRef, true);

  useEffect(() => {
    if (isSelected) onScrolledChange(false);
    else scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isSelected, onScrolledChange]);

  return (
    <View style={[styles.viewport, { marginBottom: bottomInset }]}>
      <ScrollView
        ref={scrollRef}
        testID="dashboard-scroll"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl {...refreshProps} />}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          if (isSelected) onScrolledChange(nativeEvent.contentOffset.y > text.hero.lineHeight);
        }}
      >
        <ScrollRevealContext value={scrollReveal}>
          {/* In the fixed header, the status would take a quarter of a narrow screen. */}
          {isNarrowLayout && <PlaceStatus place={place} />}
          {/* A notice announces itself to screen readers when it mounts. */}
          {isSelected && <OutdatedPositionNotice place={place} />}
          {isSelected && <LastLocationAlertsNotice place={place} />}
          <CardList place={place} isSelected={isSelected} />
        </ScrollRevealContext>
      </ScrollView>
    </View>
  );
});

const useStyles = createStyles(() => ({
  // Ends above the tab bar's center button, and clips cards with their own corner radius.
  viewport: {
    flex: 1,
    marginHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  content: {
    ...CONTENT_COLUMN,
    maxWidth: CONTENT_COLUMN.maxWidth - 2 * SPACING.lg,
    gap: SPACING.md,
    paddingHorizontal: 0,
    paddingTop: SPACING.xs,
  },
}));
