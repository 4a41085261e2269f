import { buildForecast, buildHour } from '@Dev/testing/forecastFixtures';

import { summarizeDay } from './daySummary';
import { listHazards } from './hazards';

const RAIN = { precipType: 'rain', precipMm: 1, precipProbPct: 90, weatherCode: 61 };
const FROST = { tempC: -1 };

const fillHours = (startIndex, endIndex, values) =>
  Object.fromEntries(
    Array.from({ length: endIndex - startIndex }, (_, offset) => [startIndex + offset, values]),
  );

function buildPeriod(valuesByHourIndex, { dayIndex = 0, ...forecastOverrides } = {}) {
  const hourly = Array.from({ length: 48 }, (_, index) =>
    buildHour(index, valuesByHourIndex[index]),
  );
  return {
    hours: hourly.slice(24 * dayIndex, 24 * (dayIndex + 1)),
    forecast: buildForecast({ hourly, ...forecastOverrides }),
    units: { temp: 'F', wind: 'mph', precipitation: 'in' },
    timeFormat: { timeZone: 'America/Chicago', hourCycle: 'h24' },
  };
}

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
  ])('says "%s"', (expectedSentence, hours) => {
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
  ])('says "%s"', (expectedSentence, hours) => {
    expect(summarizeDay(buildPeriod(hours))).toBe(expectedSentence);
  });
});
