import { i18n } from '@Locales/i18n';
import type { Airfield, Conditions, LimitName } from '@Types/aviation';
import { capitalizeText, joinDetails } from '@Utils/text';
import { type Instant } from '@Utils/timeZones';

import { formatCeiling, formatReportWind, formatVisibility, preventWrap } from './aviationFormat';
import { formatCategory } from './flightCategory';
import { findMinCeilingFt } from './minCeiling';
import { computeRunwayWind, type RunwayWind } from './runwayWind';
import type { TafChange } from './tafChanges';

/** May omit the day if it is that of `referenceTime`, which defaults to now. */
export type TimeFormatter = (instant: Instant, referenceTime?: Instant) => string;

/** "1 PM to 3 PM". */
export function formatTimeRange(start: Instant, end: Instant, formatTime: TimeFormatter): string {
  return i18n.t('aviation:timeRange', { start: formatTime(start), end: formatTime(end, start) });
}

function formatUnlabeledCeiling(conditions: Conditions): string {
  const { ceilingFt, isCeilingKnown, cloudLayers } = conditions;
  if (ceilingFt !== null || findMinCeilingFt(cloudLayers)) {
    return formatCeiling(conditions);
  }
  return i18n.t(`aviation:conditions.${isCeilingKnown ? 'noCeiling' : 'ceilingUnknown'}`);
}

/** Returns "at times" or "observed", or undefined for the forecast that prevails at `time`. */
export function formatQualifier(conditions: Conditions, time: number): string | undefined {
  if (!('changeIndicator' in conditions)) return i18n.t('aviation:conditions.observed');
  const { changeIndicator, probabilityPct: percent, transitionEnd } = conditions;
  if (percent !== null) return i18n.t('aviation:conditions.probability', { percent });
  if (changeIndicator === 'TEMPO') return i18n.t('aviation:conditions.temporary');
  const isInTransition = transitionEnd !== null && time < Date.parse(transitionEnd);
  return isInTransition ? i18n.t('aviation:conditions.becoming') : undefined;
}

/** "runway 22 · crosswind 2–3 kt". */
export function formatRunwayWind(runwayWind: RunwayWind): string {
  const { runway, steadyCrosswindKt: steady, maxCrosswindKt: max } = runwayWind;
  if (!runway) return i18n.t('aviation:runway.maxCrosswind', { max });
  return joinDetails([
    i18n.t('aviation:runway.name', { id: runway.id }),
    i18n.t(`aviation:runway.${max > steady ? 'crosswindRange' : 'crosswind'}`, { steady, max }),
  ]);
}

function formatWindLine(
  { wind }: Conditions,
  airfield: Airfield | null,
  isCrosswindOmitted: boolean,
): string {
  if (!wind || wind.speedKt === null) return i18n.t('aviation:conditions.windUnknown');
  const windText = preventWrap(formatReportWind(wind));
  if (!airfield || airfield.isLoading) return windText;
  const runwayWind = computeRunwayWind(wind, airfield.runways);
  if (!runwayWind)
    return joinDetails([windText, wind.speedKt > 0 && i18n.t('aviation:runway.unavailable')]);
  const runwayName =
    runwayWind.runway && i18n.t('aviation:runway.name', { id: runwayWind.runway.id });
  return joinDetails([windText, isCrosswindOmitted ? runwayName : formatRunwayWind(runwayWind)]);
}

/**
 * Returns "800 ft · 2 sm · light rain", then the wind and its effect on a runway of `airfield`.
 * `omittedNames` can have ceiling, visibility and crosswind.
 */
export function listConditionLines(
  conditions: Conditions,
  airfield: Airfield | null,
  omittedNames: LimitName[] = [],
): string[] {
  const { visibility, weather } = conditions;
  const skyLine = joinDetails([
    !omittedNames.includes('ceiling') && formatUnlabeledCeiling(conditions),
    !omittedNames.includes('visibility') &&
      (visibility
        ? preventWrap(formatVisibility(visibility))
        : i18n.t('aviation:conditions.visibilityUnknown')),
    weather.map(({ description }) => description.toLowerCase()).join(', '),
  ]);
  const windLine = formatWindLine(conditions, airfield, omittedNames.includes('crosswind'));
  return [skyLine, windLine].filter(Boolean).map(capitalizeText);
}

/** "IFR with thunderstorms from 10 AM". */
export function formatTafChange(change: TafChange, formatTime: TimeFormatter): string {
  const time = formatTime(change.time);
  if ('wind' in change) {
    return i18n.t(`aviation:taf.changes.${change.type}`, {
      wind: formatReportWind(change.wind),
      time,
    });
  }
  const category =
    change.category === 'Unknown'
      ? i18n.t('aviation:conditions.categoryUnknown')
      : formatCategory(change.category);
  const hazard = change.hazardCode && i18n.t(`aviation:hazards.${change.hazardCode}`).toLowerCase();
  const state = hazard ? i18n.t('aviation:taf.changes.withHazard', { category, hazard }) : category;
  return capitalizeText(i18n.t(`aviation:taf.changes.${change.type}`, { state, time }));
}
