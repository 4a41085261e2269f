import { screen } from '@testing-library/react-native';

import { pressControl } from '@Dev/testing/interactions';
import { buildQuiz, MIST_QUESTION } from '@Dev/testing/quizFixtures';
import { seedQuizzes } from '@Dev/testing/quizStorage';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';
import { QuizEditor } from '@Screens/QuizEditor/QuizEditor';
import { Settings } from '@Screens/Settings/Settings';

import { Quizzes } from './Quizzes';

it('lists the quizzes without reading a question', async () => {
  const services = createSeededServices();
  seedQuizzes(services.storage, [buildQuiz()]);
  const getItem = jest.spyOn(services.storage.userData, 'getItem');

  await renderScreen({ Quizzes }, { services });
  await screen.findByText('2 questions');

  expect(getItem).not.toHaveBeenCalledWith(expect.stringContaining('quizQuestions'));
});

describe('with one unparsed quiz and one unparsed question', () => {
  function createServices() {
    const services = createSeededServices();
    const quizzes = [{ id: 3 }, { ...buildQuiz(), questions: [MIST_QUESTION, { id: 4 }] }];
    services.storage.userData.setItem(
      'quizzes',
      JSON.stringify({ version: 1, state: { quizzes } }),
    );
    return services;
  }

  it('reports both in the library', async () => {
    await renderScreen({ Quizzes }, { services: createServices() });

    expect(screen.getByText(/can’t read 2 saved items/)).toBeOnTheScreen();
  });

  it('reports the question in its quiz', async () => {
    await renderScreen({ Quizzes, QuizEditor }, { services: createServices() });

    await pressControl(/1 question/);

    expect(screen.getByText(/can’t read 1 saved item/)).toBeOnTheScreen();
  });

  it('reports both in Settings', async () => {
    await renderScreen({ Settings }, { services: createServices() });

    expect(screen.getByText('Quizzes and questions: 2')).toBeOnTheScreen();
  });
});
