import { useMemo } from 'react';

import { type Destination, DESTINATIONS } from '@Constants/destinations';
import { useStoreState } from '@Contexts/useStore';
import { settingsStore } from '@Stores/settingsStore';
import { resolveTabs } from '@Utils/Navigation/tabOrder';

/** In drawer style, `tabs` are the top-level screens, which the drawer lists first. */
export function useDestinations(): { tabs: Destination[]; otherDestinations: Destination[] } {
  const tabOrder = useStoreState(settingsStore, (settings) => settings.tabOrder);
  return useMemo(() => {
    const tabs = resolveTabs(tabOrder, DESTINATIONS);
    return { tabs, otherDestinations: DESTINATIONS.filter((other) => !tabs.includes(other)) };
  }, [tabOrder]);
}

export function useIsDrawerStyle(): boolean {
  return useStoreState(settingsStore, (settings) => settings.navStyle === 'drawer');
}
