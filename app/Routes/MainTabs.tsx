import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { settingsStore } from '@Stores/settingsStore';
import { useStoreState } from '@Stores/useStore';

import { TabBar } from './Components/TabBar';
import { DESTINATIONS, SCREENS } from './routeRegistry';

const Tabs = createBottomTabNavigator();

export function MainTabs(): ReactNode {
  const tabOrder = useStoreState(settingsStore, (settings) => settings.tabOrder);
  const tabs = tabOrder.flatMap((name) =>
    DESTINATIONS.filter((destination) => destination.name === name),
  );

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    >
      {tabs.map(
        ({ name }) =>
          SCREENS[name] && <Tabs.Screen key={name} name={name} component={SCREENS[name]} />,
      )}
    </Tabs.Navigator>
  );
}
