import { buildMetar, buildWind, VFR_CONDITIONS } from '@Dev/testing/aviationFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { buildMarkerState } from './markerState';

const LIMITS = { day: { crosswind: 12 }, night: { ceiling: 5000 } };

function buildStation(overrides) {
  const metar = buildMetar({ ...VFR_CONDITIONS, wind: buildWind(270, 12) });
  const station = {
    icao: 'KMCI',
    lat: 39.3,
    lon: -94.73,
    weatherCodes: [],
    overlappedStations: [],
  };
  return { ...metar, ...station, ...overrides };
}

it.each([
  [undefined, 'a wind within the crosswind limit on any runway', {}],
  ['unchecked', 'a gust above the crosswind limit', { wind: buildWind(270, 12, 20) }],
  ['hazard', 'a variable wind above the crosswind limit', { wind: buildWind(null, 13) }],
  [
    'hazard',
    'a thunderstorm at an overlapped station',
    { overlappedStations: [buildStation({ weatherCodes: ['TSRA'] })] },
  ],
])('returns the caution kind %s for %s', (expectedKind, _, overrides) => {
  expect(buildMarkerState(buildStation(overrides), LIMITS, TEST_TIME).cautionKind).toBe(
    expectedKind,
  );
});

it('includes an unchecked limit in the label', () => {
  const station = buildStation({ wind: buildWind(270, 18) });

  expect(buildMarkerState(station, LIMITS, TEST_TIME).label).toBe(
    'KMCI, VFR, wind 270° 18 kt, Not checked against your crosswind limit',
  );
});

it('includes the hazard of an overlapped station in the label', () => {
  const station = buildStation({ overlappedStations: [buildStation({ weatherCodes: ['VCTS'] })] });

  expect(buildMarkerState(station, LIMITS, TEST_TIME).label).toMatch(
    /and 1 more station, Thunderstorms$/,
  );
});

it('marks the unknown ceiling of a station that is MVFR by visibility', () => {
  const station = buildStation({ category: 'MVFR', isCeilingKnown: false });

  const state = buildMarkerState(station, { day: { ceiling: 1500 }, night: {} }, TEST_TIME);

  expect(state.cautionKind).toBe('unchecked');
});

it('applies the night limits after dusk to a report from before it', () => {
  const station = buildStation({ ceilingFt: 4000, observedAt: '2027-05-15T01:20:00Z' });

  const state = buildMarkerState(station, LIMITS, Date.parse('2027-05-15T02:20:00Z'));

  expect(state.label).toMatch(/Beyond your ceiling limit$/);
});
