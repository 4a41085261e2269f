import { buildHour } from '@Dev/testing/forecastFixtures';

import { summarizeHours } from './forecastSummary';

const DRY = {};
const RAIN = { precipType: 'rain' };
const MISSING = { precipType: null };
const LIKELY = { precipProbPct: 70 };

it.each([
  ['Dry for the next 3 hours', [DRY, DRY, DRY]],
  ['Rain from 3\u00a0PM, dry by 5\u00a0PM', [DRY, RAIN, RAIN, DRY]],
  ['Rain from 3\u00a0PM, dry by 6\u00a0PM', [DRY, RAIN, DRY, RAIN, DRY]],
  ['Snow now, dry by 3\u00a0PM', [{ precipType: 'snow' }, DRY]],
  ['Rain now, more possible later', [RAIN, DRY, LIKELY]],
  ['Rain for the next 2 hours', [RAIN, RAIN]],
  ['Rain from 3\u00a0PM', [DRY, RAIN, MISSING]],
  ['Storms from 3\u00a0PM', [DRY, { weatherCode: 95 }]],
  ['Rain from 3\u00a0PM, storms from 4\u00a0PM', [DRY, RAIN, { weatherCode: 95 }]],
  ['Rain now, freezing rain from 3\u00a0PM', [RAIN, { precipType: 'freezing' }]],
  ['Snow now, rain from 3\u00a0PM', [{ precipType: 'snow' }, RAIN]],
  ['Precipitation from 3\u00a0PM', [DRY, { precipType: 'future_value' }]],
  ['70% chance of precipitation around 3\u00a0PM', [DRY, LIKELY, DRY]],
  ['Precipitation forecast incomplete', [DRY, MISSING]],
  ['Precipitation forecast incomplete', []],
])('summarizes hours from 2 PM as "%s"', (expectedText, overrides) => {
  const hours = overrides.map((override, index) => buildHour(14 + index, override));

  expect(summarizeHours(hours, { timeZone: 'America/Chicago', hourCycle: 'h12' })).toBe(
    expectedText,
  );
});
