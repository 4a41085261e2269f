import { buildPeriod, fillHours, FROST, RAIN } from '@Dev/testing/periodFixtures';

import { summarizeDay } from './daySummary';

describe('summarizeDay', () => {
  it.each([
    ['Mostly clear and dry, with light wind.', {}],
    ['Cloudy but dry, with a breeze.', fillHours(0, 24, { cloudPct: 90, gustKt: 20 })],
    ['Mostly clear and dry.', { 12: { gustKt: null } }],
    ['Precipitation forecast incomplete.', { 12: { precipType: null } }],
    ['40% chance of precipitation around 12:00.', { 12: { precipProbPct: 40 } }],
    ['Rain until 15:00, then freezing.', { ...fillHours(0, 15, RAIN), 19: FROST }],
    ['Rain from 09:00 to 12:00.', fillHours(9, 12, RAIN)],
    ['Rain from 09:00 to 13:00.', { ...fillHours(9, 12, RAIN), 12: { precipProbPct: 60 } }],
    ['Storms until 01:00.', { 0: { weatherCode: 17 } }],
    ['Rain at times from 09:00 to 18:00.', { 9: RAIN, 17: RAIN }],
    ['Rain from 09:00.', { 9: RAIN, 12: { precipType: null } }],
    ['Snow day and night.', fillHours(0, 24, { precipType: 'snow' })],
  ])('returns "%s"', (expectedSentence, hours) => {
    expect(summarizeDay(buildPeriod(hours))).toBe(expectedSentence);
  });
});
