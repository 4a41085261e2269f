import type { PropsWithChildren, ReactNode } from 'react';

import { Touchable } from '@Components/Controls/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';

interface MapPillButtonProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  backgroundColor: string;
  onPress: () => void;
}

/** A live region over a map. `children` form a row. */
export function MapPillButton({
  label,
  backgroundColor,
  onPress,
  children,
}: MapPillButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-live="polite"
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ outline }) => ({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    ...outline,
  },
}));
