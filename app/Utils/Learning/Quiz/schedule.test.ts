import { countStatuses, scheduleReview, selectRound } from './schedule';

const TODAY = '2027-05-14';

const buildRecord = (id, isCorrect, date) => ({
  id,
  ...scheduleReview(undefined, isCorrect, date),
});

const RECORDS = [
  buildRecord('learned', true, TODAY),
  buildRecord('due', true, '2027-05-12'),
  buildRecord('overdue', true, '2027-04-01'),
  buildRecord('missed', false, TODAY),
];

it('makes a missed question due on the same day', () => {
  expect(scheduleReview(RECORDS[0], false, TODAY).dueDate).toBe(TODAY);
});

it('lengthens the interval after each correct answer', () => {
  const first = scheduleReview(undefined, true, TODAY);
  const second = scheduleReview(first, true, first.dueDate);

  expect([first.dueDate, second.dueDate]).toEqual(['2027-05-16', '2027-05-27']);
});

it('accepts a review date in the future', () => {
  expect(scheduleReview(RECORDS[0], true, '2027-05-13').dueDate).toBe('2027-05-15');
});

it('selects missed, due, new and learned questions in that order', () => {
  const questions = [{ id: 'new' }, ...RECORDS];

  const round = selectRound(questions, RECORDS, { roundSize: 'all', today: TODAY });

  expect(round.map(({ id }) => id)).toEqual(['missed', 'overdue', 'due', 'new', 'learned']);
});

it('counts a missed question as due', () => {
  expect(countStatuses(RECORDS, 6, TODAY)).toEqual({ dueCount: 3, learnedCount: 1, newCount: 2 });
});
