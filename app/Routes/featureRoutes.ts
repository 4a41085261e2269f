import type { ComponentType } from 'react';

import type { IconName } from '@Components/Icon';
import type { Hue } from '@Constants/colors';
import type { RouteName, ScreenProps } from '@Types/navigation';

/** A screen that the user reaches from the tab bar or the menu. Its params must be optional. */
export interface Destination {
  name: RouteName;
  icon: IconName;
  inactiveIcon: IconName;
  /** Without a hue, the menu shows the destination as a row below the tiles. */
  hue?: Hue;
  getTitle: () => string;
  /** A hook, so that the menu can show live state such as a count. */
  useSubtitle: () => string;
}

export interface FeatureRoutes {
  screens: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
  destinations: Destination[];
  /** Components without output that stay mounted, such as listeners and synchronization. */
  effects?: ComponentType[];
}
