import { formatPrecipitation, formatPressure, formatTemperature, formatWind } from './unitFormat';
import { resolveUnits } from './units';

const LOCALE = { measurementSystem: 'metric', temperatureUnit: null, uses24HourClock: true };
const METRIC = resolveUnits({}, LOCALE);
const US = resolveUnits({}, { ...LOCALE, measurementSystem: 'us' });

it('formats -0° as 0°', () => {
  expect([formatTemperature(-0.4, METRIC), formatTemperature(-17.9, US)]).toEqual(['0°', '0°']);
});

it('does not treat 0 °C as missing', () => {
  expect([formatTemperature(0, METRIC), formatTemperature(0, US)]).toEqual(['0°', '32°']);
});

it('formats a missing temperature as a dash', () => {
  expect(formatTemperature(null, US)).toBe('—');
});

it.each([
  ['a US locale', US],
  ['a system preference', resolveUnits({}, { ...LOCALE, temperatureUnit: 'fahrenheit' })],
  ['a setting', resolveUnits({ temp: 'F' }, LOCALE)],
])('uses inches beside Fahrenheit from %s', (_, units) => {
  expect(formatPrecipitation(5.6, units)).toBe('0.22 in');
});

it('does not round a trace of precipitation to zero', () => {
  expect(formatPrecipitation(0.1, US)).toBe('<0.01 in');
});

it.each([
  [{ windKt: 12, windDirDeg: 220 }, 'SW 14 mph'],
  [{ windKt: 12, windDirDeg: 355 }, 'N 14 mph'],
  [{ windKt: 12, windDirDeg: null }, '14 mph'],
  [{ windKt: 0, windDirDeg: 0 }, 'Calm'],
  [{ windKt: null, windDirDeg: 90 }, '—'],
])('formats the wind %j', (wind, expectedText) => {
  expect(formatWind(wind, US)).toBe(expectedText);
});

it('converts pressure to inches of mercury', () => {
  expect(formatPressure(1013.25, US)).toBe('29.92 inHg');
});
