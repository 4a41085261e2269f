import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { Fragment, type ReactNode } from 'react';

import { useDestinations, useIsDrawerStyle } from '@Hooks/Navigation/useDestinations';
import { Alerts } from '@Screens/Alerts/Alerts';
import { Aviation } from '@Screens/Aviation/Aviation';
import { Calculators } from '@Screens/Calculators/Calculators';
import { Dashboard } from '@Screens/Dashboard/Dashboard';
import { Forecast } from '@Screens/Forecast/Forecast';
import { Guide } from '@Screens/Guide/Guide';
import { Observations } from '@Screens/Observations/Observations';
import { Places } from '@Screens/Places/Places';
import { Products } from '@Screens/Products/Products';
import { Quizzes } from '@Screens/Quizzes/Quizzes';
import { Radar } from '@Screens/Radar/Radar';
import { Resources } from '@Screens/Resources/Resources';
import { RouteEditor } from '@Screens/RouteEditor/RouteEditor';
import { Settings } from '@Screens/Settings/Settings';
import { Widgets } from '@Screens/Widgets/Widgets';
import type { DestinationName, TabParamList } from '@Types/navigation';

import { DrawerSwipeArea } from './Components/DrawerSwipeArea';
import { TabBar } from './Components/TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_SCREENS: Record<DestinationName, ReactNode> = {
  Dashboard: <Tabs.Screen name="Dashboard" component={Dashboard} />,
  Forecast: <Tabs.Screen name="Forecast" component={Forecast} />,
  Radar: <Tabs.Screen name="Radar" component={Radar} />,
  Aviation: <Tabs.Screen name="Aviation" component={Aviation} />,
  Alerts: <Tabs.Screen name="Alerts" component={Alerts} />,
  Places: <Tabs.Screen name="Places" component={Places} />,
  Products: <Tabs.Screen name="Products" component={Products} />,
  RouteEditor: <Tabs.Screen name="RouteEditor" component={RouteEditor} />,
  Observations: <Tabs.Screen name="Observations" component={Observations} />,
  Calculators: <Tabs.Screen name="Calculators" component={Calculators} />,
  Resources: <Tabs.Screen name="Resources" component={Resources} />,
  Quizzes: <Tabs.Screen name="Quizzes" component={Quizzes} />,
  Guide: <Tabs.Screen name="Guide" component={Guide} />,
  Widgets: <Tabs.Screen name="Widgets" component={Widgets} />,
  Settings: <Tabs.Screen name="Settings" component={Settings} />,
};

/** Both navigation styles use this navigator, so a change of style keeps every screen mounted. */
export function MainTabs(): ReactNode {
  const { tabs } = useDestinations();
  const isDrawerStyle = useIsDrawerStyle();

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (isDrawerStyle ? <DrawerSwipeArea /> : <TabBar {...props} />)}
    >
      {tabs.map(({ name }) => (
        <Fragment key={name}>{TAB_SCREENS[name]}</Fragment>
      ))}
    </Tabs.Navigator>
  );
}
