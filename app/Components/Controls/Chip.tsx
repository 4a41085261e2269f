import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is one option of a radio group. */
  isSelected?: boolean;
  /** Highlights the main action of a toolbar. */
  isPrimary?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, isPrimary }: ChipProps): ReactNode {
  const styles = useStyles();
  const isAccented = isSelected || isPrimary;
  const color = isAccented ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.touchArea}
    >
      <View style={[styles.chip, isAccented && styles.accented]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="captionStrong" color={color}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  touchArea: { maxWidth: '100%', justifyContent: 'center', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
    ...outline,
  },
  accented: { backgroundColor: colors.accent },
}));
