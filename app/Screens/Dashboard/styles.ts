import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

const SKY_FADE_HEIGHT = 180;
/** Prevents a hairline gap between the two gradients. */
const SKY_FADE_OVERLAP = 1;

export const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // Visible behind the refresh indicator when iOS pulls the content down.
  overscrollBackdrop: { position: 'absolute', top: 0, right: 0, left: 0, height: '50%' },
  content: { flexGrow: 1, backgroundColor: colors.background },
  hero: { ...CONTENT_COLUMN, paddingTop: SPACING.sm, paddingBottom: SKY_FADE_OVERLAP },
  skyFade: {
    position: 'absolute',
    top: -SKY_FADE_OVERLAP,
    right: 0,
    left: 0,
    height: SKY_FADE_HEIGHT,
  },
  cards: {
    ...CONTENT_COLUMN,
    minHeight: SKY_FADE_HEIGHT,
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
}));
