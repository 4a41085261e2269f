import '@shopify/flash-list/jestSetup';

import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { buildQuiz } from '@Dev/testing/quizFixtures';
import { openQuizLibrary, readQuizzes } from '@Dev/testing/quizScreens';
import { renderApp } from '@Dev/testing/renderApp';
import { createSeededServices } from '@Dev/testing/seededServices';

it('does not read the quizzes at app start or for the menu', async () => {
  const services = createSeededServices([]);
  const getItem = jest.spyOn(services.storage.userData, 'getItem');

  await renderApp(services);
  await pressControl('Menu');

  expect(getItem).toHaveBeenCalledWith('settings');
  expect(getItem).not.toHaveBeenCalledWith('quizzes');
});

it('adds the starter quiz from the empty state', async () => {
  const services = await openQuizLibrary([]);

  await pressControl('Try a starter quiz');

  expect(readQuizzes(services)[0].questions).toHaveLength(8);
});

it('labels the starter quiz as written by a model', async () => {
  await openQuizLibrary([]);

  expect(screen.getByText(/^An AI model wrote the starter quiz/)).toBeOnTheScreen();
});

it('creates a quiz and opens it', async () => {
  const services = await openQuizLibrary([]);

  await pressControl('New quiz');
  await fireEvent.changeText(screen.getByLabelText('Quiz title'), '  Fronts ');
  await pressControl('Create quiz');

  expect(await screen.findByText('No questions yet')).toBeOnTheScreen();
  expect(readQuizzes(services)).toMatchObject([{ title: 'Fronts' }]);
});

it('finds a quiz by a word of a question', async () => {
  await openQuizLibrary([buildQuiz({ id: 'fronts', title: 'Fronts', questions: [] }), buildQuiz()]);

  await fireEvent.changeText(screen.getByLabelText('Search quizzes'), 'CEILING');

  expect(screen.getByText('Report codes')).toBeOnTheScreen();
  expect(screen.queryByText('Fronts')).toBeNull();
});

it('links to the practice quizzes of the Guide', async () => {
  await openQuizLibrary([]);

  await pressControl(/Practice quizzes/);

  expect(screen.getByLabelText('Search the Guide')).toBeOnTheScreen();
});
