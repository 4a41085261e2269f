import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunwaysQuery } from '@Api/Aviation/runwaysQuery';
import { useStationQuery } from '@Api/Aviation/stationQuery';
import { Notice } from '@Components/Notice';
import { createRunwayLayout } from '@Utils/Aviation/runwayWind';
import { getStationCoordinates } from '@Utils/Aviation/stations';
import { formatFailure } from '@Utils/requestFailure';

import type { StationFill } from '../stationFill';

interface StationFillRequestProps {
  stationId: string;
  /**
   * `result` is the fill or a failure message. The parent unmounts this component in response, so a
   * later poll overwrites no input.
   */
  onSettle: (result: StationFill | string) => void;
}

/** Offline, it settles with the stored report and runways. */
export function StationFillRequest({ stationId, onSettle }: StationFillRequestProps): ReactNode {
  const { t } = useTranslation('calculators');
  const {
    data: lookup,
    isFetching: isFetchingReport,
    failure,
    source,
  } = useStationQuery(stationId);
  const { data: runways, isFetching: isFetchingRunways } = useRunwaysQuery(stationId);
  const isSettled = !isFetchingReport && !isFetchingRunways;

  useEffect(() => {
    if (!isSettled) return;
    const station = lookup?.stations[0];
    if (!lookup || !station?.metar) {
      if (lookup?.unavailableIds.length === 0) return onSettle(t('fill.noReport', { stationId }));
      // A successful response lists the station in `unavailableIds` when its provider failed.
      const details = { failure: failure ?? 'provider', source };
      const cause = formatFailure(details, t('fill.offline', { stationId }));
      return onSettle(t('fill.failed', { cause }));
    }
    onSettle({
      stationId,
      source: lookup.source,
      metar: station.metar,
      position: getStationCoordinates(station),
      elevationM: runways?.elevationM ?? station.elevationM,
      ...createRunwayLayout(runways ?? null),
    });
  }, [isSettled, lookup, failure, source, runways, stationId, onSettle, t]);

  return (
    <Notice hue="indigo" icon="hourglass-outline" message={t('fill.loading', { stationId })} />
  );
}
