import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

const COLUMN = { ...CONTENT_COLUMN, maxWidth: 520, paddingHorizontal: SPACING.xl };

export const useStyles = createStyles(() => ({
  screen: { flex: 1, justifyContent: 'center' },
  // Keeps the illustration, the text and the actions together on a tablet.
  page: { maxHeight: 780 },
  content: { ...COLUMN, flexGrow: 1, gap: SPACING.md, paddingVertical: SPACING.md },
  illustration: { flexGrow: 1, justifyContent: 'center' },
  actions: { ...COLUMN, gap: SPACING.sm, paddingVertical: SPACING.md },
}));
