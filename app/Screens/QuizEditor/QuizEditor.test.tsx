import '@shopify/flash-list/jestSetup';

import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { buildQuestions, buildQuiz, MIST_QUESTION } from '@Dev/testing/quizFixtures';
import { openQuizLibrary, readQuizzes } from '@Dev/testing/quizScreens';

async function openQuiz(overrides) {
  const services = await openQuizLibrary([buildQuiz(overrides)]);
  await pressControl(/Report codes.*questions/);
  return services;
}

it.each([
  [0, 'Report codes'],
  [80, 'x'.repeat(80)],
  [81, 'Report codes'],
])('applies the length limits to a new title of %d characters', async (length, expectedTitle) => {
  const services = await openQuiz();

  await pressControl('Quiz options');
  await pressControl(/Rename quiz/);
  await fireEvent.changeText(screen.getByLabelText('Quiz title'), 'x'.repeat(length));
  await pressControl('Save');

  expect(readQuizzes(services)[0].title).toBe(expectedTitle);
});

it('restores a deleted quiz on undo', async () => {
  const services = await openQuiz();

  await pressControl('Quiz options');
  await pressControl('Delete quiz');
  expect(readQuizzes(services)).toEqual([]);
  await pressControl('Undo');

  expect(readQuizzes(services)).toEqual([buildQuiz()]);
});

it('restores a deleted question at its index on undo', async () => {
  const services = await openQuiz();

  await pressControl('Options for question 1');
  await pressControl('Delete question');
  expect(readQuizzes(services)[0].questions).toMatchObject([{ id: 'mist' }]);
  await pressControl('Undo');

  expect(readQuizzes(services)).toEqual([buildQuiz()]);
});

it('replaces the add button with the limit at 2,000 questions', async () => {
  await openQuiz({ questions: buildQuestions(2000) });

  expect(screen.getByText(/holds up to 2,000 questions/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a question' })).toBeNull();
});

it('moves a question', async () => {
  const services = await openQuiz();

  await pressControl('Options for question 2');
  await pressControl('Move up');

  expect(readQuizzes(services)[0].questions).toMatchObject([{ id: 'mist' }, { id: 'ceiling' }]);
});

it('exports a quiz through the share sheet', async () => {
  const { share } = await openQuiz();

  await pressControl('Quiz options');
  await pressControl(/Export quiz/);

  expect(share.sharedFiles).toEqual([
    { name: 'Report codes.csv', text: expect.stringContaining('What does BR mean?') },
  ]);
});

it.each([
  ['prompt', 'does br'],
  ['choice', 'BREEZY'],
])('finds a question of a long quiz by its %s', async (_, query) => {
  await openQuiz({ questions: [...buildQuestions(99), MIST_QUESTION] });

  await fireEvent.changeText(screen.getByLabelText('Search questions'), query);

  expect(screen.getByText(/^Question \d/)).toHaveTextContent(/^Question 100/);
});
