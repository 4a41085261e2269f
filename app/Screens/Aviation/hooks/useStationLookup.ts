import { useTranslation } from 'react-i18next';

import { MAX_LOOKUP_STATION_COUNT } from '@Constants/aviation';
import { aviationStore } from '@Stores/aviationStore';
import { useStore, useStoreState } from '@Stores/useStore';

interface StationLookupControls {
  lookupIds: string[];
  /** Puts `stationIds` first. Returns a message, and changes nothing, when they do not fit. */
  addStations: (stationIds: string[]) => string | undefined;
  removeStation: (stationId: string) => void;
}

export function useStationLookup(): StationLookupControls {
  const { t } = useTranslation('aviation');
  const store = useStore(aviationStore);
  const lookupIds = useStoreState(aviationStore, (state) => state.lookupIds);

  return {
    lookupIds,
    addStations: (stationIds) => {
      const nextIds = [...new Set([...stationIds, ...lookupIds])];
      if (nextIds.length > MAX_LOOKUP_STATION_COUNT) {
        return t('lookup.tooMany', { max: MAX_LOOKUP_STATION_COUNT, total: nextIds.length });
      }
      store.setState({ lookupIds: nextIds });
      return undefined;
    },
    removeStation: (stationId) =>
      store.setState({ lookupIds: lookupIds.filter((id) => id !== stationId) }),
  };
}
