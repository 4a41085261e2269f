import { buildForecast, buildHour } from '@Dev/testing/forecastFixtures';

import { describeSunProtection } from './uvIndex';

const FORMAT = { timeZone: 'America/Chicago', hourCycle: 'h24' };

it.each([
  ['Use sun protection until 16:00.', { 13: 6, 14: 5, 15: 2.5 }],
  ['Use sun protection from 15:00 to 16:00.', { 15: 3 }],
  ['Use sun protection tomorrow, 11:00 to 13:00.', { 11: 6, 35: 4, 36: 4 }],
  ['Stays low through tomorrow.', { 14: 2.4 }],
  ['No hourly UV forecast.', { 15: null }],
])('at 13:41, says "%s"', (expectedSentence, indexByHour) => {
  const hourly = Array.from({ length: 48 }, (_, hour) =>
    buildHour(hour, hour in indexByHour ? { uvIndex: indexByHour[hour] } : {}),
  );
  const current = { ...buildForecast().current, uvIndex: 0 };

  expect(describeSunProtection(buildForecast({ current, hourly }), Date.now(), FORMAT)).toBe(
    expectedSentence,
  );
});

it('counts a current index that exceeds that of its hour', () => {
  expect(describeSunProtection(buildForecast(), Date.now(), FORMAT)).toBe(
    'Use sun protection until 14:00.',
  );
});
