import { useStationSearchMutation } from '@Api/Aviation/stationSearchQuery';
import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH, REQUEST_TIMEOUT_MS } from '@Constants/limits';
import type { StationSearch } from '@Types/aviation';
import { isAirportCode, parseStationIds } from '@Utils/Aviation/stationIds';

/** A slow search must not delay a lookup that works without its result. */
const OPTIONAL_SEARCH_TIMEOUT_MS = 1000;

interface StationNameCheck {
  /** Calls `onIdList` unless `text` is a name. After a failed search, `search` is undefined. */
  checkText: (text: string, onIdList: (search?: StationSearch) => void) => void;
  cancelCheck: () => void;
}

/** "reno" and "salt lake city" are also well-formed IDs, but their matches have other IDs. */
function isIdList(query: string, { stations, stationIdsByCode = {} }: StationSearch): boolean {
  if (Object.keys(stationIdsByCode).length > 0) return true;
  const { stationIds } = parseStationIds(query);
  if (stations.length === 0) return stationIds.length > 0;
  return stations.some(({ icao }) => stationIds.includes(icao));
}

export function useStationNameCheck(): StationNameCheck {
  const { mutate: searchStations, reset } = useStationSearchMutation();

  function checkText(text: string, onIdList: (search?: StationSearch) => void): void {
    const query = text.trim().replace(/\s+/g, ' ');
    if (query.length < MIN_SEARCH_LENGTH || query.length > MAX_SEARCH_LENGTH) return onIdList();
    const { stationIds, invalidTokens } = parseStationIds(query);
    const hasCodes = invalidTokens.length > 0 && invalidTokens.every(isAirportCode);
    searchStations(
      { query, timeoutMs: hasCodes ? REQUEST_TIMEOUT_MS : OPTIONAL_SEARCH_TIMEOUT_MS },
      {
        onSettled: (search) => {
          if (search ? isIdList(query, search) : stationIds.length > 0 || hasCodes) {
            onIdList(search);
          }
        },
      },
    );
  }

  return { checkText, cancelCheck: reset };
}
