import { formatTestTime } from '@Dev/testing/alertFixtures';
import { buildCell } from '@Dev/testing/localRadarFixtures';

import { estimateCellArrival, listTrackPoints, selectFeaturedCell } from './stormCells';

const PLACE = { lat: 39.1, lon: -94.58 };
const NOW = Date.parse(formatTestTime(0));

describe('estimateCellArrival', () => {
  it('counts from the volume time', () => {
    expect(estimateCellArrival(buildCell(), PLACE, NOW)).toBe(Date.parse(formatTestTime(24)));
  });

  it('follows a rotation that is far from the center of its cell', () => {
    const cell = buildCell({ lat: 39.25, rotation: { position: { lat: 39.12, lon: -94.926 } } });

    expect(estimateCellArrival(cell, PLACE, NOW)).toBe(Date.parse(formatTestTime(24)));
  });

  it('returns now for a cell without motion above the place', () => {
    expect(estimateCellArrival(buildCell({ ...PLACE, motion: null }), PLACE, NOW)).toBe(NOW);
  });

  it.each([
    ['moves away', { motion: { towardDeg: 270, speedKt: 32 } }],
    ['needs more than an hour', { motion: { towardDeg: 90, speedKt: 10 } }],
    ['is outdated', { ...PLACE, volumeTime: formatTestTime(-31) }],
  ])('has no estimate for a cell that %s', (_, overrides) => {
    expect(estimateCellArrival(buildCell(overrides), PLACE, NOW)).toBeUndefined();
  });
});

it('extends a short forecast to one hour', () => {
  const points = listTrackPoints(buildCell({ track: [{ lat: 39.1, lon: -94.75 }] }));

  expect(points.map(({ lon }) => lon.toFixed(2))).toEqual(['-94.75', '-94.58', '-94.41', '-94.24']);
});

describe('selectFeaturedCell', () => {
  it('prefers an arriving cell to a stronger distant one', () => {
    const cells = [buildCell({ id: 'A1', lat: 41 }), buildCell({ id: 'B2' })];

    expect(selectFeaturedCell(cells, PLACE, NOW).id).toBe('B2');
  });

  it('prefers a nearby tornado signature to an arriving cell without one', () => {
    const cells = [
      buildCell({ id: 'A1', lat: 39.25, lon: -94.7, hasTornadoSignature: true }),
      buildCell({ id: 'B2' }),
    ];

    expect(selectFeaturedCell(cells, PLACE, NOW).id).toBe('A1');
  });

  it('prefers a significant local cell to a weak arriving one', () => {
    const cells = [buildCell({ id: 'A1', lat: 39.4 }), buildCell({ isSignificant: false })];

    expect(selectFeaturedCell(cells, PLACE, NOW).id).toBe('A1');
  });
});
