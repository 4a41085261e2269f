import { GUIDE_PAGE_IDS } from '@Constants/guidePages';
import { guide } from '@Locales/en/guide';

import { listValidationErrors } from '../Quiz/quizRules';
import { getGuideContent, getPageQuiz } from './guideContent';

const { glossary, sections } = getGuideContent();
const sectionIds = sections.map(({ id }) => id);
const questions = Object.values(guide.quizzes).flat();

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

it('lists every page in exactly one group', () => {
  expect([...GUIDE_PAGE_IDS].sort()).toEqual(Object.keys(guide.pages).sort());
});

it('has unique section IDs', () => {
  expect(listDuplicates(sectionIds)).toEqual([]);
});

it('has unique glossary terms', () => {
  expect(listDuplicates(glossary.map(({ term }) => term))).toEqual([]);
});

it('has a section for every diagram', () => {
  expect(sectionIds).toEqual(expect.arrayContaining(Object.keys(guide.diagrams)));
});

it.each(GUIDE_PAGE_IDS)('has at least 5 questions for the %s page', (pageId) => {
  expect(getPageQuiz(pageId).questions[4]).toHaveProperty('prompt');
});

it('has no question with a validation error', () => {
  expect(questions.filter((question) => listValidationErrors(question).length > 0)).toEqual([]);
});

it('has no question with duplicate choices', () => {
  expect(questions.flatMap(({ choices }) => listDuplicates(choices))).toEqual([]);
});

it('has an explanation for every question', () => {
  expect(questions.filter(({ explanation }) => !explanation)).toEqual([]);
});
