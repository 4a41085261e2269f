import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SystemBars } from 'react-native-edge-to-edge';

type IconStyle = 'light' | 'dark';

/** Sets the icon color of each given bar while the enclosing screen is focused. */
export function SystemBarStyle({
  statusBar,
  navigationBar,
}: {
  statusBar?: IconStyle;
  navigationBar?: IconStyle;
}): ReactNode {
  if (!useIsFocused()) return null;
  return (
    <>
      {statusBar && <StatusBar style={statusBar} />}
      {navigationBar && <SystemBars style={{ navigationBar }} />}
    </>
  );
}
