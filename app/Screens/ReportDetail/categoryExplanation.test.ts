import { buildMetar, buildReportText } from '@Dev/testing/aviationFixtures';

import { explainCategory } from './categoryExplanation';

it.each([
  [['IFR', 'IFR', 'MVFR'], 'IFR, because the ceiling is from 500 to 999 ft'],
  [
    ['LIFR', 'LIFR', 'LIFR'],
    'LIFR, because the ceiling is below 500 ft and visibility is below 1 sm',
  ],
  [['Unknown', 'VFR', 'Unknown'], 'Unknown, because visibility isn’t known'],
  [
    ['MVFR', 'Unknown', 'MVFR'],
    'MVFR, because visibility is from 3 to 5 sm. It could be worse: the ceiling isn’t known',
  ],
])('explains the overall, ceiling and visibility categories %j', (categories, expectedText) => {
  const [category, ceilingCategory, visibilityCategory] = categories;

  const metar = buildMetar({ category, ceilingCategory, visibilityCategory });

  expect(explainCategory(metar, metar.groups)).toBe(expectedText);
});

it('converts a metric visibility to the unit of the category limits', () => {
  const metar = buildMetar({
    category: 'MVFR',
    ceilingCategory: 'VFR',
    visibility: { unit: 'm', distanceM: 8000, distanceSm: 4.971, bound: null },
  });

  expect(explainCategory(metar, metar.groups)).toBe(
    'MVFR, because visibility is from 3 to 5 sm (8,000 m is 4.97 sm)',
  );
});

it('includes only the undecoded group that could be the ceiling', () => {
  const metar = buildMetar({
    ...buildReportText([
      ['FEW004', 'cloud', 'Few clouds at 400 ft'],
      ['BRK008', 'unknown', null],
      ['14/12', 'temperature', 'Temperature 14 °C, dew point 12 °C'],
      ['XYZ', 'unknown', null],
    ]),
    category: 'Unknown',
    ceilingCategory: 'Unknown',
    isCeilingKnown: false,
  });

  expect(explainCategory(metar, metar.groups)).toBe(
    'Unknown, because the ceiling isn’t known. “BRK008” wasn’t decoded, and may mean worse conditions',
  );
});
