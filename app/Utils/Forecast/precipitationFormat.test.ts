import { buildHour } from '@Dev/testing/forecastFixtures';

import { describeHourlyPrecipitation, describePrecipitationTotal } from './precipitationFormat';

it.each([
  [5, 'No precipitation'],
  [50, 'Precipitation possible (50%)'],
])('describes a %d percent chance without an amount', (precipProbPct, expectedText) => {
  const hour = buildHour(14, { precipType: 'none', precipProbPct });

  expect(describeHourlyPrecipitation(hour, { precipitation: 'in' })).toBe(expectedText);
});

it('describes precipitation as possible in a stormy hour without an amount', () => {
  const hour = buildHour(14, { precipType: 'none', precipProbPct: null, weatherCode: 17 });

  expect(describeHourlyPrecipitation(hour, { precipitation: 'in' })).toBe('Precipitation possible');
});

it.each([
  [['rain', 'none'], /^3\.4\smm of rain$/],
  [['snow'], /cm of snow$/],
  [['rain', 'snow'], /^3\.4\smm of rain and snow$/],
  [['freezing'], /^3\.4\smm of freezing rain$/],
  [['freezing', 'snow'], /^3\.4\smm, some of it freezing rain$/],
])('returns the daily total of hours with the types %j', (types, expectedPattern) => {
  const hours = types.map((precipType) =>
    buildHour(14, { precipType, precipMm: 3.4 / types.length, snowfallCm: 0.3 }),
  );

  expect(describePrecipitationTotal(hours, { precipitation: 'mm' })).toMatch(expectedPattern);
});

it('returns no total when an hour is missing', () => {
  const hours = [2, null].map((precipMm) => buildHour(14, { precipType: 'rain', precipMm }));

  expect(describePrecipitationTotal(hours, { precipitation: 'mm' })).toBeNull();
});
