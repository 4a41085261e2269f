import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

export const useStyles = createStyles(() => ({
  addressBar: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
  address: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  failure: { ...CONTENT_COLUMN, flexGrow: 1 },
  note: { textAlign: 'center' },
}));
