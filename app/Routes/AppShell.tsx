import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SystemBars } from 'react-native-edge-to-edge';

import { OverlayBackground } from '@Components/Overlays/OverlayBackground';
import { ToastHost } from '@Components/Overlays/ToastHost';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsDrawerStyle } from '@Hooks/Navigation/useDestinations';
import { useCurrentLocationUpdates } from '@Hooks/Places/useCurrentLocationUpdates';
import { useImageCacheLimit } from '@Hooks/Products/useImageCacheLimit';
import { useWidgetSync } from '@Widgets/hooks/useWidgetSync';

import { Drawer } from './Components/Drawer';
import { useLinkOpener } from './hooks/useLinkOpener';
import type { PendingLink } from './hooks/usePendingLink';
import { Routes } from './Routes';

interface AppShellProps {
  pendingLink: PendingLink;
  isNavigationReady: boolean;
}

/** The routes, with the overlays and subscriptions that outlive every screen. */
export function AppShell({ pendingLink, isNavigationReady }: AppShellProps): ReactNode {
  const isDrawerStyle = useIsDrawerStyle();
  const barStyle = useTheme().isDark ? 'light' : 'dark';

  useLinkOpener(pendingLink, isNavigationReady);
  useCurrentLocationUpdates();
  useImageCacheLimit();
  useWidgetSync();

  return (
    <>
      <StatusBar style={barStyle} />
      <SystemBars style={{ navigationBar: barStyle }} />
      <BottomSheetModalProvider>
        <OverlayBackground>
          <Routes />
        </OverlayBackground>
      </BottomSheetModalProvider>
      {isDrawerStyle && <Drawer />}
      <ToastHost />
    </>
  );
}
