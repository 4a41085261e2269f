import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import type { MapMarker } from '@Services/MapService';
import type { ApiSchemas } from '@Types/api';
import { formatReportWind } from '@Utils/Aviation/aviationFormat';
import { findWorstHazard } from '@Utils/Aviation/aviationHazards';
import { formatCategory, isObservationStale } from '@Utils/Aviation/flightCategory';

import { StationMarker } from '../Components/StationMarker';

export function useStationMarkers(stationMap: ApiSchemas['StationMap'] | undefined): MapMarker[] {
  const { t } = useTranslation('aviation');
  const navigation = useNavigation();
  const now = useNow();
  // Depending on `now` would rebuild the markers, and redraw their bitmaps, every minute.
  const joinedStaleIds = (stationMap?.stations ?? [])
    .filter(({ observedAt }) => isObservationStale(observedAt, now))
    .map(({ icao }) => icao)
    .join();

  return useMemo(() => {
    if (!stationMap) return [];
    const origin = { source: stationMap.source, fetchedAt: stationMap.fetchedAt };
    return stationMap.stations.map((station) => {
      const { icao, lat, lon, raw, observedAt } = station;
      const isStale = joinedStaleIds.includes(icao);
      const hazardCode = findWorstHazard(station.weatherCodes);
      return {
        id: icao,
        coordinates: { lat, lon },
        label: t(hazardCode ? 'map.hazardMarker' : 'map.marker', {
          stationId: icao,
          category: isStale ? t('stale') : formatCategory(station.category),
          hazard: hazardCode && t(`hazards.${hazardCode}`),
          wind: formatReportWind(station.wind),
        }),
        content: (
          <StationMarker station={station} isStale={isStale} hasHazard={Boolean(hazardCode)} />
        ),
        onPress: () =>
          navigation.navigate('ReportDetail', { raw, referenceTime: observedAt, origin }),
      };
    });
  }, [joinedStaleIds, navigation, stationMap, t]);
}
