import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

export const useStyles = createStyles(() => ({
  addressBar: { ...CONTENT_COLUMN, flexShrink: 0, paddingBottom: SPACING.sm },
  address: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  note: { textAlign: 'center' },
}));
