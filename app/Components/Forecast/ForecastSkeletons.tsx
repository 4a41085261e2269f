import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@Components/Layout/Card';
import { SkeletonFrame, SkeletonShape, SkeletonText } from '@Components/States/Skeleton';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';

import { useTileStyle } from './Tiles/DetailTile';

const ICON_SIZE = 26;
const CHART_ICON_COUNT = 7;
const CHIP_WIDTHS = [96, 52, 56];

function ChartShapes({ plotHeight }: { plotHeight: number }): ReactNode {
  return (
    <>
      <View style={styles.iconRow}>
        {Array.from({ length: CHART_ICON_COUNT }, (_, index) => (
          <SkeletonShape key={index} isRound width={ICON_SIZE} height={ICON_SIZE} />
        ))}
      </View>
      <SkeletonShape width="100%" height={plotHeight} />
    </>
  );
}

export function CurrentSkeleton(): ReactNode {
  return (
    <SkeletonFrame style={styles.current}>
      <View style={styles.headline}>
        <SkeletonText variant="hero" width={148} />
        <SkeletonShape isRound width={80} height={80} />
      </View>
      <SkeletonText variant="heading" width="55%" />
      <SkeletonText variant="body" width="85%" />
      <SkeletonText variant="caption" width="75%" />
    </SkeletonFrame>
  );
}

export function HourlySkeleton(): ReactNode {
  return (
    <SkeletonFrame>
      <Card>
        <SkeletonText variant="heading" width="65%" />
        <ChartShapes plotHeight={98} />
      </Card>
    </SkeletonFrame>
  );
}

export function DaySkeleton(): ReactNode {
  return (
    <SkeletonFrame>
      <Card>
        <View style={styles.centered}>
          <SkeletonText variant="heading" width="45%" />
          <SkeletonText variant="body" width="75%" />
        </View>
        <ChartShapes plotHeight={210} />
        <View style={styles.row}>
          {CHIP_WIDTHS.map((width) => (
            <SkeletonShape key={width} isRound width={width} height={34} />
          ))}
        </View>
      </Card>
    </SkeletonFrame>
  );
}

export function DailySkeleton({ dayCount }: { dayCount: number }): ReactNode {
  return (
    <SkeletonFrame>
      <Card style={styles.daily}>
        <SkeletonText variant="heading" width="40%" />
        <View>
          {Array.from({ length: dayCount }, (_, index) => (
            <View key={index} style={styles.row}>
              <SkeletonText variant="label" width={44} />
              <SkeletonShape isRound width={ICON_SIZE} height={ICON_SIZE} />
              <View style={styles.range}>
                <SkeletonShape isRound width="80%" height={6} />
              </View>
            </View>
          ))}
        </View>
      </Card>
    </SkeletonFrame>
  );
}

export function TileSkeleton(): ReactNode {
  return (
    <SkeletonFrame style={[useTileStyle(), styles.tile]}>
      <SkeletonText variant="caption" width="55%" />
      <SkeletonText variant="display" width="45%" />
      <SkeletonShape isRound width="100%" height={6} />
      <SkeletonText variant="caption" width="85%" />
    </SkeletonFrame>
  );
}

const styles = StyleSheet.create({
  current: { gap: 2 },
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.xl,
  },
  iconRow: { flexDirection: 'row', justifyContent: 'space-around' },
  centered: { alignItems: 'center', gap: SPACING.xs },
  daily: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  range: { flex: 1, alignItems: 'flex-end' },
  tile: { justifyContent: 'space-between' },
});
