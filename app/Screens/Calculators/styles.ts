import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

export const useStyles = createStyles(({ textScale }) => ({
  result: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale, alignItems: 'center' },
  centeredText: { textAlign: 'center' },
  fillRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
  fillStatus: { flex: 1, paddingVertical: SPACING.sm },
}));
