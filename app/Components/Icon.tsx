import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

import { type ContentColor, getContentColor } from './AppText';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ContentColor;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  const theme = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getContentColor(theme, color)} />;
}
