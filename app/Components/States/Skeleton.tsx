import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import type { TextVariant } from '@Constants/typography';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

const BLOCK_HEIGHT = 110;
const GLYPH_HEIGHT_RATIO = 0.8;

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

/** Announces its shapes as one loading element. */
export function SkeletonFrame(viewProps: ViewProps): ReactNode {
  const { t } = useTranslation();
  return <View accessible role="progressbar" aria-label={t('states.loading')} {...viewProps} />;
}

export function SkeletonShape({
  width,
  height,
  isRound,
}: {
  width: DimensionValue;
  height: number;
  isRound?: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.shape, { width, height, borderRadius: isRound ? height / 2 : RADIUS.badge }]}
    />
  );
}

/** Takes the height of one line of `variant`. */
export function SkeletonText({
  variant,
  width,
}: {
  variant: TextVariant;
  width: DimensionValue;
}): ReactNode {
  const { fontSize, lineHeight } = useTheme().text[variant];
  return (
    <View style={{ width, height: lineHeight, justifyContent: 'center' }}>
      <SkeletonShape width="100%" height={fontSize * GLYPH_HEIGHT_RATIO} />
    </View>
  );
}

export function Skeleton({ heights }: { heights: SkeletonHeights }): ReactNode {
  const styles = useStyles();
  return (
    <SkeletonFrame style={styles.list}>
      {heights.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {[row].flat().map((height, columnIndex) => (
            <SkeletonCard key={columnIndex} height={height} />
          ))}
        </View>
      ))}
    </SkeletonFrame>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  shape: { backgroundColor: colors.textPrimary, opacity: 0.1 },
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
