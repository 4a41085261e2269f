import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText, getContentColor } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { IconName } from '@Types/icon';

import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'accentText',
  destructive: 'red',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const isNarrowLayout = useIsNarrowLayout();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      actionKey={label}
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <ActivityIndicator color={getContentColor(theme, color)} />}
      {!isBusy && !isNarrowLayout && icon && <Icon name={icon} color={color} />}
      <AppText variant="heading" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, hues, outline, isLargeText }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: isLargeText ? SPACING.lg : SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    ...outline,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentTint },
  destructive: { backgroundColor: hues.red.tint },
  label: { textAlign: 'center' },
}));
