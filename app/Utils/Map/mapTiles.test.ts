import { computeTileRange } from './mapTiles';

const PHONE = { width: 390, height: 844 };
const CAMERA = { center: { lat: 39.1, lon: -94.6 }, zoom: 7 };

describe('computeTileRange', () => {
  it('covers a phone screen', () => {
    const expectedRange = { z: 7, x: 29, y: 47, columnCount: 3, rowCount: 4 };

    expect(computeTileRange(CAMERA, PHONE)).toEqual(expectedRange);
  });

  it('includes the rows beneath the bottom inset', () => {
    const range = computeTileRange(CAMERA, PHONE, { top: 0, bottom: 300 });

    expect(range).toMatchObject({ y: 47, rowCount: 5 });
  });

  it.each([
    [7.4, 7],
    [7.6, 8],
    [13, 10],
  ])('maps zoom %f to tile level %i', (zoom, expectedLevel) => {
    expect(computeTileRange({ ...CAMERA, zoom }, PHONE).z).toBe(expectedLevel);
  });

  it.each([179.9, -179.9])('starts at the last column at longitude %f', (lon) => {
    const range = computeTileRange({ center: { lat: 52, lon }, zoom: 7 }, PHONE);

    expect(range).toMatchObject({ x: 127, columnCount: 2 });
  });

  it('starts at row 0 near the pole', () => {
    expect(computeTileRange({ center: { lat: 85, lon: 0 }, zoom: 3 }, PHONE).y).toBe(0);
  });

  it('stays within the server limit on a large display', () => {
    const range = computeTileRange(CAMERA, { width: 3840, height: 3840 });

    expect(range).toMatchObject({ columnCount: 10, rowCount: 10 });
  });
});
