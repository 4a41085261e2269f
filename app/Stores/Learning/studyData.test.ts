import { createFakeStorage } from '@Dev/fakes/fakeStorage';
import {
  buildQuiz,
  CEILING_QUESTION,
  LAPSE_RATE_FLASHCARD,
  MIST_QUESTION,
} from '@Dev/testing/quizFixtures';
import { getQuizLibrary, readStoredQuizzes, seedQuizzes } from '@Dev/testing/quizStorage';
import { scheduleReview } from '@Utils/Learning/Quiz/schedule';

import { getStore } from '../Core/store';
import { defineProgressStore, defineRoundStore } from './quizStores';

const LAST_SCORE = { correctCount: 1, questionCount: 2 };
const RECORDS = [{ id: 'mist', ...scheduleReview(undefined, true, '2027-05-14') }];
const ITEMS = [{ id: 'mist', attempt: { isCorrect: true, chosenIndex: 0 } }, { id: 'ceiling' }];

function createLibrary() {
  const storage = createFakeStorage();
  seedQuizzes(storage, [buildQuiz({ lastScore: LAST_SCORE })]);
  const progressStore = getStore(storage, defineProgressStore('codes'));
  const roundStore = getStore(storage, defineRoundStore('codes'));
  progressStore.setState({ records: RECORDS });
  roundStore.setState({ items: ITEMS });
  const readStudyData = () => ({
    ...progressStore.getState(),
    ...roundStore.getState(),
    lastScore: readStoredQuizzes(storage)[0].lastScore,
  });
  return { storage, library: getQuizLibrary(storage), readStudyData };
}

it('removes the progress and the round with their quiz', () => {
  const { storage, library } = createLibrary();

  library.removeQuiz('codes');

  expect(storage.userData.getKeys()).toEqual(['quizIndex']);
});

it('restores the progress and the round with their quiz', () => {
  const { library, readStudyData } = createLibrary();

  library.removeQuiz('codes')();

  expect(readStudyData()).toEqual({ records: RECORDS, items: ITEMS, lastScore: LAST_SCORE });
});

it('restores the progress and the last score with a removed question', () => {
  const { library, readStudyData } = createLibrary();

  library.removeQuestion('codes', 'mist')();

  expect(readStudyData()).toMatchObject({ records: RECORDS, lastScore: LAST_SCORE });
});

it.each([
  ['removed', [CEILING_QUESTION]],
  ['given another answer', [CEILING_QUESTION, { ...MIST_QUESTION, answerIndex: 1 }]],
  ['replaced', [CEILING_QUESTION, LAPSE_RATE_FLASHCARD]],
])('drops the last score and the progress of a question that is %s', (_, questions) => {
  const { library, readStudyData } = createLibrary();

  library.updateQuestions('codes', () => questions);

  expect(readStudyData()).toEqual({ records: [], items: [{ id: 'ceiling' }], lastScore: null });
});

it('keeps everything after a change of the order or an explanation', () => {
  const { library, readStudyData } = createLibrary();

  library.updateQuestions('codes', () => [
    { ...MIST_QUESTION, explanation: 'Brume' },
    CEILING_QUESTION,
  ]);

  expect(readStudyData()).toEqual({ records: RECORDS, items: ITEMS, lastScore: LAST_SCORE });
});
