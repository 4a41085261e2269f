import { buildMetar } from '@Dev/testing/aviationFixtures';

import { explainCategory } from './categoryExplanation';

it.each([
  [['IFR', 'IFR', 'MVFR'], 'IFR, because the ceiling is from 500 to 999 ft'],
  [
    ['LIFR', 'LIFR', 'LIFR'],
    'LIFR, because the ceiling is below 500 ft and visibility is below 1 sm',
  ],
  [['Unknown', 'VFR', 'Unknown'], 'Unknown, because visibility isn’t reported'],
  [
    ['MVFR', 'Unknown', 'MVFR'],
    'MVFR, because visibility is from 3 to 5 sm. It could be worse: the ceiling isn’t known',
  ],
])('explains the overall, ceiling and visibility categories %j', (categories, expectedText) => {
  const [category, ceilingCategory, visibilityCategory] = categories;

  const metar = buildMetar({ category, ceilingCategory, visibilityCategory });

  expect(explainCategory(metar)).toBe(expectedText);
});

it('converts a metric visibility to the unit of the category limits', () => {
  const metar = buildMetar({
    category: 'MVFR',
    ceilingCategory: 'VFR',
    visibility: { unit: 'm', distanceM: 8000, distanceSm: 4.971, bound: null },
  });

  expect(explainCategory(metar)).toBe(
    'MVFR, because visibility is from 3 to 5 sm (8,000 m is 4.97 sm)',
  );
});
