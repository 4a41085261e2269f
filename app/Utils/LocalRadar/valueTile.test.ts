import { buildValueTile } from '@Dev/testing/localRadarFixtures';

import { computeBeamHeightM, findValueTileIndex, sampleValueTile } from './valueTile';

// In the northeastern quarter of the tile whose northwestern corner is 0°, 0°.
const POINT = { lat: -0.1, lon: 0.3 };

it('finds the tile at zoom 10', () => {
  expect(findValueTileIndex(POINT)).toEqual({ z: 10, x: 512, y: 512 });
});

it.each([
  [0, { kind: 'noEcho' }],
  [1, { kind: 'rangeFolded' }],
  [2, { kind: 'value', value: -44, isLowerBound: false }],
  [3, { kind: 'value', value: 30, isLowerBound: true }],
  [256, { kind: 'noData' }],
])('reads level %i as %j', (level, expectedReading) => {
  expect(sampleValueTile(buildValueTile([9, level, 9, 9]), POINT)).toEqual(expectedReading);
});

it('adds the curvature of the Earth to the beam height', () => {
  expect(computeBeamHeightM(100_000, 0.5)).toBeCloseTo(1461, -1);
});
