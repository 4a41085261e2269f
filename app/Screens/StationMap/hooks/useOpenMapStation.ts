import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { SourcedData } from '@Types/api';
import type { MapStation } from '@Types/aviation';

/** Returns a function that opens the report of a station in `response`. */
export function useOpenMapStation(
  response: SourcedData | undefined,
): (station: MapStation) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ icao, name, raw, observedAt }) =>
      navigation.navigate('StationReport', {
        station: { icao, name },
        raw,
        referenceTime: observedAt,
        origin: response && { source: response.source, fetchedAt: response.fetchedAt },
      }),
    [navigation, response],
  );
}
