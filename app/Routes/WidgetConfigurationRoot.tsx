import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { BackHandler } from 'react-native';

import { OverlayBackground } from '@Components/Overlays/OverlayBackground';
import { ToastHost } from '@Components/Overlays/ToastHost';
import { AppProviders } from '@Contexts/AppProviders';
import { useTheme } from '@Contexts/ThemeContext';
import {
  LauncherWidgetSetup,
  type LauncherWidgetSetupProps,
} from '@Screens/WidgetSetup/LauncherWidgetSetup';
import type { Services } from '@Services/Services';

/** The native stack would crash when Android restores this activity's fragments. */
function SingleScreenNavigator({ children }: { children: ReactNode }): ReactNode {
  const { descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return <NavigationContent>{Object.values(descriptors)[0]?.render()}</NavigationContent>;
}

const { Navigator, Screen } = createNavigatorFactory(SingleScreenNavigator)();

function ConfigurationNavigation(props: LauncherWidgetSetupProps): ReactNode {
  const { isDark } = useTheme();
  const { setResult } = props;

  // Back listeners are global, so the app's navigator would otherwise consume the event.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setResult('cancel');
      return true;
    });
    return () => subscription.remove();
  }, [setResult]);

  return (
    <NavigationContainer onUnhandledAction={() => setResult('cancel')}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <OverlayBackground>
          <Navigator>
            <Screen name="WidgetSetup">{() => <LauncherWidgetSetup {...props} />}</Screen>
          </Navigator>
        </OverlayBackground>
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}

/** The root component of Android's widget configuration activity. */
export function WidgetConfigurationRoot({
  services,
  ...props
}: LauncherWidgetSetupProps & { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ConfigurationNavigation {...props} />
    </AppProviders>
  );
}
