import { buildAlert } from '@Dev/testing/alertFixtures';
import { buildDay, buildForecast, buildHour } from '@Dev/testing/forecastFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';
import { isStormy } from '@Utils/Forecast/forecastSummary';
import { formatCondition } from '@Utils/Forecast/weatherConditions';

import { findStormWarningEndMs, markStormPeriod, markStormRows } from './stormWarning';

const WARNING_END_MS = Date.parse(buildHour(15).time);

it.each([
  ['Severe Thunderstorm Warning', 'includes', true],
  ['Tornado Warning', 'includes', true],
  ['Tornado Warning', 'nearby', false],
  ['Tornado Watch', 'includes', false],
  ['Flash Flood Warning', 'includes', false],
] as const)('finds a storm warning in a %s with relation %s: %p', (event, relation, isExpected) => {
  const endMs = findStormWarningEndMs([{ ...buildAlert({ event }), relation }]);

  expect(endMs !== null).toBe(isExpected);
});

it.each([
  [2, 'Storms nearby'],
  [null, 'Storms nearby'],
  [65, 'Thunderstorm'],
  [66, 'Freezing rain'],
])('converts the current code %p to %s', (weatherCode, expectedCondition) => {
  const forecast = buildForecast({ current: { ...buildForecast().current, weatherCode } });

  const { current } = markStormPeriod(forecast, TEST_TIME, WARNING_END_MS);

  expect(formatCondition(current.weatherCode)).toBe(expectedCondition);
});

it('marks the hours that overlap the warning', () => {
  const { hourly } = markStormPeriod(buildForecast(), TEST_TIME, WARNING_END_MS);

  expect(hourly.slice(12, 16).map(isStormy)).toEqual([false, true, true, false]);
});

it('marks today but not tomorrow', () => {
  const { daily } = markStormPeriod(buildForecast(), TEST_TIME, WARNING_END_MS);

  expect(daily.slice(0, 2).map(isStormy)).toEqual([true, false]);
});

it.each([
  [20, null],
  [80, 80],
])("converts today's chance of %d to %p", (precipProbPct, expectedPct) => {
  const forecast = buildForecast({ daily: [buildDay(0, { precipProbPct })] });

  const { daily } = markStormPeriod(forecast, TEST_TIME, WARNING_END_MS);

  expect(daily[0].precipProbPct).toBe(expectedPct);
});

it.each([
  [
    ['none', 'rain', 'rain'],
    [false, true, false],
  ],
  [
    ['none', 'none', 'rain'],
    [true, true, false],
  ],
] as const)('marks %j as %j for a warning that ends at the third row', (types, expectedFlags) => {
  const rows = types.map((precipType, index) => buildHour(13 + index, { precipType }));

  const markedRows = markStormRows(rows, Date.parse(rows[2].time), true);

  expect(markedRows.map(isStormy)).toEqual(expectedFlags);
});

it("marks a dry row that precedes the model's rain when hasRadarOnset is false", () => {
  const rows = [buildHour(13), buildHour(14, { precipType: 'rain' })];

  const markedRows = markStormRows(rows, WARNING_END_MS, false);

  expect(markedRows.map(isStormy)).toEqual([true, true]);
});
