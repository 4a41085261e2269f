import type { Hue } from '@Constants/colors';
import { DAY_MS } from '@Constants/durations';
import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { OutlookHazard, PlaceRisk, RiskChance } from '@Types/outlook';
import { formatHailSize } from '@Utils/Alerts/threatFormat';
import { formatWeekday } from '@Utils/timeFormat';
import { getLocalDate } from '@Utils/timeZones';
import { formatPercent, formatWindSpeed } from '@Utils/unitFormat';

/** From level 1 upward, in the centers' own order of colors. */
export const LEVEL_HUES: Record<OutlookHazard, Hue[]> = {
  severe: ['green', 'yellow', 'orange', 'red', 'magenta'],
  rainfall: ['green', 'yellow', 'red', 'magenta'],
};

const LOWEST_CONTOUR_PCT = { tornado: 2, wind: 5, hail: 5, anySevere: 5 };
const INTENSITY_WINDS_KT = [65, 74, 82.5];
const INTENSITY_HAIL_SIZES_IN = [2, 3.5];
const RELATIVE_DAYS = ['tonight', 'today', 'tomorrow'] as const;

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
    : `<${formatPercent(LOWEST_CONTOUR_PCT[kind])}`;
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

/** Names any tornado chance, and the likelier of wind and hail. Needs all three probabilities. */
export function formatMainThreat(chances: readonly RiskChance[]): string | undefined {
  const [tornado, wind, hail] = (['tornado', 'wind', 'hail'] as const).map(
    (kind) => chances.find((chance) => chance.kind === kind)?.probabilityPct ?? undefined,
  );
  if (tornado === undefined || wind === undefined || hail === undefined) return undefined;
  const names = [
    tornado > 0 && i18n.t('outlooks:threats.tornado'),
    wind > 0 && wind >= hail && i18n.t('outlooks:threats.wind'),
    hail > 0 && hail >= wind && i18n.t('outlooks:threats.hail'),
  ].filter(Boolean);
  const last = names.pop();
  if (!last) return undefined;
  const key = names.length > 0 ? 'several' : 'single';
  return i18n.t(`outlooks:threats.${key}`, { others: names.join(', '), last });
}
