import type { IconName } from '@Types/icon';
import type { DestinationName } from '@Types/navigation';

import type { Hue } from './colors';

/** The `navigation` namespace has the title and subtitle for each `name`. */
export interface Destination {
  name: DestinationName;
  icon: IconName;
  inactiveIcon: IconName;
  hue?: Hue;
}

/** In menu order. */
export const DESTINATIONS: Destination[] = [
  { name: 'Dashboard', icon: 'home', inactiveIcon: 'home-outline', hue: 'indigo' },
  { name: 'Forecast', icon: 'partly-sunny', inactiveIcon: 'partly-sunny-outline', hue: 'yellow' },
  { name: 'Radar', icon: 'map', inactiveIcon: 'map-outline', hue: 'green' },
  { name: 'Aviation', icon: 'airplane', inactiveIcon: 'airplane-outline', hue: 'green' },
  { name: 'Alerts', icon: 'warning', inactiveIcon: 'warning-outline', hue: 'orange' },
  { name: 'Places', icon: 'location', inactiveIcon: 'location-outline', hue: 'blue' },
  { name: 'Products', icon: 'newspaper', inactiveIcon: 'newspaper-outline', hue: 'teal' },
  { name: 'RouteEditor', icon: 'git-commit', inactiveIcon: 'git-commit-outline', hue: 'indigo' },
  { name: 'Observations', icon: 'analytics', inactiveIcon: 'analytics-outline', hue: 'green' },
  { name: 'Calculators', icon: 'calculator', inactiveIcon: 'calculator-outline', hue: 'yellow' },
  { name: 'Resources', icon: 'radio', inactiveIcon: 'radio-outline', hue: 'pink' },
  { name: 'Quizzes', icon: 'school', inactiveIcon: 'school-outline', hue: 'purple' },
  { name: 'Guide', icon: 'book', inactiveIcon: 'book-outline', hue: 'indigo' },
  { name: 'Widgets', icon: 'apps', inactiveIcon: 'apps-outline' },
  { name: 'Settings', icon: 'settings', inactiveIcon: 'settings-outline' },
];

/** A destination outside every group is a button below the tiles. */
export const MENU_GROUPS: { key: 'weather' | 'flying' | 'study'; names: DestinationName[] }[] = [
  {
    key: 'weather',
    names: ['Dashboard', 'Forecast', 'Radar', 'Alerts', 'Places', 'Products', 'Resources'],
  },
  { key: 'flying', names: ['Aviation', 'RouteEditor', 'Observations', 'Calculators'] },
  { key: 'study', names: ['Quizzes', 'Guide'] },
];
