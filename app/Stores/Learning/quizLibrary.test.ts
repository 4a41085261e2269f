import { createFakeStorage } from '@Dev/fakes/fakeStorage';
import { buildQuiz, MIST_QUESTION } from '@Dev/testing/quizFixtures';
import { getQuizLibrary, readStoredQuizzes, seedQuizzes } from '@Dev/testing/quizStorage';

const QUIZZES = ['first', 'second', 'third'].map((id) => buildQuiz({ id }));

function createLibrary() {
  const storage = createFakeStorage();
  seedQuizzes(storage, QUIZZES);
  const setItem = jest.spyOn(storage.userData, 'setItem');
  const listWrittenKeys = () => setItem.mock.calls.map(([key]) => key);
  return { storage, library: getQuizLibrary(storage), setItem, listWrittenKeys };
}

function throwError() {
  throw new Error('Injected failure');
}

it('writes only the index for a score', () => {
  const { library, listWrittenKeys } = createLibrary();

  library.updateEntry('first', { lastScore: { correctCount: 1, questionCount: 2 } });

  expect(listWrittenKeys()).toEqual(['quizIndex']);
});

it('writes no other quiz for a change of questions', () => {
  const { library, listWrittenKeys } = createLibrary();

  library.updateQuestions('first', () => [MIST_QUESTION]);

  expect(listWrittenKeys()).toEqual(['quizQuestions.first', 'quizIndex']);
});

it('adds no index entry when the storage rejects the questions', () => {
  const { storage, library, setItem } = createLibrary();
  setItem.mockImplementationOnce(throwError);

  library.addQuiz(buildQuiz({ id: 'new' }));

  expect(readStoredQuizzes(storage)).toEqual(QUIZZES);
});

it('removes the questions of a removed quiz', () => {
  const { storage, library } = createLibrary();

  library.removeQuiz('first');

  expect(storage.userData.getItem('quizQuestions.first')).toBeNull();
});

it('restores two removed quizzes in their original order', () => {
  const { storage, library } = createLibrary();

  ['first', 'second'].map(library.removeQuiz).forEach((restoreQuiz) => restoreQuiz());

  expect(readStoredQuizzes(storage)).toEqual(QUIZZES);
});

it('restores the unparsed questions of a removed quiz', () => {
  const { storage, library } = createLibrary();
  const item = { version: 1, state: { questions: [{ front: 'Squall' }] } };
  storage.userData.setItem('quizQuestions.first', JSON.stringify(item));

  library.removeQuiz('first')();

  expect(storage.userData.getItem('quizQuestions.first')).toContain('Squall');
});

it('duplicates no question when a rejected removal is undone', () => {
  const { storage, library, setItem } = createLibrary();
  setItem.mockImplementationOnce(throwError);

  library.removeQuiz('first')();

  expect(readStoredQuizzes(storage)).toEqual(QUIZZES);
});
