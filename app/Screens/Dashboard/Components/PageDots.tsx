import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { clampNumber } from '@Utils/numbers';

const MAX_DOT_COUNT = 7;
const DOT_SIZE = 6;

/** With more pages than `MAX_DOT_COUNT`, shows the dots around `selectedIndex`. */
export function PageDots({
  pageCount,
  selectedIndex,
}: {
  pageCount: number;
  selectedIndex: number;
}): ReactNode {
  const styles = useStyles();
  const dotCount = Math.min(pageCount, MAX_DOT_COUNT);
  const firstIndex = clampNumber(selectedIndex - Math.floor(dotCount / 2), 0, pageCount - dotCount);
  return (
    <View aria-hidden style={styles.row}>
      {Array.from({ length: dotCount }, (_, offset) => (
        <View
          key={offset}
          style={[styles.dot, firstIndex + offset !== selectedIndex && styles.inactive]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, iconScale }) => ({
  row: { flexDirection: 'row', gap: SPACING.xs + 1 },
  dot: {
    width: DOT_SIZE * iconScale,
    height: DOT_SIZE * iconScale,
    borderRadius: DOT_SIZE,
    backgroundColor: colors.textPrimary,
  },
  inactive: { opacity: 0.4 },
}));
