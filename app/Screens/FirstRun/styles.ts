import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

export const useStyles = createStyles(() => ({
  screen: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    maxWidth: 520,
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  illustration: { flexGrow: 1, maxHeight: 460, justifyContent: 'center' },
  actions: { gap: SPACING.sm, marginTop: SPACING.md },
}));
