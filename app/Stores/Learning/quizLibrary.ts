import type { Question, Quiz, QuizIndexEntry } from '@Types/quiz';
import { restoreRecord } from '@Utils/restoreRecord';

import type { Store } from '../Core/store';
import type { StoreDefinition } from '../Core/storeDefinition';
import { legacyQuizzesStore } from './legacyQuizzes';
import { defineQuestionsStore, quizIndexStore } from './quizStores';

/** Orders its writes so that, after a crash, no index entry refers to missing questions. */
export interface QuizLibrary {
  readQuestions: (quizId: string) => Question[];
  /** Returns false, and adds nothing, if the storage rejects the questions. */
  addQuiz: (quiz: Quiz) => boolean;
  updateEntry: (quizId: string, changes: Partial<QuizIndexEntry>) => void;
  updateQuestions: (quizId: string, update: (questions: Question[]) => Question[]) => void;
  /** Copies `questionCount` and `unparsedCount` from the quiz's own store to the index. */
  syncCounts: (quizId: string) => void;
  /** Returns a function that restores the quiz, including its unparsed questions. */
  removeQuiz: (quizId: string) => () => void;
}

export function createQuizLibrary(
  getStore: <State extends object>(definition: StoreDefinition<State>) => Store<State>,
): QuizLibrary {
  const indexStore = getStore(quizIndexStore);

  function getQuestionsStore(quizId: string): Store<{ questions: Question[] }> {
    return getStore(defineQuestionsStore(quizId));
  }

  function readQuestions(quizId: string): Question[] {
    return getQuestionsStore(quizId).getState().questions;
  }

  function addQuiz({ questions, ...metadata }: Quiz): boolean {
    if (!getQuestionsStore(metadata.id).setState({ questions })) return false;
    const entry = { ...metadata, questionCount: questions.length, unparsedCount: 0 };
    indexStore.setState(({ entries }) => ({ entries: [entry, ...entries] }));
    return true;
  }

  function updateEntry(quizId: string, changes: Partial<QuizIndexEntry>): void {
    indexStore.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry.id === quizId ? { ...entry, ...changes } : entry)),
    }));
  }

  function syncCounts(quizId: string): void {
    const entry = indexStore.getState().entries.find(({ id }) => id === quizId);
    if (!entry) return;
    const questionCount = readQuestions(quizId).length;
    const unparsedCount = getQuestionsStore(quizId).getUnparsedCount();
    if (entry.questionCount !== questionCount || entry.unparsedCount !== unparsedCount) {
      updateEntry(quizId, { questionCount, unparsedCount });
    }
  }

  function updateQuestions(quizId: string, update: (questions: Question[]) => Question[]): void {
    getQuestionsStore(quizId).setState(({ questions }) => ({ questions: update(questions) }));
    syncCounts(quizId);
  }

  /** An incomplete `migrateLegacyQuizzes` would otherwise copy the quiz again. */
  function removeLegacyQuiz(quizId: string): void {
    const legacyStore = getStore(legacyQuizzesStore);
    const { quizzes } = legacyStore.getState();
    const otherQuizzes = quizzes.filter(({ id }) => id !== quizId);
    if (otherQuizzes.length < quizzes.length) legacyStore.setState({ quizzes: otherQuizzes });
  }

  function restoreQuestions(quizId: string, questionsText: string): void {
    // The deletion of a question can be undone while its quiz is deleted.
    const restoredQuestions = readQuestions(quizId);
    getQuestionsStore(quizId).importItem(questionsText);
    updateQuestions(quizId, (questions) => [...questions, ...restoredQuestions]);
  }

  function removeQuiz(quizId: string): () => void {
    const questionsStore = getQuestionsStore(quizId);
    const questionsText = questionsStore.exportItem();
    const previousEntries = indexStore.getState().entries;

    removeLegacyQuiz(quizId);
    const otherEntries = previousEntries.filter(({ id }) => id !== quizId);
    const isRemoved = indexStore.setState({ entries: otherEntries });
    if (isRemoved) questionsStore.removeState();

    return () => {
      if (isRemoved) restoreQuestions(quizId, questionsText);
      indexStore.setState(({ entries }) => ({
        entries: restoreRecord(entries, previousEntries, quizId),
      }));
      syncCounts(quizId);
    };
  }

  return { readQuestions, addQuiz, updateEntry, updateQuestions, syncCounts, removeQuiz };
}
