import type { ComponentType } from 'react';

import type { Destination } from '@Hooks/useDestinations';
import type { RouteName, ScreenProps } from '@Types/navigation';

export interface FeatureRoutes {
  screens: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
  destinations: Destination[];
  /** Components without output that stay mounted, such as listeners and synchronization. */
  effects?: ComponentType[];
}
