import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Hue } from '@Constants/colors';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

import { AppText } from './AppText';
import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  hue: Hue;
  variant?: 'filled' | 'tinted' | 'outlined';
  icon?: IconName;
}

export function Badge({ label, hue, variant = 'filled', icon }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { fill, tint, text } = useTheme().hues[hue];
  const color = variant === 'filled' ? 'onFill' : hue;
  const variantStyles = {
    filled: { backgroundColor: fill },
    tinted: { backgroundColor: tint, borderRadius: RADIUS.card },
    outlined: { borderColor: text },
  };
  return (
    <View style={[styles.badge, variantStyles[variant]]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(() => ({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
    borderWidth: 1,
    borderColor: 'transparent',
  },
}));
