import { screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { buildQuiz, MIST_QUESTION } from '@Dev/testing/quizFixtures';
import { openQuizLibrary, readQuizzes } from '@Dev/testing/quizScreens';
import { renderScreen } from '@Dev/testing/renderScreen';
import { getStore } from '@Stores/Core/store';
import { defineProgressStore } from '@Stores/Learning/quizStores';

import { QuizRun } from './QuizRun';

const RUN_WITH_ONE_MISTAKE = ['B, SCT020', 'Next question', 'A, Mist', 'See results'];

async function runQuiz(...controlNames) {
  const services = await openQuizLibrary();
  for (const name of [/Report codes.*questions/, /Take the whole quiz/, ...controlNames])
    await pressControl(name);
  return services;
}

afterEach(() => jest.restoreAllMocks());

it('marks the selected and correct choices after an incorrect answer', async () => {
  await runQuiz('B, SCT020');

  expect(screen.getByLabelText('B, SCT020, your answer, incorrect')).toBeOnTheScreen();
  expect(screen.getByLabelText('C, BKN030, correct answer')).toBeOnTheScreen();
  expect(screen.getByText('Broken and overcast layers count.')).toBeOnTheScreen();
});

it('shows the last score after a run', async () => {
  await runQuiz(...RUN_WITH_ONE_MISTAKE, 'Done');

  expect(screen.getByText('Last score 1/2')).toBeOnTheScreen();
});

it('retries only the missed question, without changing the last score', async () => {
  const services = await runQuiz(
    ...RUN_WITH_ONE_MISTAKE,
    'Retry 1 missed question',
    'C, BKN030',
    'See results',
  );

  expect(screen.getByText('1 of 1 correct')).toBeOnTheScreen();
  expect(readQuizzes(services)[0].lastScore).toEqual({ correctCount: 1, questionCount: 2 });
});

it('shuffles the questions on request', async () => {
  await openQuizLibrary();
  await pressControl(/Report codes.*questions/);
  let randomValue = 1;
  jest.spyOn(Math, 'random').mockImplementation(() => (randomValue *= 0.99));

  await pressControl('Shuffle questions', 'switch');
  await pressControl(/Take the whole quiz/);

  expect(screen.getByRole('heading', { name: 'What does BR mean?' })).toBeOnTheScreen();
});

it('requires confirmation to close an unfinished run', async () => {
  await runQuiz('B, SCT020', 'Close quiz');

  expect(await screen.findByText('Leave this quiz?')).toBeOnTheScreen();
});

it('looks up the terms of a question in the Guide without a request', async () => {
  const { http } = await runQuiz('B, SCT020', /Look it up/);

  expect(screen.getByText(/^Cloud over 5 to 7 eighths/)).toBeOnTheScreen();
  expect(http.requests).toEqual([]);
});

it('accepts a choice that is identical to the answer', async () => {
  await openQuizLibrary([
    buildQuiz({ questions: [{ ...MIST_QUESTION, choices: ['Mist', 'Mist'] }] }),
  ]);

  await pressControl('Start Report codes');
  await pressControl('B, Mist');

  expect(screen.getByRole('heading', { name: 'Correct' })).toBeOnTheScreen();
});

describe('a quiz that is not in the library', () => {
  async function runUnsavedQuiz(...controlNames) {
    const services = await renderScreen({ QuizRun }, { params: { unsavedQuiz: buildQuiz() } });
    for (const name of controlNames) await pressControl(name);
    return services;
  }

  it('writes no quiz data until it is saved', async () => {
    const { storage } = await runUnsavedQuiz(...RUN_WITH_ONE_MISTAKE);

    expect(storage.userData.getKeys()).not.toContainEqual(expect.stringMatching(/^quiz/));
  });

  it('is saved with its score', async () => {
    const services = await runUnsavedQuiz(...RUN_WITH_ONE_MISTAKE, 'Save to my quizzes');

    expect(readQuizzes(services)[0].lastScore).toEqual({ correctCount: 1, questionCount: 2 });
  });

  it('is saved with the progress of each question', async () => {
    const services = await runUnsavedQuiz(...RUN_WITH_ONE_MISTAKE, 'Save to my quizzes');

    const [{ id, questions }] = readQuizzes(services);
    expect(getStore(services.storage, defineProgressStore(id)).getState().records).toMatchObject([
      { id: questions[0].id, isMissed: true },
      { id: questions[1].id, isMissed: false },
    ]);
  });
});
