import { createFakeStorage } from '@Dev/fakes/fakeStorage';
import { buildQuiz, MIST_QUESTION } from '@Dev/testing/quizFixtures';
import { getQuizLibrary, readStoredQuizzes } from '@Dev/testing/quizStorage';

import { getStore } from '../Core/store';
import { legacyQuizzesStore, migrateLegacyQuizzes } from './legacyQuizzes';

const QUIZZES = [buildQuiz({ id: 'first' }), buildQuiz({ id: 'second' })];
/** Two question stores and the index. */
const WRITE_INDEXES = [0, 1, 2];

function createStorage(quizzes: unknown[] = QUIZZES, unparsedTexts: string[] = []) {
  const storage = createFakeStorage();
  storage.userData.setItem(
    'quizzes',
    JSON.stringify({ version: 1, state: { quizzes }, unparsedTexts }),
  );
  return storage;
}

/** Returns new store instances on the same items. The disk is full after `maxWriteCount` writes. */
function restartAndMigrate(storage, maxWriteCount = Infinity) {
  let writeCount = 0;
  function setItem(key, text) {
    if (writeCount++ >= maxWriteCount) throw new Error('Injected failure');
    storage.userData.setItem(key, text);
  }
  const restartedStorage = { ...storage, userData: { ...storage.userData, setItem } };
  migrateLegacyQuizzes(restartedStorage);
  return restartedStorage;
}

it('removes the legacy item', () => {
  expect(restartAndMigrate(createStorage()).userData.getItem('quizzes')).toBeNull();
});

it.each(WRITE_INDEXES)('returns every quiz when the disk is full at write %d', (writeIndex) => {
  expect(readStoredQuizzes(restartAndMigrate(createStorage(), writeIndex))).toEqual(QUIZZES);
});

it.each(WRITE_INDEXES)('completes a migration that stopped at write %d', (writeIndex) => {
  const storage = createStorage();
  restartAndMigrate(storage, writeIndex);

  expect(readStoredQuizzes(restartAndMigrate(storage))).toEqual(QUIZZES);
});

describe('when the legacy item outlives its copies', () => {
  function migrateWithoutRemoval() {
    const storage = createStorage();
    jest.spyOn(storage.userData, 'removeItem').mockImplementationOnce(() => undefined);
    migrateLegacyQuizzes(storage);
    return storage;
  }

  it('keeps an edited copy', () => {
    const storage = migrateWithoutRemoval();
    getQuizLibrary(storage).updateQuestions('first', () => [MIST_QUESTION]);

    expect(readStoredQuizzes(restartAndMigrate(storage))).toEqual([
      { ...QUIZZES[0], questions: [MIST_QUESTION] },
      QUIZZES[1],
    ]);
  });

  it('does not copy a deleted quiz again', () => {
    const storage = migrateWithoutRemoval();
    getQuizLibrary(storage).removeQuiz('first');

    expect(readStoredQuizzes(restartAndMigrate(storage))).toEqual([QUIZZES[1]]);
  });
});

it('leaves an unparsed quiz in the legacy item', () => {
  const storage = restartAndMigrate(createStorage([...QUIZZES, { id: 3 }]));

  expect(getStore(restartAndMigrate(storage), legacyQuizzesStore).getUnparsedCount()).toBe(1);
});

it('migrates a quiz that an earlier release could not parse', () => {
  const storage = createStorage([], [JSON.stringify({ version: 1, state: { quizzes: QUIZZES } })]);

  expect(readStoredQuizzes(restartAndMigrate(storage))).toEqual(QUIZZES);
});

it("copies an unparsed question to its quiz's item", () => {
  const storage = createStorage([{ ...QUIZZES[0], questions: [{ front: 'Squall' }] }]);

  expect(restartAndMigrate(storage).userData.getItem('quizQuestions.first')).toContain('Squall');
});

it("migrates a quiz that exceeds the editor's limits", () => {
  const question = { ...MIST_QUESTION, prompt: 'x'.repeat(5000), choices: [...'abcdefgh'] };
  const quiz = buildQuiz({ title: 'x'.repeat(200), questions: [question] });

  expect(readStoredQuizzes(restartAndMigrate(createStorage([quiz])))).toEqual([quiz]);
});
