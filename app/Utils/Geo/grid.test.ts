import { roundToGridPoint } from './grid';

it.each([
  [40.7128, -74.006, '40.7,-74.0'],
  [40.75, -74.05, '40.8,-74.0'],
  [-0.04, -0, '0.0,0.0'],
  [-89.99, 179.99, '-90.0,180.0'],
])('rounds %d, %d to %s', (lat, lon, expectedKey) => {
  expect(roundToGridPoint({ lat, lon }).key).toBe(expectedKey);
});
