import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

export const useProductStyles = createStyles(() => ({
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  spread: { justifyContent: 'space-between' },
}));
