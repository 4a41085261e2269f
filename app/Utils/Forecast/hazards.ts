import { HOUR_MS } from '@Constants/durations';
import type { Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { Forecast, HourlyPoint } from '@Types/forecast';
import { formatHour, type TimeFormat } from '@Utils/timeFormat';
import { formatSnowfall, formatTemperature, formatWindSpeed } from '@Utils/unitFormat';

import { isStormy } from './forecastSummary';
import { findExtremeHour } from './hourlyStatistics';

export const STRONG_GUST_KT = 26;
/** The National Weather Service advises extreme caution from a heat index of 90 °F. */
const HEAT_MIN_C = 32.2;
const WIND_CHILL_MAX_C = 0;
const WIND_CHILL_MIN_EFFECT_C = 2;
const CALM_COLD_MAX_C = -10;
const SNOWFALL_MIN_CM = 0.3;
/** Long enough for afternoon rain to count at the next morning's low. */
const WET_SURFACE_DURATION_MS = 18 * HOUR_MS;
const LIQUID_TYPES: HourlyPoint['precipType'][] = ['rain', 'mixed', 'freezing'];

export interface Period {
  /** Consecutive hours of `forecast`. */
  hours: HourlyPoint[];
  forecast: Forecast;
  units: Units;
  timeFormat: TimeFormat;
}

/** Returns the first hour at or below 0 °C in which surfaces can still be wet from rain. */
export function findRefreezeHour({ hours, forecast }: Period): HourlyPoint | undefined {
  const rainTimes = forecast.hourly
    .filter(({ precipType }) => LIQUID_TYPES.includes(precipType))
    .map(({ time }) => time)
    .concat(forecast.yesterdayLastRainTime ?? []);
  const followsRain = (hour: HourlyPoint): boolean =>
    rainTimes.some((rainTime) => {
      const elapsedMs = Date.parse(hour.time) - Date.parse(rainTime);
      return elapsedMs >= 0 && elapsedMs <= WET_SURFACE_DURATION_MS;
    });
  return hours.find((hour) => hour.tempC !== null && hour.tempC <= 0 && followsRain(hour));
}

function describeStorms({ hours, timeFormat }: Period): string | null {
  const stormHours = hours.filter(isStormy);
  const [firstHour, lastHour] = [stormHours[0], stormHours.at(-1)];
  if (!firstHour || !lastHour) return null;
  const hasEnd = lastHour !== hours.at(-1) && hours.every((hour) => hour.weatherCode !== null);
  // The start of the period's first hour can be in the past.
  if (firstHour === hours[0] && hasEnd) {
    const time = formatHour(Date.parse(lastHour.time) + HOUR_MS, timeFormat);
    return i18n.t('forecast:hazards.stormsUntil', { time });
  }
  return i18n.t('forecast:hazards.storms', { time: formatHour(firstHour.time, timeFormat) });
}

function describeIce(period: Period): string | null {
  const refreezeHour = findRefreezeHour(period);
  const icyHour = period.hours.find(
    (hour) => hour === refreezeHour || hour.precipType === 'freezing',
  );
  if (!icyHour) return null;
  const time = formatHour(icyHour.time, period.timeFormat);
  if (icyHour.precipType === 'freezing') return i18n.t('forecast:hazards.freezingRain', { time });
  if (icyHour !== period.hours[0]) return i18n.t('forecast:hazards.refreeze', { time });

  const thawHour = period.hours.find(({ tempC }) => tempC !== null && tempC > 0);
  return thawHour
    ? i18n.t('forecast:hazards.icyUntil', { time: formatHour(thawHour.time, period.timeFormat) })
    : i18n.t('forecast:hazards.icy');
}

function describeSnow({ hours, units }: Period): string | null {
  const totalCm = hours.reduce((sum, { snowfallCm }) => sum + (snowfallCm ?? 0), 0);
  if (totalCm < SNOWFALL_MIN_CM) return null;
  const isPartial = hours.some(({ snowfallCm }) => snowfallCm === null);
  return i18n.t(isPartial ? 'forecast:hazards.snowAtLeast' : 'forecast:hazards.snow', {
    amount: formatSnowfall(totalCm, units),
  });
}

function describeGusts({ hours, units, timeFormat }: Period): string | null {
  const peak = findExtremeHour(hours, ({ gustKt }) => gustKt, 'max');
  if (!peak || peak.value < STRONG_GUST_KT) return null;
  return i18n.t('forecast:hazards.gusts', {
    speed: formatWindSpeed(peak.value, units),
    time: formatHour(peak.hour.time, timeFormat),
  });
}

function describeHeat({ hours, units, timeFormat }: Period): string | null {
  const peak = findExtremeHour(hours, ({ feelsLikeC }) => feelsLikeC, 'max');
  if (!peak || peak.value < HEAT_MIN_C) return null;
  return i18n.t('forecast:hazards.heat', {
    temperature: formatTemperature(peak.value, units),
    time: formatHour(peak.hour.time, timeFormat),
  });
}

function describeCold({ hours, units, timeFormat }: Period): string | null {
  const low = findExtremeHour(hours, ({ feelsLikeC }) => feelsLikeC, 'min');
  if (!low) return null;
  const isWindChill = (low.hour.tempC ?? low.value) - low.value >= WIND_CHILL_MIN_EFFECT_C;
  if (low.value > (isWindChill ? WIND_CHILL_MAX_C : CALM_COLD_MAX_C)) return null;
  return i18n.t(isWindChill ? 'forecast:hazards.windChill' : 'forecast:hazards.cold', {
    temperature: formatTemperature(low.value, units),
    time: formatHour(low.hour.time, timeFormat),
  });
}

/** Most dangerous first. */
const HAZARD_RULES = [
  { kind: 'storms', describeHazard: describeStorms },
  { kind: 'ice', describeHazard: describeIce },
  { kind: 'snow', describeHazard: describeSnow },
  { kind: 'gusts', describeHazard: describeGusts },
  { kind: 'heat', describeHazard: describeHeat },
  { kind: 'cold', describeHazard: describeCold },
] as const;

export interface Hazard {
  kind: (typeof HAZARD_RULES)[number]['kind'];
  sentence: string;
}

export function listHazards(period: Period): Hazard[] {
  return HAZARD_RULES.flatMap(({ kind, describeHazard }) => {
    const sentence = describeHazard(period);
    return sentence === null ? [] : [{ kind, sentence }];
  });
}
