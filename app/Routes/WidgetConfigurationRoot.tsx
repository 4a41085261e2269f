import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createNavigatorFactory,
  NavigationContainer,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OverlayBackground } from '@Components/Overlays/OverlayBackground';
import { ToastHost } from '@Components/Overlays/ToastHost';
import { AppProviders } from '@Contexts/AppProviders';
import { useTheme } from '@Contexts/ThemeContext';
import { PlaceOnMap } from '@Screens/PlaceOnMap/PlaceOnMap';
import { PlaceSearch } from '@Screens/PlaceSearch/PlaceSearch';
import {
  LauncherWidgetSetup,
  type LauncherWidgetSetupProps,
} from '@Screens/WidgetSetup/LauncherWidgetSetup';
import type { Services } from '@Services/Services';

/** With a route below it, Back removes `WidgetSetup`, which `DiscardGuard` can prevent. */
const INITIAL_STATE = { routes: [{ name: 'Launcher' }, { name: 'WidgetSetup' }] };

/** The native stack would crash when Android restores this activity's fragments. */
function ViewStackNavigator({ children }: { children: ReactNode }): ReactNode {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(StackRouter, { children });
  return (
    <NavigationContent>
      {state.routes.map(({ key }, index) => (
        <View key={key} style={{ flex: 1, display: index === state.index ? 'flex' : 'none' }}>
          {descriptors[key]?.render()}
        </View>
      ))}
    </NavigationContent>
  );
}

const { Navigator, Screen } = createNavigatorFactory(ViewStackNavigator)();

function ConfigurationNavigation(props: LauncherWidgetSetupProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <NavigationContainer
      initialState={INITIAL_STATE}
      onStateChange={(state) => state?.index === 0 && props.setResult('cancel')}
    >
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <BottomSheetModalProvider>
        <OverlayBackground>
          <Navigator>
            <Screen name="Launcher">
              {() => <View style={{ flex: 1, backgroundColor: colors.background }} />}
            </Screen>
            <Screen name="WidgetSetup">{() => <LauncherWidgetSetup {...props} />}</Screen>
            <Screen name="PlaceSearch" component={PlaceSearch} />
            <Screen name="PlaceOnMap" component={PlaceOnMap} />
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
