import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useMemo, useState } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useColorScheme,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { ReducedMotionConfig, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from '@Constants/limits';
import { settingsStore } from '@Stores/settingsStore';
import { clampNumber } from '@Utils/numbers';
import { createTheme, type Theme } from '@Utils/theme';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';
import { useStoreState } from './useStore';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');

export { useTheme };

/** Returns a hook whose styles are built once per theme. */
export function createStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}

export function useSystemReduceMotion(): boolean {
  const { accessibility } = useServices();
  const [isEnabled, setIsEnabled] = useState(useReducedMotion());
  useEffect(() => accessibility.subscribeToReduceMotion(setIsEnabled), [accessibility]);
  return isEnabled;
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const settings = useStoreState(settingsStore, (state) => state);
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  // Reanimated reads the system setting only once.
  const wasMotionReducedAtStart = useReducedMotion();

  const isDark = (settings.theme === 'system' ? systemScheme : settings.theme) === 'dark';
  const isHighContrast = settings.highContrast;
  const isMotionReduced = useSystemReduceMotion() || settings.reduceMotion;
  const textScale = clampNumber(fontScale * settings.textScale, MIN_TEXT_SCALE, MAX_TEXT_SCALE);
  const theme = useMemo(
    () => createTheme({ isDark, isHighContrast, isMotionReduced, textScale }),
    [isDark, isHighContrast, isMotionReduced, textScale],
  );

  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      {isMotionReduced !== wasMotionReducedAtStart && (
        <ReducedMotionConfig mode={isMotionReduced ? ReduceMotion.Always : ReduceMotion.Never} />
      )}
      {children}
    </ThemeContext>
  );
}

/** Sheets and toasts render outside this provider, so they keep the app's theme. */
export function SkyThemeProvider({
  isNight,
  children,
}: PropsWithChildren<{ isNight: boolean }>): ReactNode {
  const appTheme = useTheme();
  const theme = useMemo(
    () => createTheme({ ...appTheme, isDark: true, skyBrightness: isNight ? 'night' : 'day' }),
    [appTheme, isNight],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
