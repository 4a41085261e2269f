import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { SystemBars } from 'react-native-edge-to-edge';

import { OverlayBackground } from '@Components/OverlayBackground';
import { ToastHost } from '@Components/ToastHost';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';

import { RootStack } from './RootStack';
import { EFFECTS } from './routeRegistry';

export function NavigationRoot(): ReactNode {
  const { system } = useServices();
  const { colors, isDark } = useTheme();
  const barStyle = isDark ? 'light' : 'dark';
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={system.hideSplashScreen}>
      <StatusBar style={barStyle} />
      <SystemBars style={{ navigationBar: barStyle }} />
      <BottomSheetModalProvider>
        <OverlayBackground>
          <RootStack />
        </OverlayBackground>
      </BottomSheetModalProvider>
      {EFFECTS.map((Effect, index) => (
        <Effect key={index} />
      ))}
      <ToastHost />
    </NavigationContainer>
  );
}
