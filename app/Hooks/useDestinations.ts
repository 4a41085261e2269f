import { useMemo } from 'react';

import type { IconName } from '@Components/Icon';
import type { Hue } from '@Constants/colors';
import { createRequiredContext } from '@Contexts/createRequiredContext';
import { settingsStore } from '@Stores/settingsStore';
import { useStoreState } from '@Stores/useStore';
import type { RouteName } from '@Types/navigation';
import { resolveTabs } from '@Utils/tabOrder';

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

const [DestinationsContext, useAllDestinations] =
  createRequiredContext<Destination[]>('DestinationsContext');

export { DestinationsContext };

/** In drawer style, `tabs` are the top-level screens, which the drawer lists first. */
export function useDestinations(): { tabs: Destination[]; otherDestinations: Destination[] } {
  const destinations = useAllDestinations();
  const tabOrder = useStoreState(settingsStore, (settings) => settings.tabOrder);
  return useMemo(() => {
    const tabs = resolveTabs(tabOrder, destinations);
    return { tabs, otherDestinations: destinations.filter((other) => !tabs.includes(other)) };
  }, [destinations, tabOrder]);
}

export function useIsDrawerStyle(): boolean {
  return useStoreState(settingsStore, (settings) => settings.navStyle === 'drawer');
}
