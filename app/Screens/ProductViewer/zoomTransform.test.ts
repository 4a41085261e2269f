import { clampTransform, fitImage, IDENTITY_TRANSFORM, zoomAroundPoint } from './zoomTransform';

const VIEWPORT = { width: 400, height: 800 };
const CONTENT = { width: 400, height: 300 };

it('fits a wide image to the viewport width', () => {
  expect(fitImage({ width: 1600, height: 1200 }, VIEWPORT)).toEqual(CONTENT);
});

it('keeps the focus point stationary', () => {
  const { scale, x } = zoomAroundPoint(IDENTITY_TRANSFORM, 3, { x: 50, y: 0 });

  expect(50 * scale + x).toBe(50);
});

it.each([
  [0.2, 1],
  [50, 8],
])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
  expect(zoomAroundPoint(IDENTITY_TRANSFORM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

it('stops at the image edge and centers an axis that fits', () => {
  const transform = { scale: 2, x: 900, y: 900 };

  expect(clampTransform(transform, CONTENT, VIEWPORT)).toEqual({ scale: 2, x: 200, y: 0 });
});
