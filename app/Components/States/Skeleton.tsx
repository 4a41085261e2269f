import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

const BLOCK_HEIGHT = 110;

/** One entry per row: the height of a card, or the heights of tiles that share the row. */
export type SkeletonHeights = (number | number[])[];

function SkeletonCard({ height }: { height: number }): ReactNode {
  const styles = useStyles();
  const blockCount = Math.max(1, Math.floor(height / BLOCK_HEIGHT));
  return (
    <View style={[styles.card, { height }]}>
      <View style={styles.title} />
      {Array.from({ length: blockCount }, (_, index) => (
        <View key={index} style={styles.block} />
      ))}
    </View>
  );
}

export function Skeleton({ heights }: { heights: SkeletonHeights }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} style={styles.list}>
      {heights.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {[row].flat().map((height, columnIndex) => (
            <SkeletonCard key={columnIndex} height={height} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  card: {
    flex: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...outline,
  },
  title: {
    width: '45%',
    height: SPACING.lg,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceRaised,
  },
  block: {
    flex: 1,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.surfaceRaised,
    opacity: 0.5,
  },
}));
