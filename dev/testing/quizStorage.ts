import type { StorageService } from '@Services/StorageService';
import { getStore } from '@Stores/Core/store';
import { createQuizLibrary, type QuizLibrary } from '@Stores/Learning/quizLibrary';
import { quizIndexStore } from '@Stores/Learning/quizStores';
import type { Quiz } from '@Types/quiz';

export function getQuizLibrary(storage: StorageService): QuizLibrary {
  return createQuizLibrary((definition) => getStore(storage, definition));
}

export function seedQuizzes(storage: StorageService, quizzes: Quiz[]): void {
  [...quizzes].reverse().forEach(getQuizLibrary(storage).addQuiz);
}

export function readStoredQuizzes(storage: StorageService): Quiz[] {
  const { readQuestions } = getQuizLibrary(storage);
  const { entries } = getStore(storage, quizIndexStore).getState();
  return entries.map(({ id, title, createdAt, lastScore }) => {
    return { id, title, createdAt, lastScore, questions: readQuestions(id) };
  });
}
