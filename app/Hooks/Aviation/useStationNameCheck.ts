import { useStationSearchMutation } from '@Api/Aviation/stationSearchQuery';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@Constants/limits';
import { parseStationIds } from '@Utils/Aviation/stationIds';

interface StationNameCheck {
  /** Calls `onIdList` unless `text` is a name. After a failed search, it counts as a list of IDs. */
  checkText: (text: string, onIdList: () => void) => void;
  cancelCheck: () => void;
}

/**
 * "reno" and "salt lake city" are also well-formed IDs, so the search decides: a name has matches,
 * and none of them is a typed ID.
 */
export function useStationNameCheck(): StationNameCheck {
  const { mutate: searchStations, reset } = useStationSearchMutation();

  function checkText(text: string, onIdList: () => void): void {
    const query = text.trim();
    const { stationIds } = parseStationIds(query);
    if (query.length < MIN_SEARCH_LENGTH || query.length > MAX_SEARCH_LENGTH) return onIdList();
    if (stationIds.length === 0) return;
    searchStations(query, {
      onSettled: (search) => {
        const matches = search?.stations ?? [];
        const hasTypedId = matches.some(({ icao }) => stationIds.includes(icao));
        if (matches.length === 0 || hasTypedId) onIdList();
      },
    });
  }

  return { checkText, cancelCheck: reset };
}
