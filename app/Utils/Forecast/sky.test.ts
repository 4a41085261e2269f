import { buildDay, buildForecast } from '@Dev/testing/forecastFixtures';

import { selectSky } from './sky';
import { STORMS_NEARBY_CODE } from './weatherConditions';

const parseLocalTime = (time) => Date.parse(`2027-05-14T${time}:00-05:00`);

it.each([
  ['05:19', 'night'],
  ['05:20', 'dawn'],
  ['06:41', 'day'],
  ['19:20', 'dusk'],
  ['20:41', 'night'],
])('with sunrise at 06:00 and sunset at 20:00, %s is %s', (time, expectedPhase) => {
  expect(selectSky(buildForecast(), parseLocalTime(time)).phase).toBe(expectedPhase);
});

it('has no dawn without a sunrise', () => {
  const daily = [buildDay(0, { daylight: 'polar_day', sunrise: null, sunset: null })];

  expect(selectSky(buildForecast({ daily }), parseLocalTime('06:00')).phase).toBe('day');
});

it.each([
  [2, 'clear'],
  [3, 'cloudy'],
  [48, 'fog'],
  [66, 'rain'],
  [85, 'snow'],
  [99, 'storm'],
  [null, 'cloudy'],
])('weather code %s has a %s sky', (weatherCode, expectedKind) => {
  const current = { ...buildForecast().current, weatherCode };

  expect(selectSky(buildForecast({ current }), Date.now()).kind).toBe(expectedKind);
});

it.each([
  [95, 'rain'],
  [STORMS_NEARBY_CODE, undefined],
])('storm code %d has the precipitation %s', (weatherCode, expectedType) => {
  const current = { ...buildForecast().current, weatherCode };

  expect(selectSky(buildForecast({ current }), Date.now()).precipitation).toBe(expectedType);
});
