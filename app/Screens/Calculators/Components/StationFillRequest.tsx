import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useRunwaysQuery } from '@Api/Aviation/runwaysQuery';
import { useStationQuery } from '@Api/Aviation/stationQuery';
import { Notice } from '@Components/Notice';

import { listRunwayOptions, type StationFill } from '../stationFill';

export type FillFailure = 'noReport' | 'failed';

interface StationFillRequestProps {
  stationId: string;
  /** The parent unmounts this component in response, so a later poll overwrites no input. */
  onSettle: (result: StationFill | FillFailure) => void;
}

/** Offline, it settles with the stored report and runways. */
export function StationFillRequest({ stationId, onSettle }: StationFillRequestProps): ReactNode {
  const { t } = useTranslation('calculators');
  const { data: lookup, isFetching: isFetchingReport } = useStationQuery(stationId);
  const { data: runways, isFetching: isFetchingRunways } = useRunwaysQuery(stationId);
  const isSettled = !isFetchingReport && !isFetchingRunways;

  useEffect(() => {
    if (!isSettled) return;
    const station = lookup?.stations[0];
    if (!lookup || !station?.metar) {
      return onSettle(lookup?.unavailableIds.length === 0 ? 'noReport' : 'failed');
    }
    onSettle({
      stationId,
      source: lookup.source,
      metar: station.metar,
      elevationM: runways?.elevationM ?? station.elevationM,
      variationDeg: runways?.magneticVariationDeg ?? null,
      runways: runways ? listRunwayOptions(runways) : [],
    });
  }, [isSettled, lookup, runways, stationId, onSettle]);

  return (
    <Notice hue="indigo" icon="hourglass-outline" message={t('fill.loading', { stationId })} />
  );
}
