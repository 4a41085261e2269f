import { classifyAirQuality } from './airQuality';

it.each([
  [0, 'us', 'Good'],
  [50, 'us', 'Good'],
  [51, 'us', 'Moderate'],
  [151, 'us', 'Unhealthy'],
  [900, 'us', 'Hazardous'],
  [21, 'european', 'Fair'],
  [100, 'european', 'Very poor'],
  [101, 'european', 'Extremely poor'],
])('classifies %d on the %s scale as %s', (index, scale, expectedName) => {
  expect(classifyAirQuality(index, scale).name).toBe(expectedName);
});

it('does not classify an index on an unknown scale', () => {
  expect(classifyAirQuality(10, 'canadian')).toBeNull();
});
