import type { Question, Quiz, QuizIndexEntry } from '@Types/quiz';
import { haveSameQuestions, listUnchangedAnswerIds } from '@Utils/Learning/Quiz/questions';
import { restoreRecord } from '@Utils/restoreRecord';

import type { Store } from '../Core/store';
import { legacyQuizzesStore } from './legacyQuizzes';
import { defineProgressStore, defineQuestionsStore, quizIndexStore } from './quizStores';
import { removeStudyData, retainStudyData, type StoreGetter } from './studyData';

/** Orders its writes so that, after a crash, no index entry refers to missing questions. */
export interface QuizLibrary {
  readQuestions: (quizId: string) => Question[];
  /** Returns false, and adds nothing, if the storage rejects the questions. */
  addQuiz: (quiz: Quiz) => boolean;
  updateEntry: (quizId: string, changes: Partial<QuizIndexEntry>) => void;
  /** Also drops the last score and the progress that no longer describe the questions. */
  updateQuestions: (quizId: string, update: (questions: Question[]) => Question[]) => void;
  /** Copies `questionCount` and `unparsedCount` from the quiz's own store to the index. */
  syncCounts: (quizId: string) => void;
  /** Returns a function that restores the question, its progress and the last score. */
  removeQuestion: (quizId: string, questionId: string) => () => void;
  /** Returns a function that restores the quiz, its progress and its unparsed questions. */
  removeQuiz: (quizId: string) => () => void;
}

/** An incomplete `migrateLegacyQuizzes` would otherwise copy the quiz again. */
function removeLegacyQuiz(getStore: StoreGetter, quizId: string): void {
  const legacyStore = getStore(legacyQuizzesStore);
  const { quizzes } = legacyStore.getState();
  const otherQuizzes = quizzes.filter(({ id }) => id !== quizId);
  if (otherQuizzes.length < quizzes.length) legacyStore.setState({ quizzes: otherQuizzes });
}

export function createQuizLibrary(getStore: StoreGetter): QuizLibrary {
  const indexStore = getStore(quizIndexStore);

  function getQuestionsStore(quizId: string): Store<{ questions: Question[] }> {
    return getStore(defineQuestionsStore(quizId));
  }

  function findEntry(quizId: string): QuizIndexEntry | undefined {
    return indexStore.getState().entries.find(({ id }) => id === quizId);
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
    const entry = findEntry(quizId);
    if (!entry) return;
    const questionCount = readQuestions(quizId).length;
    const unparsedCount = getQuestionsStore(quizId).getUnparsedCount();
    if (entry.questionCount !== questionCount || entry.unparsedCount !== unparsedCount) {
      updateEntry(quizId, { questionCount, unparsedCount });
    }
  }

  function updateQuestions(quizId: string, update: (questions: Question[]) => Question[]): void {
    const previousQuestions = readQuestions(quizId);
    const questions = update(previousQuestions);
    getQuestionsStore(quizId).setState({ questions });
    retainStudyData(getStore, quizId, listUnchangedAnswerIds(previousQuestions, questions));
    if (!haveSameQuestions(previousQuestions, questions)) updateEntry(quizId, { lastScore: null });
    syncCounts(quizId);
  }

  function removeQuestion(quizId: string, questionId: string): () => void {
    const progressStore = getStore(defineProgressStore(quizId));
    const previousRecords = progressStore.getState().records;
    const previousQuestions = readQuestions(quizId);
    const lastScore = findEntry(quizId)?.lastScore ?? null;
    updateQuestions(quizId, (questions) => questions.filter(({ id }) => id !== questionId));

    return () => {
      const questions = restoreRecord(readQuestions(quizId), previousQuestions, questionId);
      const records = restoreRecord(progressStore.getState().records, previousRecords, questionId);
      updateQuestions(quizId, () => questions);
      progressStore.setState({ records });
      if (haveSameQuestions(previousQuestions, questions)) updateEntry(quizId, { lastScore });
    };
  }

  function restoreQuestions(quizId: string, questionsText: string): void {
    // The deletion of a question can be undone while its quiz is deleted.
    const restoredQuestions = readQuestions(quizId);
    getQuestionsStore(quizId).importItem(questionsText);
    getQuestionsStore(quizId).setState({
      questions: [...readQuestions(quizId), ...restoredQuestions],
    });
  }

  function removeQuiz(quizId: string): () => void {
    const questionsStore = getQuestionsStore(quizId);
    const questionsText = questionsStore.exportItem();
    const previousEntries = indexStore.getState().entries;

    removeLegacyQuiz(getStore, quizId);
    const otherEntries = previousEntries.filter(({ id }) => id !== quizId);
    const isRemoved = indexStore.setState({ entries: otherEntries });
    const restoreStudy = isRemoved ? removeStudyData(getStore, quizId) : undefined;
    if (isRemoved) questionsStore.removeState();

    return () => {
      if (isRemoved) restoreQuestions(quizId, questionsText);
      restoreStudy?.();
      indexStore.setState(({ entries }) => ({
        entries: restoreRecord(entries, previousEntries, quizId),
      }));
      syncCounts(quizId);
    };
  }

  return {
    readQuestions,
    addQuiz,
    updateEntry,
    updateQuestions,
    syncCounts,
    removeQuestion,
    removeQuiz,
  };
}
