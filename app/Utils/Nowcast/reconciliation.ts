/** Adjusts the model's forecast, so that nothing beside the Next hour card contradicts it. */

import { HOUR_MS, MINUTES_PER_HOUR, QUARTER_HOUR_MS } from '@Constants/durations';
import type { Forecast, HourlyPoint } from '@Types/forecast';
import type { MinutePoint, NextHour } from '@Types/nowcast';
import { isCurrentHour } from '@Utils/Forecast/forecastSelection';
import { discardLowChance, isStormy, isWet as isWetHour } from '@Utils/Forecast/forecastSummary';
import { getCondition, STORMS_NEARBY_CODE } from '@Utils/Forecast/weatherConditions';
import { sumNumbers } from '@Utils/numbers';
import { getLocalDate } from '@Utils/timeZones';

import { roundToFiveMinutes } from './minuteSeries';
import { getIntensity, isKnown, isWet, listWetMinutes } from './wetPeriods';

const OVERCAST_CODE = 3;
const MIN_PRECIPITATION_CODE = 50;
const WEATHER_CODES = {
  rain: { light: 61, moderate: 63, heavy: 65 },
  freezing: { light: 66, moderate: 66, heavy: 67 },
  snow: { light: 71, moderate: 73, heavy: 75 },
};
const DRY_VALUES = { precipType: 'none', precipMm: 0, snowfallCm: 0, precipProbPct: 0 } as const;

type ModelWeather = Pick<HourlyPoint, 'weatherCode' | 'tempC'>;

const isPrecipitationCode = (weatherCode: number | null): boolean =>
  weatherCode !== null && weatherCode >= MIN_PRECIPITATION_CODE;

function resolveType(
  { precipType }: MinutePoint,
  tempC: number | null,
): keyof typeof WEATHER_CODES {
  if (precipType !== 'unknown' && precipType !== 'mixed') return precipType;
  return tempC !== null && tempC <= 0 ? 'snow' : 'rain';
}

function resolveHourlyType(minute: MinutePoint, hour: HourlyPoint): HourlyPoint['precipType'] {
  return minute.precipType === 'mixed' ? 'mixed' : resolveType(minute, hour.tempC);
}

