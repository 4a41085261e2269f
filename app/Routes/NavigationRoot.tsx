import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';

import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';

import { AppShell } from './AppShell';
import type { PendingLink } from './hooks/usePendingLink';

export function NavigationRoot({ pendingLink }: { pendingLink: PendingLink }): ReactNode {
  const { system } = useServices();
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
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
      <AppShell pendingLink={pendingLink} isNavigationReady={isReady} />
    </NavigationContainer>
  );
}
