import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@Components/Notice';
import { i18n } from '@Locales/i18n';
import type { Limits } from '@Types/aviation';
import { formatBearing } from '@Utils/Aviation/aviationFormat';
import { formatLimitMessage } from '@Utils/Aviation/limitFormat';
import { exceedsLimit } from '@Utils/Aviation/personalLimits';
import { computeMaxCrosswindKt, convertDirection } from '@Utils/Aviation/runwayWind';

import type { CalculatorForm } from '../hooks/useCalculatorForm';
import type { StationFill } from '../stationFill';

const WIND_FIELDS = ['windDirection', 'windSpeed', 'gust'] as const;

/** Returns null without a reported range, and once the form no longer has the reported wind. */
function describeWindRange(form: CalculatorForm, fill: StationFill, limits: Limits): string | null {
  const { wind } = fill.metar;
  if (!wind || WIND_FIELDS.some((name) => form.editedNames.includes(name))) return null;
  const { variableFromDeg, variableToDeg, speedKt, gustKt } = wind;
  if (variableFromDeg === null || variableToDeg === null) return null;

  const range = { from: formatBearing(variableFromDeg), to: formatBearing(variableToDeg) };
  const heading = { directionDeg: form.inputs.runwayHeading.value ?? null, north: form.north };
  const trueHeadingDeg = convertDirection(heading, 'true', fill.variationDeg);
  if (trueHeadingDeg === null || speedKt === null) {
    return i18n.t('calculators:crosswind.windRange', range);
  }
  const maxCrosswindKt = computeMaxCrosswindKt(
    variableFromDeg - trueHeadingDeg,
    variableToDeg - trueHeadingDeg,
    gustKt ?? speedKt,
  );
  const speed = Math.round(maxCrosswindKt);
  const message = i18n.t('calculators:crosswind.windRangeMax', { ...range, speed });
  if (!exceedsLimit('crosswind', speed, limits)) return message;
  return `${message} ${formatLimitMessage('exceeded', ['crosswind'])}.`;
}

interface StationWindNoticesProps {
  form: CalculatorForm;
  fill: StationFill;
  limits: Limits;
  isWindVariable: boolean;
}

/** States what the fields cannot express about the station, while it applies to their values. */
export function StationWindNotices({
  form,
  fill,
  limits,
  isWindVariable,
}: StationWindNoticesProps): ReactNode {
  const { t } = useTranslation('calculators');
  const { stationId, runways, variationDeg } = fill;
  const { wind } = fill.metar;
  const { runwayHeading, windDirection, windSpeed } = form.texts;
  const isWindIncomplete =
    !wind || wind.speedKt === null || (wind.directionDeg === null && !wind.isVariable);
  const needsVariation = variationDeg === null && runways.some(({ north }) => north !== 'true');

  const messages = [
    isWindVariable && t('crosswind.variableWind'),
    isWindIncomplete && (windDirection === '' || windSpeed === '') && t('crosswind.noWind'),
    describeWindRange(form, fill, limits),
    runways.length === 0 && runwayHeading === '' && t('crosswind.noRunways', { stationId }),
    needsVariation &&
      (runwayHeading === '' || windDirection === '') &&
      t('crosswind.noVariation', { stationId }),
  ];
  return messages.map((message) => message && <Notice key={message} message={message} />);
}
