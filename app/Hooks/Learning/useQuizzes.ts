import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@Contexts/ServicesContext';
import { useStoreState } from '@Contexts/useStore';
import { useUnparsedCount } from '@Hooks/useUnparsedCount';
import { legacyQuizzesStore } from '@Stores/Learning/legacyQuizzes';
import type { QuizLibrary } from '@Stores/Learning/quizLibrary';
import { defineQuestionsStore, quizIndexStore } from '@Stores/Learning/quizStores';
import type {
  Question,
  QuestionContent,
  Quiz,
  QuizContent,
  QuizIndexEntry,
  SourceKind,
} from '@Types/quiz';
import { abbreviateName, showToast } from '@Utils/toast';

import { useQuizLibrary } from './useQuizLibrary';

export function useQuizIndex(): QuizIndexEntry[] {
  // Migrates the legacy quizzes before the index is read.
  useQuizLibrary();
  return useStoreState(quizIndexStore, (state) => state.entries);
}

/** Counts the quizzes and questions that do not parse, without reading any question. */
export function useUnparsedQuizDataCount(): number {
  const questionCount = useQuizIndex().reduce((sum, entry) => sum + entry.unparsedCount, 0);
  return questionCount + useUnparsedCount([quizIndexStore, legacyQuizzesStore]);
}

/** Returns undefined if `quizId` is omitted or unknown. */
export function useQuiz(quizId = ''): (Quiz & QuizIndexEntry) | undefined {
  const library = useQuizLibrary();
  const entry = useQuizIndex().find(({ id }) => id === quizId);
  const questionsStore = useMemo(() => defineQuestionsStore(quizId), [quizId]);
  const questions = useStoreState(questionsStore, (state) => state.questions);

  // The counts are outdated after a crash between two writes, or once more questions parse.
  useEffect(() => library.syncCounts(quizId), [library, quizId]);

  return useMemo(() => entry && { ...entry, questions }, [entry, questions]);
}

interface QuizActions extends Pick<QuizLibrary, 'addQuiz' | 'updateEntry' | 'updateQuestions'> {
  /** Assigns the IDs, and stores nothing. */
  buildQuiz: (content: QuizContent, sourceKind?: SourceKind) => Quiz;
  /** Returns the ID of the new quiz, or null if the storage rejects it. */
  createQuiz: (content: QuizContent, sourceKind?: SourceKind) => string | null;
  addQuestions: (quizId: string, contents: QuestionContent[], sourceKind: SourceKind) => void;
  replaceQuestion: (quizId: string, question: Question) => void;
  /** Shows a toast with Undo. */
  deleteQuiz: (quiz: Quiz) => void;
  /** Shows a toast with Undo. */
  deleteQuestion: (quiz: Quiz, question: Question) => void;
}

export function useQuizActions(): QuizActions {
  const { t } = useTranslation(['quizzes', 'common']);
  const { clock, system } = useServices();
  const { addQuiz, removeQuiz, removeQuestion, updateEntry, updateQuestions } = useQuizLibrary();

  function createQuestions(contents: QuestionContent[], sourceKind: SourceKind): Question[] {
    return contents.map((content) => ({ ...content, id: system.createUuid(), sourceKind }));
  }

  function buildQuiz({ title, questions }: QuizContent, sourceKind: SourceKind = 'text'): Quiz {
    return {
      id: system.createUuid(),
      title,
      createdAt: new Date(clock.getTime()).toISOString(),
      questions: createQuestions(questions, sourceKind),
      lastScore: null,
    };
  }

  function showUndoToast(message: string, onPress: () => void): void {
    showToast(message, { label: t('common:actions.undo'), onPress });
  }

  return {
    addQuiz,
    updateEntry,
    updateQuestions,
    buildQuiz,
    createQuiz: (content, sourceKind) => {
      const quiz = buildQuiz(content, sourceKind);
      return addQuiz(quiz) ? quiz.id : null;
    },
    addQuestions: (quizId, contents, sourceKind) =>
      updateQuestions(quizId, (questions) => [
        ...questions,
        ...createQuestions(contents, sourceKind),
      ]),
    replaceQuestion: (quizId, question) =>
      updateQuestions(quizId, (questions) =>
        questions.map((other) => (other.id === question.id ? question : other)),
      ),
    deleteQuiz: (quiz) => {
      const restoreQuiz = removeQuiz(quiz.id);
      showUndoToast(t('quiz.deleted', { name: abbreviateName(quiz.title) }), restoreQuiz);
    },
    deleteQuestion: (quiz, question) => {
      const restoreQuestion = removeQuestion(quiz.id, question.id);
      showUndoToast(
        t('question.deleted', { name: abbreviateName(question.prompt) }),
        restoreQuestion,
      );
    },
  };
}
