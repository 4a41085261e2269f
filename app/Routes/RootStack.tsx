import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTheme } from '@Contexts/ThemeContext';
import { FirstRun } from '@Screens/FirstRun/FirstRun';
import { settingsStore } from '@Stores/settingsStore';
import { useStoreState } from '@Stores/useStore';

import { MainTabs } from './MainTabs';
import { SCREENS } from './routeRegistry';

const Stack = createNativeStackNavigator();

/**
 * Every screen is in the stack, also those that are tabs. `navigate` therefore switches tabs when
 * it is called from a tab, and pushes the screen otherwise, whichever tabs the user has chosen.
 */
export function RootStack(): ReactNode {
  const { isMotionReduced } = useTheme();
  const isFirstRunComplete = useStoreState(settingsStore, (state) => state.isFirstRunComplete);

  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        // From iOS 26 a swipe anywhere navigates back, which competes with chart and map gestures.
        fullScreenGestureEnabled: false,
      }}
    >
      {isFirstRunComplete ? (
        <Stack.Screen name="Main" component={MainTabs} />
      ) : (
        <Stack.Screen name="FirstRun" component={FirstRun} />
      )}
      {/* The key closes the screens that were opened during first run. */}
      <Stack.Group navigationKey={String(isFirstRunComplete)}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Group>
    </Stack.Navigator>
  );
}
