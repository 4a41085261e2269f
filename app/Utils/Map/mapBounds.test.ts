import { formatBbox, getPolygonBounds } from './mapBounds';

describe('formatBbox', () => {
  it.each([
    [[-95.6, 38.2, -93.5, 39.9], '-96,38,-93,40'],
    [[170.5, 50, 190.5, 55], '170,50,-169,55'],
    [[-185.5, 50, -170, 55], '174,50,-170,55'],
    [[170, 50, 180, 55], '170,50,180,55'],
    [[-300, -95, 100, 95], '-180,-90,180,90'],
    [[-0.5, -0.5, -0.2, -0.2], '-1,-1,0,0'],
  ])('rounds %j outward to %s', ([west, south, east, north], expected) => {
    expect(formatBbox({ west, south, east, north })).toBe(expected);
  });
});

describe('getPolygonBounds', () => {
  it('keeps parts on both sides of the antimeridian together', () => {
    const parts = [[[[178, 51]]], [[[-177, 53]]]];

    expect(getPolygonBounds(parts)).toEqual({ west: 178, south: 51, east: 183, north: 53 });
  });
});
