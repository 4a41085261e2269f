import { buildHour } from '@Dev/testing/forecastFixtures';

import { describeHourlyPrecipitation } from './precipitationFormat';

it.each([
  [{ precipProbPct: 5 }, 'Precipitation', 'None'],
  [{ precipProbPct: 50 }, 'Precipitation · 50%', 'None'],
  [{ precipType: 'rain', precipMm: 2, precipProbPct: 80 }, 'Rain · 80%', '2.0 mm'],
  [{ precipType: 'freezing' }, 'Freezing rain', 'Trace'],
  [{ precipType: 'snow', precipMm: 2, snowfallCm: 1.4 }, 'Snow', '1.4 cm'],
  [{ precipType: 'rain', precipMm: null }, 'Rain', '—'],
  [{ precipType: null, precipMm: null }, 'Precipitation', '—'],
])('describes the hour %j', (overrides, label, value) => {
  const description = describeHourlyPrecipitation(buildHour(0, overrides), { precipitation: 'mm' });

  expect(description).toEqual({ label, value });
});
