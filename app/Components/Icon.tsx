import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme } from '@Contexts/ThemeContext';
import type { IconName } from '@Types/icon';

import { type ContentColor, getContentColor } from './AppText';

interface IconProps {
  name: IconName;
  /** At 100% text size. */
  size?: number;
  /** For an icon in a container that does not grow with the text. */
  isFixedSize?: boolean;
  color?: ContentColor;
}

/** Decorative: the enclosing control or the adjacent text carries the label. */
export function Icon({
  name,
  size = 20,
  isFixedSize,
  color = 'textPrimary',
}: IconProps): ReactNode {
  const theme = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={isFixedSize ? size : Math.round(size * theme.iconScale)}
      color={getContentColor(theme, color)}
    />
  );
}
