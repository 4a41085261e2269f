import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@Components/Notice';
import type { ReportWind } from '@Types/aviation';
import { formatBearing } from '@Utils/Aviation/aviationFormat';

import { computeMaxCrosswindKt } from '../formulas';
import type { StationFill } from '../stationFill';

interface RunwayHeadingProps {
  trueHeadingDeg: number | undefined;
}

function WindRangeNotice({
  wind: { variableFromDeg, variableToDeg, speedKt, gustKt },
  trueHeadingDeg,
}: RunwayHeadingProps & { wind: ReportWind }): ReactNode {
  const { t } = useTranslation('calculators');
  if (variableFromDeg === null || variableToDeg === null) return null;
  const range = { from: formatBearing(variableFromDeg), to: formatBearing(variableToDeg) };
  if (trueHeadingDeg === undefined || speedKt === null) {
    return <Notice message={t('crosswind.windRange', range)} />;
  }
  const maxCrosswindKt = computeMaxCrosswindKt(
    variableFromDeg - trueHeadingDeg,
    variableToDeg - trueHeadingDeg,
    gustKt ?? speedKt,
  );
  return (
    <Notice
      message={t('crosswind.windRangeMax', { ...range, speed: Math.round(maxCrosswindKt) })}
    />
  );
}

/** States what the filled fields cannot express about the station's wind and runways. */
export function StationWindNotices({
  fill: { stationId, metar, runways },
  trueHeadingDeg,
}: RunwayHeadingProps & { fill: StationFill }): ReactNode {
  const { t } = useTranslation('calculators');
  const { wind } = metar;
  const isIncomplete = !wind || wind.directionDeg === null || wind.speedKt === null;
  return (
    <>
      {isIncomplete && (
        <Notice message={t(wind?.isVariable ? 'crosswind.variableWind' : 'crosswind.noWind')} />
      )}
      {wind && <WindRangeNotice wind={wind} trueHeadingDeg={trueHeadingDeg} />}
      {runways.length === 0 && <Notice message={t('crosswind.noRunways', { stationId })} />}
    </>
  );
}
