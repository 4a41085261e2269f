import { HOUR_MS } from '@Constants/durations';
import { i18n } from '@Locales/i18n';
import type { Conditions, ReportWind } from '@Types/aviation';
import { formatAge, formatWeekday } from '@Utils/timeFormat';
import type { Instant } from '@Utils/timeZones';
import { formatNumber } from '@Utils/unitFormat';

import { findMinCeilingFt } from './minCeiling';

const FRACTION_DENOMINATORS = [2, 4, 8, 16];
const MIN_FLIGHT_LEVEL_FT = 18_000;
const BOUND_SYMBOLS: Record<string, string> = { below: '<', above: '>' };

/** "1829Z". */
export function formatZuluTime(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(11, 16).replace(':', '')}Z`;
}

/** "19Z". */
export function formatZuluHour(instant: Instant): string {
  return `${new Date(instant).toISOString().slice(11, 13)}Z`;
}

/** "Fri 1829Z". */
export function formatZuluDayAndTime(instant: Instant): string {
  const day = formatWeekday(new Date(instant).toISOString().slice(0, 10));
  return i18n.t('time.dayAndTime', { day, time: formatZuluTime(instant) });
}

/** Stations can stamp a report some minutes ahead, which still counts as "just now". */
export function formatReportAge(observedAt: string | null, now: number): string {
  if (observedAt === null) return i18n.t('aviation:values.timeUnknown');
  if (Date.parse(observedAt) - now > HOUR_MS) return i18n.t('aviation:values.timeInFuture');
  return formatAge(observedAt, now);
}

export function formatFeet(heightFt: number): string {
  return i18n.t('aviation:values.feet', { value: heightFt });
}

/** "5,500 ft" or "FL240". */
export function formatAltitude(altitudeFt: number): string {
  if (altitudeFt < MIN_FLIGHT_LEVEL_FT) return preventUnitWrap(formatFeet(altitudeFt));
  return i18n.t('aviation:values.flightLevel', { level: Math.round(altitudeFt / 100) });
}

export function formatNauticalMiles(distanceNm: number): string {
  return i18n.t('aviation:values.nauticalMiles', { value: Math.round(distanceNm) });
}

export function formatCeiling({ ceilingFt, isCeilingKnown, cloudLayers }: Conditions): string {
  if (ceilingFt !== null) {
    const height = formatFeet(ceilingFt);
    return isCeilingKnown ? height : i18n.t('aviation:values.orLower', { height });
  }
  if (!isCeilingKnown) return i18n.t('aviation:values.unknown');
  const minCeilingFt = findMinCeilingFt(cloudLayers);
  return minCeilingFt
    ? i18n.t('aviation:values.minFeet', { value: minCeilingFt })
    : i18n.t('aviation:values.none');
}

/** "1 1/2", as reports write statute miles. */
function formatMixedFraction(value: number): string {
  const denominator = FRACTION_DENOMINATORS.find((divisor) => Number.isInteger(value * divisor));
  if (Number.isInteger(value) || denominator === undefined) return String(Number(value.toFixed(2)));
  const fraction = `${(value % 1) * denominator}/${denominator}`;
  return value < 1 ? fraction : `${Math.floor(value)} ${fraction}`;
}

/** Keeps the report's unit, because a converted value can round across a category boundary. */
export function formatVisibility(visibility: Conditions['visibility']): string {
  if (visibility === null) return i18n.t('aviation:values.unknown');
  const { bound, distanceM, distanceSm, unit } = visibility;
  const symbol = BOUND_SYMBOLS[bound ?? ''] ?? '';
  if (unit === 'sm') {
    return symbol + i18n.t('aviation:values.miles', { value: formatMixedFraction(distanceSm) });
  }
  return distanceM >= 9999
    ? i18n.t('aviation:values.kilometers', {
        value: `${Math.round(distanceM / 1000)}${bound ? '+' : ''}`,
      })
    : symbol + i18n.t('aviation:values.meters', { value: Math.round(distanceM) });
}

/** "220° 14G24 kt". */
export function formatReportWind(wind: ReportWind | null): string {
  if (wind === null || wind.speedKt === null) return i18n.t('aviation:values.unknown');
  if (wind.speedKt === 0 && wind.gustKt === null) return i18n.t('weather:calm');
  const gust = wind.gustKt === null ? '' : `G${formatNumber(wind.gustKt)}`;
  const speed = `${formatNumber(wind.speedKt)}${gust} ${i18n.t('units.kt')}`;
  if (wind.directionDeg !== null) return `${formatBearing(wind.directionDeg)} ${speed}`;
  return wind.isVariable ? i18n.t('aviation:values.variableWind', { speed }) : speed;
}

/** "040°". */
export function formatBearing(bearingDeg: number): string {
  return `${formatNumber(bearingDeg).padStart(3, '0')}°`;
}

/** Joins each number of a decoded text to its unit with a no-break space. */
export function preventUnitWrap(text: string): string {
  return text.replace(/(\d) (?=(?:ft|kt|[kns]?m|hPa|inHg|UTC|°C)\b)/g, '$1\u00a0');
}

/** Replaces every space with a no-break space. */
export function preventWrap(text: string): string {
  return text.replace(/ /g, '\u00a0');
}
