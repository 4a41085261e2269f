import { DAY_MS } from '@Constants/durations';
import { buildRectangle } from '@Dev/testing/alertFixtures';
import { buildArea, buildDay, buildOutlook } from '@Dev/testing/outlookFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { findPeakRisk, listPlaceRisks } from './placeRisk';
import { formatMainThreat, formatRiskDay } from './riskFormat';

const POSITION = { lat: 39.1, lon: -94.58, accuracyM: 0 };

function computeRisk(overrides, position = POSITION) {
  return listPlaceRisks(buildOutlook([buildDay(overrides)]), position, TEST_TIME)[0];
}

const withCategories = (...areas) => ({ layers: [{ kind: 'category', areas }] });

it.each([
  [-94.64, 3],
  [-94.61, 3],
  [-94.56, 2],
])('selects the highest area at or within 2 km of longitude %d', (lon, expectedLevel) => {
  const polygon = buildRectangle({ west: -96, south: 38, east: -94.62, north: 40 });
  const day = withCategories({ ...buildArea('level', 3), polygon }, buildArea('level', 2));

  expect(computeRisk(day, { ...POSITION, lon }).level).toBe(expectedLevel);
});

it.each([
  ['unavailable', { layers: [] }],
  ['unavailable', withCategories(buildArea('unknownMeasure', 3))],
  ['emptyFile', { ...withCategories(), issuedAt: null }],
  ['outsideAreas', withCategories()],
  ['thunderstorms', withCategories(buildArea('level', 0))],
])('returns the status %s', (expected, day) => {
  expect(computeRisk(day).status).toBe(expected);
});

it('distinguishes an unavailable probability from a low one', () => {
  const layers = [buildDay().layers[0], { kind: 'wind', areas: [] }];

  const { chances } = computeRisk({ layers });

  expect(chances.map(({ probabilityPct }) => probabilityPct)).toEqual([0, null, null]);
});

it('omits a day that has ended', () => {
  expect(listPlaceRisks(buildOutlook(), POSITION, TEST_TIME + DAY_MS)).toEqual([]);
});

it('finds the earliest of the highest risks', () => {
  const risks = [1, 3, 3].map((level) => ({ level }));

  expect(findPeakRisk(risks)).toBe(risks[1]);
});

it.each([
  [[30, 15, 5], 'mainly damaging wind'],
  [[15, 15, 0], 'mainly damaging wind and large hail'],
  [[45, 15, 10], 'mainly damaging wind and tornadoes'],
  [[0, 0, 2], 'mainly tornadoes'],
  [[30, 15, null], undefined],
])('returns the main threat of the probabilities %j', (probabilities, expected) => {
  const chances = ['wind', 'hail', 'tornado'].map((kind, index) => ({
    kind,
    probabilityPct: probabilities[index],
  }));

  expect(formatMainThreat(chances)).toBe(expected);
});

it.each([
  ['2027-05-14T18:00:00Z', 'today'],
  ['2027-05-15T07:00:00Z', 'tonight'],
  ['2027-05-14T03:00:00Z', 'tomorrow'],
  ['2027-05-12T18:00:00Z', 'Friday'],
])('returns the period that starts on Friday at %s', (now, expected) => {
  expect(formatRiskDay('2027-05-14', Date.parse(now), 'America/Chicago').long).toBe(expected);
});
