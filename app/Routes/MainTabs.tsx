import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { useDestinations, useIsDrawerStyle } from '@Hooks/useDestinations';

import { DrawerSwipeArea } from './Components/DrawerSwipeArea';
import { TabBar } from './Components/TabBar';
import { SCREENS } from './routeRegistry';

const Tabs = createBottomTabNavigator();

/** Both navigation styles use this navigator, so a change of style keeps every screen mounted. */
export function MainTabs(): ReactNode {
  const { tabs } = useDestinations();
  const isDrawerStyle = useIsDrawerStyle();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (isDrawerStyle ? <DrawerSwipeArea /> : <TabBar {...props} />)}
    >
      {tabs.map(
        ({ name }) =>
          SCREENS[name] && <Tabs.Screen key={name} name={name} component={SCREENS[name]} />,
      )}
    </Tabs.Navigator>
  );
}
