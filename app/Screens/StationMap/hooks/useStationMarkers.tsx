import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useNow } from '@Contexts/NowContext';
import { usePersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import type { MapMarker } from '@Services/MapService';
import type { ApiSchemas } from '@Types/api';
import type { MapStation } from '@Types/aviation';

import { StationMarker } from '../Components/StationMarker';
import { buildMarkerState } from '../markerState';

export function useStationMarkers(
  stationMap: ApiSchemas['StationMap'] | undefined,
  onPress: (station: MapStation) => void,
): MapMarker[] {
  const now = useNow();
  const limits = usePersonalLimits();
  const latestStates = useMemo(
    () => (stationMap?.stations ?? []).map((station) => buildMarkerState(station, limits, now)),
    [limits, now, stationMap],
  );

  // Equal states keep their identity, so that a clock tick does not redraw the markers' bitmaps.
  const [previousStates, setPreviousStates] = useState(latestStates);
  const states = replaceEqualDeep(previousStates, latestStates);
  if (states !== previousStates) setPreviousStates(states);

  return useMemo(
    () =>
      states.map(({ station, label, isStale, cautionKind }) => ({
        id: station.icao,
        coordinates: { lat: station.lat, lon: station.lon },
        label,
        content: <StationMarker station={station} isStale={isStale} cautionKind={cautionKind} />,
        onPress: () => onPress(station),
      })),
    [onPress, states],
  );
}
