import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { FONT_ASSETS } from '@Constants/typography';
import { i18n } from '@Locales/i18n';
import type { Services } from '@Services/Services';

import { DrawerProvider } from './DrawerContext';
import { NowProvider } from './NowContext';
import { OverlayProvider } from './OverlayContext';
import { ServicesContext } from './ServicesContext';
import { SessionProvider } from './SessionContext';
import { ThemeProvider } from './ThemeContext';

export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  // The splash screen is still visible. After `fontError`, text uses the system font.
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ServicesContext value={services}>
            <SessionProvider>
              <ThemeProvider>
                <NowProvider>
                  <OverlayProvider>
                    <DrawerProvider>{children}</DrawerProvider>
                  </OverlayProvider>
                </NowProvider>
              </ThemeProvider>
            </SessionProvider>
          </ServicesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
