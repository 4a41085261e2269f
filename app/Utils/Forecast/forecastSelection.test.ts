import { HOUR_MS } from '@Constants/durations';
import { buildForecast, buildHour } from '@Dev/testing/forecastFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import {
  isDaytime,
  selectChartHours,
  selectHoursOfDate,
  selectUpcomingDays,
  selectUpcomingHours,
} from './forecastSelection';

function buildHoursFrom(startTime) {
  return Array.from({ length: 72 }, (_, index) =>
    buildHour(index, { time: new Date(Date.parse(startTime) + index * HOUR_MS).toISOString() }),
  );
}

it.each([
  ['2027-05-15T04:59:00Z', '2027-05-14'],
  ['2027-05-15T05:01:00Z', '2027-05-15'],
])('lists the local date at %s first', (now, expectedDate) => {
  expect(selectUpcomingDays(buildForecast(), Date.parse(now), 5)[0].date).toBe(expectedDate);
});

it('starts with the current hour in a half-hour zone', () => {
  const forecast = buildForecast({ hourly: buildHoursFrom('2027-05-13T18:30:00Z') });

  expect(selectUpcomingHours(forecast, TEST_TIME, 1)[0].time).toBe('2027-05-14T18:30:00.000Z');
});

it.each([
  ['2027-03-14', 23],
  ['2027-11-07', 25],
])('gives the DST change date %s %d hours', (date, expectedHourCount) => {
  const forecast = buildForecast({ hourly: buildHoursFrom(`${date}T00:00:00Z`) });

  expect(selectHoursOfDate(forecast, date)).toHaveLength(expectedHourCount);
});

it.each([
  [0, 29],
  [1, 20],
])('%d hours after the estimate, starts the chart at %d °C', (hourCount, expectedTempC) => {
  const hours = selectChartHours(buildForecast(), TEST_TIME + hourCount * HOUR_MS, 1);

  expect(hours.map((hour) => hour.tempC)).toEqual([expectedTempC, 20]);
});

it.each([
  [{ precipType: 'none', weatherCode: 0 }, 2],
  [{ precipType: 'rain', weatherCode: 63 }, 63],
])('with the current code 2, starts the chart on %j with code %d', (values, expectedCode) => {
  const forecast = buildForecast({ hourly: [buildHour(13, values)] });

  expect(selectChartHours(forecast, TEST_TIME, 1)[0].weatherCode).toBe(expectedCode);
});

it('is night after sunset although the forecast was fetched by day', () => {
  expect(isDaytime(buildForecast(), TEST_TIME + 9 * HOUR_MS)).toBe(false);
});
