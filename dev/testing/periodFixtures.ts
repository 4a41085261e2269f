import type { Forecast, HourlyPoint } from '@Types/forecast';
import type { Period } from '@Utils/Forecast/hazards';

import { buildForecast, buildHour } from './forecastFixtures';

type HourValues = Partial<HourlyPoint>;

export const RAIN: HourValues = {
  precipType: 'rain',
  precipMm: 1,
  precipProbPct: 90,
  weatherCode: 61,
};
export const FROST: HourValues = { tempC: -1 };

export function fillHours(
  startIndex: number,
  endIndex: number,
  values: HourValues,
): Record<number, HourValues> {
  return Object.fromEntries(
    Array.from({ length: endIndex - startIndex }, (_, offset) => [startIndex + offset, values]),
  );
}

/** The day `dayIndex` of a two-day forecast. */
export function buildPeriod(
  valuesByHourIndex: Record<number, HourValues>,
  { dayIndex = 0, ...forecastOverrides }: Partial<Forecast> & { dayIndex?: number } = {},
): Period {
  const hourly = Array.from({ length: 48 }, (_, index) =>
    buildHour(index, valuesByHourIndex[index]),
  );
  return {
    hours: hourly.slice(24 * dayIndex, 24 * (dayIndex + 1)),
    forecast: buildForecast({ hourly, ...forecastOverrides }),
    units: {
      temp: 'F',
      wind: 'mph',
      precipitation: 'in',
      distance: 'mi',
      pressure: 'inHg',
      time: 'h24',
    },
    timeFormat: { timeZone: 'America/Chicago', hourCycle: 'h24' },
  };
}
