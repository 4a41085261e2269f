import { buildSiteProduct } from '@Dev/testing/localRadarFixtures';

import { buildLegendScale } from './legendScale';
import { formatReading } from './valueFormat';

const UNITS = { us: { wind: 'mph', distance: 'mi' }, metric: { wind: 'kmh', distance: 'km' } };

it.each([
  { id: 'reflectivity', value: 54.5, system: 'us', expectedText: '55 dBZ' },
  { id: 'velocity', value: -44, system: 'us', expectedText: '98 mph toward radar' },
  { id: 'velocity', value: 10, system: 'metric', expectedText: '36 km/h away from radar' },
  { id: 'correlation', value: 0.752, system: 'us', expectedText: 'Correlation 0.75' },
  { id: 'hydrometeorClass', value: 60, system: 'us', expectedText: 'Hail' },
  { id: 'hydrometeorClass', value: 13, system: 'us', expectedText: 'Unknown type' },
  { id: 'echoTops', value: 45, system: 'metric', expectedText: '13,700 m' },
])('formats $value of $id as $expectedText', ({ id, value, system, expectedText }) => {
  expect(formatReading({ kind: 'value', value }, buildSiteProduct(id), UNITS[system])).toBe(
    expectedText,
  );
});

it('formats a top above the highest beam as a lower bound', () => {
  const reading = { kind: 'value', value: 18, isLowerBound: true };

  expect(formatReading(reading, buildSiteProduct('echoTops'), UNITS.us)).toBe('At least 18,000 ft');
});

it('ends the velocity legend with the color of 100 mph', () => {
  const product = buildSiteProduct('velocity');

  const { colors, ticks } = buildLegendScale({ product, stops: product.stops }, UNITS.us);

  expect([ticks.at(-1).label, colors.at(-1)]).toEqual(['100 away', 'rgb(222, 33, 0)']);
});