function reconcileCode({ weatherCode, tempC }: ModelWeather, minute: MinutePoint): number | null {
  const { icon } = getCondition(weatherCode);
  if (!isKnown(minute) || icon === 'sleet') return weatherCode;
  if (icon === 'thunderstorm') return isWet(minute) ? weatherCode : STORMS_NEARBY_CODE;
  if (isWet(minute)) return WEATHER_CODES[resolveType(minute, tempC)][getIntensity(minute)];
  const isDrizzlePossible = icon === 'drizzle' && minute.rateMmPerHour !== 0;
  return isPrecipitationCode(weatherCode) && !isDrizzlePossible ? OVERCAST_CODE : weatherCode;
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

const getRate = ({ rateMmPerHour }: MinutePoint): number => rateMmPerHour ?? 0;

function findPeakMinute(minutes: MinutePoint[]): MinutePoint | undefined {
  const peakRate = Math.max(...minutes.map(getRate));
  return minutes.find((minute) => getRate(minute) === peakRate);
}

/** Returns the chance of the row that contains `wetMinutes`. It is 100 if they include the present. */
function reconcileChance(
  chancePct: number | null,
  wetMinutes: MinutePoint[],
  { source, minutes }: NextHour,
): number | null {
  if (source === 'model') return chancePct;
  return wetMinutes[0] === minutes[0] ? 100 : discardLowChance(chancePct);
}

function addPrecipitation(hour: HourlyPoint, nextHour: NextHour): HourlyPoint {
  const hourMinutes = listWetMinutes(nextHour.minutes).filter(({ time }) =>
    isCurrentHour(hour, Date.parse(time)),
  );
  const peakMinute = findPeakMinute(hourMinutes);
  if (!peakMinute) return hour;
  return {
    ...hour,
    weatherCode: reconcileCode(hour, peakMinute),
    precipType: resolveHourlyType(peakMinute, hour),
    precipMm: Math.max(hour.precipMm ?? 0, sumNumbers(hourMinutes.map(getRate)) / MINUTES_PER_HOUR),
    precipProbPct: reconcileChance(hour.precipProbPct, hourMinutes, nextHour),
  };
}

/** Clears the precipitation of the current hour if all its remaining minutes are dry. */
function reconcileCurrentHour(hour: HourlyPoint, minutes: MinutePoint[]): HourlyPoint {
  const hourMinutes = minutes.filter(({ time }) => isCurrentHour(hour, Date.parse(time)));
  const [minute] = hourMinutes;
  if (!minute) return hour;
  const weatherCode = reconcileCode(hour, minute);
  // Radar can miss freezing drizzle and a storm that has yet to form.
  const isHazardous = hour.precipType === 'freezing' || isStormy(hour);
  const isDry = !isHazardous && hourMinutes.every(({ rateMmPerHour }) => rateMmPerHour === 0);
  return { ...hour, ...(isDry && DRY_VALUES), weatherCode };
}

/** A day takes the code of its heaviest minute, unless its own code already has precipitation. */
function reconcileDays(forecast: Forecast, nextHour: NextHour): Forecast['daily'] {
  const wetMinutes = listWetMinutes(nextHour.minutes);
  const wetDates = wetMinutes.map(({ time }) => getLocalDate(time, forecast.timeZone));
  return forecast.daily.map((day) => {
    const dayMinutes = wetMinutes.filter((_, index) => wetDates[index] === day.date);
    const peakMinute = findPeakMinute(dayMinutes);
    if (!peakMinute) return day;
    return {
      ...day,
      weatherCode: isPrecipitationCode(day.weatherCode)
        ? day.weatherCode
        : reconcileCode(forecast.current, peakMinute),
      precipProbPct: reconcileChance(day.precipProbPct, dayMinutes, nextHour),
    };
  });
}

/** A model that misses precipitation cannot give its end, so the next hour becomes unknown. */
function markUnknownEnd(hours: HourlyPoint[], minutes: MinutePoint[]): HourlyPoint[] {
  const lastMinute = minutes.findLast(isKnown);
  if (!lastMinute || !isWet(lastMinute)) return hours;
  const index = hours.findIndex((hour) => isCurrentHour(hour, Date.parse(lastMinute.time)));
  if (index < 0 || hours.slice(index, index + 2).some(isWetHour)) return hours;
  return hours.map((hour, hourIndex) =>
    hourIndex === index + 1 ? { ...hour, precipType: null, precipMm: null } : hour,
  );
}

/** Applies `nextHour` to `current` and to the 15-minute, hourly and daily rows that they overlap. */
export function reconcileForecast(forecast: Forecast, nextHour: NextHour): Forecast {
  const { minutes } = nextHour;
  const [minute] = minutes;
  if (!minute || !isKnown(minute)) return forecast;
  const now = Date.parse(minute.time);
  return {
    ...forecast,
    current: { ...forecast.current, weatherCode: reconcileCode(forecast.current, minute) },
    quarterHourly: reconcileQuarters(forecast, minutes),
    hourly: markUnknownEnd(forecast.hourly, minutes).map((hour) => {
      if (isCurrentHour(hour, now)) {
        return addPrecipitation(reconcileCurrentHour(hour, minutes), nextHour);
      }
      return isCurrentHour(hour, now + HOUR_MS) ? addPrecipitation(hour, nextHour) : hour;
    }),
    daily: reconcileDays(forecast, nextHour),
  };
}

/** Returns rows for `summarizeHours`: one per known minute, then the remainder of `hours`. */
export function refineHours(hours: HourlyPoint[], { minutes }: NextHour): HourlyPoint[] {
  const unknownIndex = minutes.findIndex((minute) => !isKnown(minute));
  const knownMinutes = unknownIndex < 0 ? minutes : minutes.slice(0, unknownIndex);
  const lastMinute = knownMinutes.at(-1);
  if (!lastMinute) return hours;
  const wetMinutes = listWetMinutes(minutes);

  const minuteRows = knownMinutes.flatMap((minute): HourlyPoint[] => {
    const hour = hours.find((candidate) => isCurrentHour(candidate, Date.parse(minute.time)));
    if (!hour) return [];
    const row = { ...hour, time: roundToFiveMinutes(minute.time), precipMm: minute.rateMmPerHour };
    if (!wetMinutes.includes(minute)) {
      return [{ ...row, precipType: 'none', precipProbPct: 0, weatherCode: OVERCAST_CODE }];
    }
    return [{ ...row, precipType: resolveHourlyType(minute, hour) }];
  });

  const endTime = roundToFiveMinutes(lastMinute.time);
  const laterRows = markUnknownEnd(hours, minutes)
    .filter(({ time }) => Date.parse(time) + HOUR_MS > Date.parse(endTime))
    .map((hour) => (isCurrentHour(hour, Date.parse(endTime)) ? { ...hour, time: endTime } : hour));
  return [...minuteRows, ...laterRows];
}
