import { computeTileZoom, listTileUrls } from './mapTiles';

describe('listTileUrls', () => {
  it.each([
    [{ west: -97.8, south: 30.2, east: -97.7, north: 30.3 }, ['7/29/52']],
    [{ west: -96, south: 38, east: -94, north: 40 }, ['7/29/48', '7/29/49', '7/30/48', '7/30/49']],
    [{ west: 179, south: 89, east: 181, north: 90 }, ['7/127/0', '7/0/0']],
    [{ west: -181, south: 89, east: -179, north: 90 }, ['7/127/0', '7/0/0']],
  ])('maps %j to %j', (bounds, expected) => {
    expect(listTileUrls('{z}/{x}/{y}', { bounds, zoom: 7 })).toEqual(expected);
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
