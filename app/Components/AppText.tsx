import type { ComponentProps, ReactNode } from 'react';
import { Text } from 'react-native';

import type { Colors, Hue } from '@Constants/colors';
import type { TextVariant } from '@Constants/typography';
import { useTheme } from '@Contexts/ThemeContext';
import type { Theme } from '@Utils/theme';

/** A color token, or a hue in its text shade. */
export type ContentColor = keyof Colors | Hue;

const isHue = (theme: Theme, color: ContentColor): color is Hue => color in theme.hues;

export function getContentColor(theme: Theme, color: ContentColor): string {
  return isHue(theme, color) ? theme.hues[color].text : theme.colors[color];
}

type AppTextProps = ComponentProps<typeof Text> & { variant?: TextVariant; color?: ContentColor };

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();
  return (
    <Text
      // `theme.text` already includes the system font scale.
      allowFontScaling={false}
      style={[theme.text[variant], { color: getContentColor(theme, color), flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
