import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { usePersonalLimits } from '@Hooks/Aviation/usePersonalLimits';
import type { MapMarker } from '@Services/MapService';
import type { ApiSchemas } from '@Types/api';
import type { MapStation } from '@Types/aviation';
import { formatReportWind } from '@Utils/Aviation/aviationFormat';
import { findWorstHazard } from '@Utils/Aviation/aviationHazards';
import { formatExceededLimits } from '@Utils/Aviation/conditionsFormat';
import { formatCategory, isObservationStale } from '@Utils/Aviation/flightCategory';

import { StationMarker } from '../Components/StationMarker';
import { listMarkerStations } from '../markerStations';
import { listStationLimits } from '../stationLimits';

export function useStationMarkers(
  stationMap: ApiSchemas['StationMap'] | undefined,
  onPress: (station: MapStation) => void,
): MapMarker[] {
  const { t } = useTranslation('aviation');
  const now = useNow();
  const limits = usePersonalLimits();
  // Depending on `now` would rebuild the markers, and redraw their bitmaps, every minute.
  const joinedStaleIds = (stationMap?.stations ?? [])
    .filter(({ observedAt }) => isObservationStale(observedAt, now))
    .map(({ icao }) => icao)
    .join();

  return useMemo(() => {
    if (!stationMap) return [];
    return stationMap.stations.map((station) => {
      const { icao, lat, lon } = station;
      const count = listMarkerStations(station).length - 1;
      const isStale = joinedStaleIds.includes(icao);
      const hazardCode = findWorstHazard(station.weatherCodes);
      const exceededNames = listStationLimits(station, limits, Date.parse(stationMap.fetchedAt));
      const hasMark = hazardCode !== undefined || exceededNames.length > 0;
      const weather = t(hazardCode ? 'map.hazardMarker' : 'map.marker', {
        stationId: icao,
        category: isStale ? t('stale') : formatCategory(station.category),
        hazard: hazardCode && t(`hazards.${hazardCode}`),
        wind: formatReportWind(station.wind),
      });
      const label =
        exceededNames.length > 0 ? `${weather}, ${formatExceededLimits(exceededNames)}` : weather;
      return {
        id: icao,
        coordinates: { lat, lon },
        label: count > 0 ? t('map.groupMarker', { marker: label, count }) : label,
        content: <StationMarker station={station} isStale={isStale} hasHazard={hasMark} />,
        onPress: () => onPress(station),
      };
    });
  }, [joinedStaleIds, limits, onPress, stationMap, t]);
}
