import { buildHour } from '@Dev/testing/forecastFixtures';
import { buildPeriod, fillHours, FROST, RAIN } from '@Dev/testing/periodFixtures';

import { listHazards } from './hazards';

describe('listHazards', () => {
  const listSentences = (period) => listHazards(period).map(({ sentence }) => sentence);

  it.each([
    ['Thunderstorms from 16:00.', { 16: { ...RAIN, weatherCode: 95 } }],
    ['Thunderstorms until 02:00.', fillHours(0, 2, { ...RAIN, weatherCode: 95 })],
    ['Thunderstorms from 00:00.', { 0: { ...RAIN, weatherCode: 95 }, 1: { weatherCode: null } }],
    ['Freezing rain may ice roads from 06:00.', { 6: { precipType: 'freezing', ...FROST } }],
    ['Wet surfaces may ice over by 19:00.', { 14: RAIN, 19: FROST }],
    ['About 2.0 in of snow.', fillHours(3, 5, { precipType: 'snow', snowfallCm: 2.54 })],
    ['At least 1.0 in of snow.', { 3: { snowfallCm: 2.54 }, 4: { snowfallCm: null } }],
    ['Gusts up to 40 mph around 15:00.', { 14: { gustKt: 30 }, 15: { gustKt: 35 } }],
    ['Feels as hot as 104° around 15:00.', { 15: { tempC: 34, feelsLikeC: 40 } }],
    ['Wind chill down to 14° around 07:00.', { 7: { tempC: -3, feelsLikeC: -10 } }],
    ['Feels as cold as 5° around 07:00.', { 7: { tempC: -15 } }],
  ])('returns "%s"', (expectedSentence, hours) => {
    expect(listSentences(buildPeriod(hours))).toEqual([expectedSentence]);
  });

  it.each([
    ['frost before rain', { 5: FROST, 14: RAIN }],
    ['frost long after rain', { 1: RAIN, 23: FROST }],
    ['a missing temperature after rain', { 14: RAIN, 19: { tempC: null, feelsLikeC: null } }],
  ])('lists nothing for %s', (_, hours) => {
    expect(listSentences(buildPeriod(hours))).toEqual([]);
  });

  it('warns of morning ice after rain on the previous day', () => {
    const period = buildPeriod({ 15: RAIN, ...fillHours(20, 33, FROST) }, { dayIndex: 1 });

    expect(listSentences(period)).toEqual(['Earlier rain may leave ice until at least 09:00.']);
  });

  it('counts rain that fell before the first hourly row', () => {
    const period = buildPeriod({ 6: FROST }, { yesterdayLastRainTime: buildHour(-3).time });

    expect(listSentences(period)).toEqual(['Wet surfaces may ice over by 06:00.']);
  });
});
