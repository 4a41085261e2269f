import type { ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

export const GRADE_BUTTON_HEIGHT = 64;

interface GradeButtonProps {
  label: string;
  /** When the flashcard is due again after this grade. */
  detail: string | undefined;
  isPrimary?: boolean;
  onPress: () => void;
}

export function GradeButton({ label, detail, isPrimary, onPress }: GradeButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.button, isPrimary && styles.primary]}>
      <AppText
        variant="navigationTitle"
        color={isPrimary ? 'onAccent' : 'textPrimary'}
        style={styles.text}
      >
        {label}
      </AppText>
      {detail !== undefined && (
        <AppText
          variant="caption"
          color={isPrimary ? 'onAccent' : 'textSecondary'}
          style={styles.text}
        >
          {detail}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  button: {
    flex: 1,
    minHeight: GRADE_BUTTON_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: GRADE_BUTTON_HEIGHT / 2,
    backgroundColor: colors.surfaceRaised,
    ...outline,
  },
  primary: { backgroundColor: colors.accent },
  text: { textAlign: 'center' },
}));
