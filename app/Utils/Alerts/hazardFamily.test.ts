import { getHazardFamily } from './hazardFamily';

it.each([
  ['Tornado Watch', 'tornado'],
  ['Severe Thunderstorm Warning', 'thunderstorm'],
  ['Flash Flood Warning', 'flood'],
  ['Coastal Flood Advisory', 'coastal'],
  ['Storm Surge Warning', 'coastal'],
  ['Storm Warning', 'marine'],
  ['Hurricane Force Wind Warning', 'marine'],
  ['Tropical Storm Warning', 'tropical'],
  ['Winter Storm Warning', 'winter'],
  ['Wind Chill Advisory', 'winter'],
  ['Dust Storm Warning', 'air'],
  ['Extreme Heat Warning', 'heat'],
  ['Red Flag Warning', 'fire'],
  ['High Wind Warning', 'wind'],
  ['Evacuation Immediate', 'civil'],
  ['Special Weather Statement', 'other'],
])('classifies %s as %s', (event, expected) => {
  expect(getHazardFamily(event)).toBe(expected);
});
