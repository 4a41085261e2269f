import { DAY_MS, HOUR_MS } from '@Constants/durations';
import { buildForecast, buildHour } from '@Dev/testing/forecastFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { advanceCurrentConditions, isCurrentFromHourly } from './currentConditions';

const advanceBy = (elapsedMs, overrides = {}) =>
  advanceCurrentConditions(buildForecast(overrides), TEST_TIME + elapsedMs);

it.each([
  [HOUR_MS, { tempC: 29, weatherCode: 2 }],
  [2 * DAY_MS, { tempC: 20, weatherCode: 0 }],
  [11 * DAY_MS, { tempC: null, weatherCode: null }],
])('after %d ms, `current` has %j', (elapsedMs, expectedValues) => {
  expect(advanceBy(elapsedMs).current).toMatchObject(expectedValues);
});

it.each([
  [HOUR_MS, false],
  [2 * HOUR_MS, true],
])('after %d ms, `isCurrentFromHourly` returns %p', (elapsedMs, expectedResult) => {
  expect(isCurrentFromHourly(advanceBy(elapsedMs))).toBe(expectedResult);
});

it('clears the values that an hourly row lacks', () => {
  expect(advanceBy(2 * HOUR_MS).current).toMatchObject({ visibilityM: null, yesterdayTempC: null });
});

it('derives a dew point of 9.3 °C from 20 °C and 50% humidity', () => {
  expect(advanceBy(2 * HOUR_MS).current.dewPointC).toBeCloseTo(9.3, 1);
});

it('derives the pressure and its 3-hour change from `pressureSeries`', () => {
  const pressureSeries = [
    { time: buildHour(12).time, pressureHpa: 1010 },
    { time: buildHour(15).time, pressureHpa: 1006 },
  ];

  expect(advanceBy(2 * HOUR_MS, { pressureSeries }).current).toMatchObject({
    pressureHpa: 1006,
    pressureChangeHpa: -4,
  });
});
