import { screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import {
  buildQuestions,
  buildQuiz,
  LAPSE_RATE_FLASHCARD,
  MIST_QUESTION,
} from '@Dev/testing/quizFixtures';
import { openQuizLibrary, readQuizzes } from '@Dev/testing/quizScreens';
import { restartScreen } from '@Dev/testing/renderScreen';

async function startRound(questions, controlNames) {
  const services = await openQuizLibrary([buildQuiz({ questions })]);
  for (const name of ['Start Report codes', ...controlNames]) await pressControl(name);
  return services;
}

it('hides the answer of a flashcard until it is flipped', async () => {
  await startRound([LAPSE_RATE_FLASHCARD], []);
  expect(screen.queryByText(LAPSE_RATE_FLASHCARD.answer)).toBeNull();

  await pressControl('Show answer');

  expect(screen.getByText(LAPSE_RATE_FLASHCARD.answer)).toBeOnTheScreen();
});

it('counts due and learned questions in the library', async () => {
  await startRound(
    [LAPSE_RATE_FLASHCARD, MIST_QUESTION],
    ['Show answer', /Missed it/, 'A, Mist', 'See results', 'Done'],
  );

  expect(screen.getByRole('button', { name: /1 due.*1 learned/ })).toBeOnTheScreen();
});

it('sets no last score', async () => {
  const services = await startRound([MIST_QUESTION], ['A, Mist', 'See results']);

  expect(readQuizzes(services)[0].lastScore).toBeNull();
});

it('resumes at the first unanswered question after a restart', async () => {
  await startRound(buildQuestions(200), ['C, BKN030']);

  await restartScreen();
  await pressControl('Resume Report codes');

  expect(screen.getByText('2 of 20')).toBeOnTheScreen();
});

it('records an answer in a quiz of 2,000 questions without writing them', async () => {
  const { storage } = await startRound(buildQuestions(2000), []);
  const setItem = jest.spyOn(storage.userData, 'setItem');

  await pressControl('C, BKN030');

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['quizProgress.codes', 'quizRound.codes']);
});
