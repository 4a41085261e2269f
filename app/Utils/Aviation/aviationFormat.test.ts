import { buildMetar } from '@Dev/testing/aviationFixtures';

import {
  formatCeiling,
  formatReportWind,
  formatVisibility,
  preventUnitWrap,
} from './aviationFormat';

const { visibility, wind } = buildMetar();

it.each([
  [{ ceilingFt: 0 }, '0 ft'],
  [{ ceilingFt: 12000 }, '12,000 ft'],
  [{ ceilingFt: null, isCeilingKnown: true }, 'None'],
  [{ ceilingFt: null, cloudLayers: [{ cover: 'NSC' }] }, '5,000+ ft'],
  [{ ceilingFt: null, cloudLayers: [{ cover: 'CLR' }] }, '12,000+ ft'],
  [{ ceilingFt: null, isCeilingKnown: false }, 'Unknown'],
  [{ ceilingFt: 5000, isCeilingKnown: false }, '5,000 ft or lower'],
])('formats the ceiling %j as %s', (overrides, expectedText) => {
  expect(formatCeiling(buildMetar(overrides))).toBe(expectedText);
});

it.each([
  [{ distanceSm: 0 }, '0 sm'],
  [{ distanceSm: 2.75 }, '2 3/4 sm'],
  [{ distanceSm: 0.25, bound: 'below' }, '<1/4 sm'],
  [{ distanceSm: 6, bound: 'above' }, '>6 sm'],
  [{ unit: 'm', distanceM: 4800 }, '4,800 m'],
  [{ unit: 'm', distanceM: 10000, bound: 'above' }, '10+ km'],
])('formats the visibility %j as %s', (overrides, expectedText) => {
  expect(formatVisibility({ ...visibility, ...overrides })).toBe(expectedText);
});

it.each([
  [{ directionDeg: 40 }, '040° 14G24 kt'],
  [{ directionDeg: 0, speedKt: 0, gustKt: null }, 'Calm'],
  [{ directionDeg: null, isVariable: true, speedKt: 3.9, gustKt: null }, 'VRB 4 kt'],
  [{ speedKt: null }, 'Unknown'],
])('formats the wind %j as %s', (overrides, expectedText) => {
  expect(formatReportWind({ ...wind, ...overrides })).toBe(expectedText);
});

it('joins a number to a unit symbol, and not to a word', () => {
  expect(preventUnitWrap('31 kt at 18 min past')).toBe('31\u00a0kt at 18 min past');
});
