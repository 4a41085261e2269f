import { i18n } from '@Locales/i18n';

it('throws for an API that Hermes lacks', () => {
  expect(() => [2, 1].toSorted()).toThrow(TypeError);
});

it.each([
  [1, '1 question'],
  [2, '2 questions'],
])('pluralizes a count of %d without Intl.PluralRules', (count, expectedText) => {
  expect(i18n.t('quizzes:quiz.questionCount', { count })).toBe(expectedText);
});
