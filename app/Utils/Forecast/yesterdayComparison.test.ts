import { HOUR_MS } from '@Constants/durations';
import { buildForecast } from '@Dev/testing/forecastFixtures';

import { describeChangeSinceYesterday } from './yesterdayComparison';

it.each([
  [25.5, 'F', '6° warmer than yesterday'],
  [32, 'C', '3° colder than yesterday'],
  [29.4, 'C', 'Same as yesterday'],
  [null, 'C', null],
])('compares 29 °C with %s °C in °%s', (yesterdayTempC, temp, expectedText) => {
  const forecast = buildForecast({ current: { ...buildForecast().current, yesterdayTempC } });

  expect(describeChangeSinceYesterday(forecast, Date.now(), { temp })).toBe(expectedText);
});

it('omits the comparison for an old estimate', () => {
  expect(
    describeChangeSinceYesterday(buildForecast(), Date.now() + 2 * HOUR_MS, { temp: 'C' }),
  ).toBeNull();
});
