import { MINUTE_MS } from '@Constants/durations';
import { TEST_TIME } from '@Dev/testing/testTime';

import { findWorstCategory, isObservationStale } from './flightCategory';

it.each([
  [['VFR', 'IFR', 'MVFR'], 'IFR'],
  [['VFR', 'Unknown'], 'Unknown'],
  [['Unknown', 'MVFR'], 'MVFR'],
  [['VLIFR'], 'Unknown'],
  [['VLIFR', 'VFR'], 'Unknown'],
])('ranks %j as %s', (categories, expectedCategory) => {
  expect(findWorstCategory(categories)).toBe(expectedCategory);
});

it.each([
  [90, false],
  [91, true],
  [-5, false],
  [-600, true],
])('with an age of %d minutes, staleness is %s', (ageMinutes, expected) => {
  const observedAt = new Date(TEST_TIME - ageMinutes * MINUTE_MS).toISOString();

  expect(isObservationStale(observedAt, TEST_TIME)).toBe(expected);
});
