import { i18n } from './i18n';

it.each([
  [0, '0 results'],
  [1, '1 result'],
  [2, '2 results'],
])('selects the English plural form for %d', (count, expectedText) => {
  expect(i18n.t('guide:resultCount', { count })).toBe(expectedText);
});
