import { getWeatherIconXml } from './weatherIconXml';

it.each([0, 1, 2, 80])('draws a sun for code %d only by day', (weatherCode) => {
  expect(getWeatherIconXml({ weatherCode, isDay: true, isOnDark: true })).toContain('id="Sun');
  expect(getWeatherIconXml({ weatherCode, isDay: false, isOnDark: true })).not.toContain('id="Sun');
});

it.each([null, 42])('has no icon for code %s', (weatherCode) => {
  expect(getWeatherIconXml({ weatherCode, isDay: true, isOnDark: true })).toBeNull();
});
