import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo, useState } from 'react';
import { SystemBars } from 'react-native-edge-to-edge';

import { OverlayBackground } from '@Components/OverlayBackground';
import { ToastHost } from '@Components/ToastHost';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import { DestinationsContext, useIsDrawerStyle } from '@Hooks/useDestinations';

import { Drawer } from './Components/Drawer';
import { LinkOpener } from './Components/LinkOpener';
import { RootStack } from './RootStack';
import { DESTINATIONS, EFFECTS } from './routeRegistry';
import type { PendingLink } from './usePendingLink';

export function NavigationRoot({ pendingLink }: { pendingLink: PendingLink }): ReactNode {
  const { system } = useServices();
  const { colors, isDark } = useTheme();
  const isDrawerStyle = useIsDrawerStyle();
  const [isReady, setIsReady] = useState(false);
  const barStyle = isDark ? 'light' : 'dark';
  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  function handleReady(): void {
    setIsReady(true);
    system.hideSplashScreen();
  }

  return (
    <NavigationContainer theme={navigationTheme} onReady={handleReady}>
      <StatusBar style={barStyle} />
      <SystemBars style={{ navigationBar: barStyle }} />
      <DestinationsContext value={DESTINATIONS}>
        <BottomSheetModalProvider>
          <OverlayBackground>
            <RootStack />
          </OverlayBackground>
        </BottomSheetModalProvider>
        {isDrawerStyle && <Drawer />}
        {isReady && <LinkOpener {...pendingLink} />}
      </DestinationsContext>
      {EFFECTS.map((Effect, index) => (
        <Effect key={index} />
      ))}
      <ToastHost />
    </NavigationContainer>
  );
}
