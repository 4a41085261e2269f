/** Adjusts the model's forecast, so that nothing beside the Next hour card contradicts it. */

import { HOUR_MS, QUARTER_HOUR_MS } from '@Constants/durations';
import type { Forecast, HourlyPoint } from '@Types/forecast';
import type { MinutePoint, NextHour } from '@Types/nowcast';
import { isCurrentHour } from '@Utils/Forecast/forecastSelection';
import { getCondition, STORMS_NEARBY_CODE } from '@Utils/Forecast/weatherConditions';
import { sumNumbers } from '@Utils/numbers';

import { roundToFiveMinutes } from './minuteSeries';
import { findWetPeriods, getIntensity, isKnown, isWet } from './wetPeriods';

const OVERCAST_CODE = 3;
const MIN_PRECIPITATION_CODE = 50;
const WEATHER_CODES = {
  rain: { light: 61, moderate: 63, heavy: 65 },
  freezing: { light: 66, moderate: 66, heavy: 67 },
  snow: { light: 71, moderate: 73, heavy: 75 },
};

type ModelWeather = Pick<HourlyPoint, 'weatherCode' | 'tempC'>;

function resolveType(
  { precipType }: MinutePoint,
  tempC: number | null,
): keyof typeof WEATHER_CODES {
  if (precipType !== 'unknown' && precipType !== 'mixed') return precipType;
  return tempC !== null && tempC <= 0 ? 'snow' : 'rain';
}

function reconcileCode({ weatherCode, tempC }: ModelWeather, minute: MinutePoint): number | null {
  const { icon } = getCondition(weatherCode);
  if (!isKnown(minute) || icon === 'sleet') return weatherCode;
  if (icon === 'thunderstorm') return isWet(minute) ? weatherCode : STORMS_NEARBY_CODE;
  if (isWet(minute)) return WEATHER_CODES[resolveType(minute, tempC)][getIntensity(minute)];
  const isModelWet = weatherCode !== null && weatherCode >= MIN_PRECIPITATION_CODE;
  const isDrizzlePossible = icon === 'drizzle' && minute.rateMmPerHour !== 0;
  return isModelWet && !isDrizzlePossible ? OVERCAST_CODE : weatherCode;
}

function reconcileQuarters(forecast: Forecast, minutes: MinutePoint[]): Forecast['quarterHourly'] {
  return forecast.quarterHourly.map((quarter) => {
    const rates = minutes.flatMap(({ time, rateMmPerHour }) => {
      const elapsedMs = Date.parse(time) - Date.parse(quarter.time);
      return elapsedMs >= 0 && elapsedMs < QUARTER_HOUR_MS ? (rateMmPerHour ?? []) : [];
    });
    const isBeyondHour =
      Date.parse(quarter.time) + QUARTER_HOUR_MS > Date.parse(minutes.at(-1)?.time ?? '');
    if (rates.length === 0 || isBeyondHour) return quarter;
    return { ...quarter, precipMm: sumNumbers(rates) / rates.length / 4 };
  });
}

/** Replaces the present weather and the coming 15-minute amounts. */
export function reconcileForecast(forecast: Forecast, { minutes }: NextHour): Forecast {
  const [minute] = minutes;
  if (!minute || !isKnown(minute)) return forecast;
  return {
    ...forecast,
    current: { ...forecast.current, weatherCode: reconcileCode(forecast.current, minute) },
    hourly: forecast.hourly.map((hour) =>
      isCurrentHour(hour, Date.parse(minute.time))
        ? { ...hour, weatherCode: reconcileCode(hour, minute) }
        : hour,
    ),
    quarterHourly: reconcileQuarters(forecast, minutes),
  };
}

/** Returns rows for `summarizeHours`: one per known minute, then the remainder of `hours`. */
export function refineHours(hours: HourlyPoint[], { minutes }: NextHour): HourlyPoint[] {
  const unknownIndex = minutes.findIndex((minute) => !isKnown(minute));
  const knownMinutes = unknownIndex < 0 ? minutes : minutes.slice(0, unknownIndex);
  const lastMinute = knownMinutes.at(-1);
  if (!lastMinute) return hours;
  const periods = findWetPeriods(minutes);

  const minuteRows = knownMinutes.flatMap((minute, index): HourlyPoint[] => {
    const hour = hours.find((candidate) => isCurrentHour(candidate, Date.parse(minute.time)));
    if (!hour) return [];
    const row = { ...hour, time: roundToFiveMinutes(minute.time), precipMm: minute.rateMmPerHour };
    if (!isWet(minute) || !periods.some(({ start, end }) => index >= start && index < end)) {
      return [{ ...row, precipType: 'none', precipProbPct: 0, weatherCode: OVERCAST_CODE }];
    }
    const precipType = minute.precipType === 'mixed' ? 'mixed' : resolveType(minute, hour.tempC);
    return [{ ...row, precipType }];
  });

  const endTime = roundToFiveMinutes(lastMinute.time);
  const laterRows = hours
    .filter(({ time }) => Date.parse(time) + HOUR_MS > Date.parse(endTime))
    .map((hour) => (isCurrentHour(hour, Date.parse(endTime)) ? { ...hour, time: endTime } : hour));
  return [...minuteRows, ...laterRows];
}
