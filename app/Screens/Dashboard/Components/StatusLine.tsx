import type { ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

/** For a card that replaces a StatusLine in a wrapping row. */
export const FULL_WIDTH = { width: '100%' } as const;

interface StatusLineProps {
  icon: IconName;
  text: string;
  onPress: () => void;
}

/** Replaces a card that has nothing to warn about. */
export function StatusLine({ icon, text, onPress }: StatusLineProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.line}>
      <Icon name={icon} size={16} color="textSecondary" />
      <AppText variant="caption">{text}</AppText>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  // The touch area extends into the gaps between cards.
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
}));
