import type { CautionKind } from '@Components/Aviation/CautionMark';
import { i18n } from '@Locales/i18n';
import type { MapStation, PersonalLimits } from '@Types/aviation';
import { formatReportWind } from '@Utils/Aviation/aviationFormat';
import { findWorstHazard } from '@Utils/Aviation/aviationHazards';
import { formatCategory, isObservationStale } from '@Utils/Aviation/flightCategory';
import { listLimitMessages } from '@Utils/Aviation/limitFormat';

import { listMarkerStations } from './markerStations';
import { evaluateStationLimits } from './stationLimits';

export interface MarkerState {
  station: MapStation;
  /** Read by screen readers. */
  label: string;
  isStale: boolean;
  /** Also covers the stations that the marker hides. */
  cautionKind: CautionKind | undefined;
}

function listHazardLabels(stations: MapStation[]): string[] {
  return stations
    .flatMap(({ weatherCodes }) => findWorstHazard(weatherCodes) ?? [])
    .map((code) => i18n.t(`aviation:hazards.${code}`));
}

function findCautionKind(
  stations: MapStation[],
  limits: PersonalLimits,
  now: number,
): CautionKind | undefined {
  const results = stations.map((station) => evaluateStationLimits(station, limits, now));
  if (stations.some(({ weatherCodes }) => findWorstHazard(weatherCodes))) return 'hazard';
  if (results.some(({ exceededNames }) => exceededNames.length > 0)) return 'hazard';
  return results.some(({ uncheckedNames }) => uncheckedNames.length > 0) ? 'unchecked' : undefined;
}

export function buildMarkerState(
  station: MapStation,
  limits: PersonalLimits,
  now: number,
): MarkerState {
  const isStale = isObservationStale(station.observedAt, now);
  const count = station.overlappedStations.length;
  const marker = [
    i18n.t('aviation:map.marker', {
      stationId: station.icao,
      category: isStale ? i18n.t('aviation:stale') : formatCategory(station.category),
      wind: formatReportWind(station.wind),
    }),
    ...listHazardLabels([station]),
    ...listLimitMessages(evaluateStationLimits(station, limits, now)),
  ].join(', ');
  const groupMarker = [
    i18n.t('aviation:map.groupMarker', { marker, count }),
    ...listHazardLabels(station.overlappedStations),
  ].join(', ');

  return {
    station,
    label: count > 0 ? groupMarker : marker,
    isStale,
    cautionKind: findCautionKind(listMarkerStations(station), limits, now),
  };
}
