import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ContentColor } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { SKY_HIGHLIGHT } from '@Constants/colors';
import { RADIUS } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'textPrimary',
  plain: 'textSecondary',
  accent: 'onAccent',
  sky: 'onAccent',
} as const;

export type IconButtonVariant = keyof typeof ICON_COLORS;

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ContentColor;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color = ICON_COLORS[variant],
  isDisabled,
  style,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  surface: { backgroundColor: colors.surface, ...outline },
  plain: {},
  accent: { backgroundColor: colors.accent, ...outline },
  sky: { backgroundColor: SKY_HIGHLIGHT, ...outline, borderColor: colors.onAccent },
}));
