import { useWindowDimensions } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

const MIN_COMPACT_LAYOUT_WIDTH = 320;
const MIN_REGULAR_LAYOUT_WIDTH = 375;

/** The relative width of each column. */
export const COLUMN_FLEX = {
  time: 52,
  temperature: 39,
  dew_point: 37,
  wind: 63,
  visibility: 40,
  altimeter: 49,
} as const;

export const CELL_TEXT_VARIANTS = { stacked: 'body', compact: 'caption', regular: 'body' } as const;

/** `stacked` has no columns, so each value needs a label. `compact` has narrow columns. */
export function useTableLayout(): 'stacked' | 'compact' | 'regular' {
  const width = useWindowDimensions().width / useTheme().textScale;
  if (width < MIN_COMPACT_LAYOUT_WIDTH) return 'stacked';
  return width < MIN_REGULAR_LAYOUT_WIDTH ? 'compact' : 'regular';
}

/** The table is one card, which the list renders in three parts. */
export const useTableStyles = createStyles(({ colors, outline }) => {
  const cardPart = {
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
    borderColor: outline.borderColor,
    borderLeftWidth: outline.borderWidth,
    borderRightWidth: outline.borderWidth,
  };
  return {
    cardTop: {
      ...cardPart,
      gap: SPACING.xs,
      paddingTop: SPACING.lg,
      borderTopWidth: outline.borderWidth,
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    cardMiddle: cardPart,
    cardBottom: {
      ...cardPart,
      height: RADIUS.card,
      marginBottom: SPACING.md,
      borderBottomWidth: outline.borderWidth,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  };
});
