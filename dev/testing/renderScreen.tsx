import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  type NavigationAction,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import { OverlayBackground } from '@Components/Overlays/OverlayBackground';
import { ToastHost } from '@Components/Overlays/ToastHost';
import { AppProviders } from '@Contexts/AppProviders';
import type { FakeServices } from '@Dev/fakes/createFakeServices';
import type { RootStackParamList } from '@Types/navigation';

import { advanceTime, REQUEST_CHAIN_DURATION_MS } from './interactions';
import { createSeededServices } from './seededServices';

type Screens = Partial<Record<keyof RootStackParamList, ComponentType<never>>>;

interface ScreenOptions {
  services?: FakeServices;
  /** The route params of the first screen. */
  params?: object;
  /** Lays the first screen out as a tab, with no route below it. */
  isTab?: boolean;
}

const TAB_BAR_HEIGHT = 80;

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
let unhandledAction: NavigationAction | undefined;
let latestArguments: [Screens, ScreenOptions];

/**
 * Mounts `screens` in a native stack and shows the first, above an empty route named `Main`.
 * Example: `renderScreen({ Quizzes, QuizEditor }, { services })`.
 */
export async function renderScreen(
  screens: Screens,
  { services = createSeededServices(), params, isTab = false }: ScreenOptions = {},
): Promise<FakeServices> {
  const firstRoute = { name: Object.keys(screens)[0]!, params };
  unhandledAction = undefined;
  latestArguments = [screens, { services, params, isTab }];

  await render(
    <AppProviders services={services}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: isTab ? [firstRoute] : [{ name: 'Main' }, firstRoute] }}
        onUnhandledAction={(action) => void (unhandledAction = action)}
      >
        <BottomSheetModalProvider>
          <OverlayBackground>
            <Stack.Navigator
              screenOptions={{ headerShown: false }}
              screenLayout={({ route, children }) => (
                <BottomTabBarHeightContext
                  value={isTab && route.name === firstRoute.name ? TAB_BAR_HEIGHT : undefined}
                >
                  {children}
                </BottomTabBarHeightContext>
              )}
            >
              <Stack.Screen name="Main">{() => <View />}</Stack.Screen>
              {Object.entries(screens).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component as ComponentType} />
              ))}
            </Stack.Navigator>
          </OverlayBackground>
        </BottomSheetModalProvider>
        <ToastHost />
      </NavigationContainer>
    </AppProviders>,
  );
  await advanceTime(0);
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
  return services;
}

/** Repeats the latest `renderScreen` with the same storage, as after a restart of the app. */
export async function restartScreen(): Promise<void> {
  await screen.unmount();
  await renderScreen(...latestArguments);
}

/** Returns the focused route. Its name is `Main` after the first screen has navigated back. */
export function getCurrentRoute(): { name?: string; params?: object } {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

/** Returns `{ name, params }` of the latest navigation to a screen that is not mounted. */
export function getRequestedRoute(): { name?: string; params?: object } | undefined {
  if (!unhandledAction?.payload) return undefined;
  const { name, params } = unhandledAction.payload as { name?: string; params?: object };
  return { name, params };
}
