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
  expect(countStatuses(RECORDS, 6, TODAY)).toMatchObject({
    dueCount: 3,
    learnedCount: 1,
    newCount: 2,
  });
});

it('counts the days to the earliest review when every question is learned', () => {
  const records = [{ dueDate: '2027-05-20' }, { dueDate: '2027-05-17' }];

  expect(countStatuses(records, 2, TODAY).nextReviewInDays).toBe(3);
});

it('has no next review while a question is new', () => {
  expect(countStatuses([{ dueDate: '2027-05-20' }], 2, TODAY).nextReviewInDays).toBeNull();
});
