import { useWindowDimensions } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

const MIN_COLUMN_LAYOUT_WIDTH = 320;
const MIN_BODY_TEXT_LAYOUT_WIDTH = 375;

/** The relative width of each column. */
export const COLUMN_FLEX = {
  time: 52,
  temperature: 39,
  dew_point: 37,
  wind: 63,
  visibility: 40,
  altimeter: 49,
} as const;

/** True when the text is too large for columns, so that each value needs its own label. */
export function useIsStackedLayout(): boolean {
  return useWindowDimensions().width / useTheme().textScale < MIN_COLUMN_LAYOUT_WIDTH;
}

/** Six columns fit a small phone only in the smaller size. */
export function useCellVariant(): 'body' | 'caption' {
  const width = useWindowDimensions().width / useTheme().textScale;
  return width >= MIN_COLUMN_LAYOUT_WIDTH && width < MIN_BODY_TEXT_LAYOUT_WIDTH
    ? 'caption'
    : 'body';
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
