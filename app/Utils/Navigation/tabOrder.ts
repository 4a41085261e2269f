export const MIN_TAB_COUNT = 2;
export const MAX_TAB_COUNT = 4;

const DEFAULT_TAB_ORDER = ['Dashboard', 'Forecast', 'Radar', 'Aviation'];

/** Ignores unknown and repeated names. The default tabs complete a list that is too short. */
export function resolveTabs<Tab extends { name: string }>(
  tabOrder: string[],
  destinations: Tab[],
): Tab[] {
  function findTabs(names: string[]): Tab[] {
    return [...new Set(names)]
      .flatMap((name) => destinations.filter((destination) => destination.name === name))
      .slice(0, MAX_TAB_COUNT);
  }

  const tabs = findTabs(tabOrder);
  return tabs.length >= MIN_TAB_COUNT ? tabs : findTabs([...tabOrder, ...DEFAULT_TAB_ORDER]);
}
