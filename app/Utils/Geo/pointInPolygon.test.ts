import { isPointInPolygon } from './pointInPolygon';

const buildSquare = (min, max) => [
  [min, min],
  [max, min],
  [max, max],
  [min, max],
];

describe('isPointInPolygon', () => {
  it.each([
    ['inside', 2, true],
    ['in the hole', 5, false],
    ['outside', 11, false],
  ])('tests a point %s', (_, lon, expected) => {
    expect(isPointInPolygon({ lat: 5, lon }, [buildSquare(0, 10), buildSquare(4, 6)])).toBe(
      expected,
    );
  });
});
