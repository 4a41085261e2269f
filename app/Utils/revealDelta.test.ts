import { computeRevealDelta } from './revealDelta';

it.each([
  ['inside', { top: 200, height: 50 }, 0],
  ['above', { top: -100, height: 50 }, -208],
  ['partly below', { top: 380, height: 50 }, 38],
  ['taller than', { top: 200, height: 900 }, 92],
])('computes the delta for an element %s the viewport', (_, element, expectedDelta) => {
  expect(computeRevealDelta(element, { top: 100, height: 300 })).toBe(expectedDelta);
});
