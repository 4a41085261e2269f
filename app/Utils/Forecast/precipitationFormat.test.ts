import { buildHour } from '@Dev/testing/forecastFixtures';

import { describeHourlyPrecipitation } from './precipitationFormat';

it.each([
  [5, { label: 'Precipitation', value: 'None' }],
  [50, { label: 'Precipitation · 50%', value: 'Possible' }],
])('describes a %d percent chance without an amount', (precipProbPct, expectedMetric) => {
  const hour = buildHour(14, { precipType: 'none', precipProbPct });

  expect(describeHourlyPrecipitation(hour, { precipitation: 'in' })).toEqual(expectedMetric);
});
