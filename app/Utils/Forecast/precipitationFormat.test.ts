import { buildHour } from '@Dev/testing/forecastFixtures';

import { describeDailyPrecipitation, describeHourlyPrecipitation } from './precipitationFormat';

it.each([
  [5, { label: 'Precipitation', value: 'None' }],
  [50, { label: 'Precipitation · 50%', value: 'Possible' }],
])('describes a %d percent chance without an amount', (precipProbPct, expectedMetric) => {
  const hour = buildHour(14, { precipType: 'none', precipProbPct });

  expect(describeHourlyPrecipitation(hour, { precipitation: 'in' })).toEqual(expectedMetric);
});

it.each([
  [['rain', 'none'], /^3\.4\smm of rain$/],
  [['snow'], /cm of snow$/],
  [['rain', 'snow'], /^3\.4\smm of rain and snow$/],
  [['freezing'], /^3\.4\smm of freezing rain$/],
  [['freezing', 'snow'], /^3\.4\smm, some of it freezing rain$/],
])('names the daily total of hours with the types %j', (types, expectedPattern) => {
  const hours = types.map((precipType) => buildHour(14, { precipType }));
  const day = { precipMm: 3.4, snowfallCm: 0.3 };

  expect(describeDailyPrecipitation(day, hours, { precipitation: 'mm' })).toMatch(expectedPattern);
});
