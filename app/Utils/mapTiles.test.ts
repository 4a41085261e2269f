import { computeTileZoom, formatTileUrl } from './mapTiles';

describe('formatTileUrl', () => {
  it.each([
    [{ lat: 30.27, lon: -97.74 }, '7/29/52'],
    [{ lat: 90, lon: 180 }, '7/127/0'],
  ])('maps %j to %s', (point, expected) => {
    expect(formatTileUrl('{z}/{x}/{y}', point, 7)).toBe(expected);
  });
});

describe('computeTileZoom', () => {
  it.each([
    [4.3, 7],
    [0.01, 10],
  ])('maps a width of %f° on a phone to level %i', (east, expected) => {
    expect(computeTileZoom({ west: 0, south: 0, east, north: 1 }, 390)).toBe(expected);
  });
});
