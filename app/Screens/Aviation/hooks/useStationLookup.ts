import { useTranslation } from 'react-i18next';

import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import { useStore, useStoreState } from '@Contexts/useStore';
import { aviationStore } from '@Stores/aviationStore';
import { showToast } from '@Utils/toast';

interface StationLookupControls {
  lookupIds: string[];
  /**
   * Puts `stationIds` first and evicts the oldest IDs over the limit. Returns a message, and changes
   * nothing, when `stationIds` alone exceed the limit.
   */
  addStations: (stationIds: string[]) => string | undefined;
  removeStation: (stationId: string) => void;
}

export function useStationLookup(): StationLookupControls {
  const { t } = useTranslation(['aviation', 'common']);
  const store = useStore(aviationStore);
  const lookupIds = useStoreState(aviationStore, (state) => state.lookupIds);

  function addStations(stationIds: string[]): string | undefined {
    const max = MAX_LOOKUP_STATION_COUNT;
    if (stationIds.length > max) return t('lookup.tooMany', { max, total: stationIds.length });
    const previousIds = store.getState().lookupIds;
    const allIds = [...new Set([...stationIds, ...previousIds])];
    store.setState({ lookupIds: allIds.slice(0, max) });
    if (allIds.length > max) {
      showToast(t('lookup.evicted', { stationIds: allIds.slice(max).join(', ') }), {
        label: t('common:actions.undo'),
        onPress: () => store.setState({ lookupIds: previousIds }),
      });
    }
    return undefined;
  }

  return {
    lookupIds,
    addStations,
    removeStation: (stationId) =>
      store.setState({ lookupIds: lookupIds.filter((id) => id !== stationId) }),
  };
}
