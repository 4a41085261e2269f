import type { Hue } from '@Constants/colors';
import { DAY_MS } from '@Constants/durations';
import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { OutlookHazard, OutlookLayer, PlaceRisk, RiskChance } from '@Types/outlook';
import { formatHailSize } from '@Utils/Alerts/threatFormat';
import { formatWeekday } from '@Utils/timeFormat';
import { getLocalDate } from '@Utils/timeZones';
import { formatPercent, formatWindSpeed } from '@Utils/unitFormat';

/** From level 1 upward, in the centers' own order of colors. */
export const LEVEL_HUES: Record<OutlookHazard, Hue[]> = {
  severe: ['green', 'yellow', 'orange', 'red', 'magenta'],
  rainfall: ['green', 'yellow', 'red', 'magenta'],
};

const TORNADO_CONTOURS_PCT = [2, 5, 10, 15, 30];
const CONTOURS_PCT = [5, 15, 30, 45, 60];
/** From this contour on, tornadoes are a main threat whatever the other probabilities. */
const MAIN_TORNADO_CONTOUR = 3;
const INTENSITY_WINDS_KT = [65, 74, 82.5];
const INTENSITY_HAIL_SIZES_IN = [2, 3.5];
const RELATIVE_DAYS = ['tonight', 'today', 'tomorrow'] as const;

function listContoursPct(kind: OutlookLayer['kind']): number[] {
  return kind === 'tornado' ? TORNADO_CONTOURS_PCT : CONTOURS_PCT;
}

/** Counts the contours up to `probabilityPct`, which makes different hazards comparable. */
export function countContours(kind: OutlookLayer['kind'], probabilityPct: number): number {
  return listContoursPct(kind).filter((percent) => percent <= probabilityPct).length;
}

export function getLevelHue(hazard: OutlookHazard, level: number): Hue {
  return level === 0 ? 'gray' : (LEVEL_HUES[hazard][level - 1] ?? 'magenta');
}

export function formatLevelName(hazard: OutlookHazard, level: number): string {
  const names = i18n.t(`outlooks:${hazard}.levels`, { returnObjects: true });
  return names[level] ?? i18n.t('outlooks:unknownLevel', { level });
}

/** "Enhanced risk, level 3 of 5". */
export function formatRiskHeadline(hazard: OutlookHazard, { status, level }: PlaceRisk): string {
  if (status === 'outsideAreas') return i18n.t(`outlooks:${hazard}.outsideAreas`);
  return i18n.t(`outlooks:headline.${status}`, {
    name: formatLevelName(hazard, level),
    level,
    levelCount: LEVEL_HUES[hazard].length,
  });
}

/** A period lasts until the morning after `date`, so after midnight it is "tonight". */
export function formatRiskDay(
  date: string,
  now: number,
  timeZone: string,
): { short: string; long: string } {
  const dayOffset = (Date.parse(date) - Date.parse(getLocalDate(now, timeZone))) / DAY_MS;
  const key = RELATIVE_DAYS[dayOffset + 1];
  const weekdays = i18n.t('outlooks:weekdays', { returnObjects: true });
  return {
    short: key && key !== 'tomorrow' ? i18n.t(`outlooks:shortDay.${key}`) : formatWeekday(date),
    long: key ? i18n.t(`outlooks:longDay.${key}`) : (weekdays[new Date(date).getUTCDay()] ?? date),
  };
}

export function formatChance({ kind, probabilityPct }: RiskChance): string {
  if (probabilityPct === null) return i18n.t('outlooks:chanceUnavailable');
  return probabilityPct > 0
    ? formatPercent(probabilityPct)
    : `<${formatPercent(Math.min(...listContoursPct(kind)))}`;
}

/** Intensity groups rate the severity of a hazard if it occurs. */
export function formatIntensity({ kind, intensity }: RiskChance, units: Units): string | undefined {
  if (!intensity) return undefined;
  const selectValue = (values: number[]): number => values[intensity - 1] ?? Math.max(...values);
  return i18n.t(`outlooks:intensity.${kind}`, {
    rating: intensity + 1,
    speed: formatWindSpeed(selectValue(INTENSITY_WINDS_KT), units),
    size: formatHailSize(selectValue(INTENSITY_HAIL_SIZES_IN), units),
  });
}

/** Returns undefined unless every probability is available. */
export function formatMainThreat(chances: readonly RiskChance[]): string | undefined {
  if (chances.some(({ probabilityPct }) => probabilityPct === null)) return undefined;
  const getRank = (chance: RiskChance): number =>
    countContours(chance.kind, chance.probabilityPct ?? 0);
  const topRank = Math.max(1, ...chances.map(getRank));
  const names = chances.flatMap((chance) => {
    const { kind } = chance;
    const minRank = kind === 'tornado' ? Math.min(topRank, MAIN_TORNADO_CONTOUR) : topRank;
    return kind !== 'anySevere' && getRank(chance) >= minRank
      ? [i18n.t(`outlooks:threats.${kind}`)]
      : [];
  });
  const last = names.pop();
  if (!last) return undefined;
  const key = names.length > 0 ? 'several' : 'single';
  return i18n.t(`outlooks:threats.${key}`, { others: names.join(', '), last });
}
