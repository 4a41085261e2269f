import { useTranslation } from 'react-i18next';

import { useServices } from '@Contexts/ServicesContext';
import { useStore, useStoreState } from '@Contexts/useStore';
import { quizzesStore } from '@Stores/quizzesStore';
import type { Question, QuestionContent, Quiz, QuizContent, SourceKind } from '@Types/quiz';
import { insertItem } from '@Utils/arrays';
import { showToast } from '@Utils/toast';

export function useQuiz(quizId: string | undefined): Quiz | undefined {
  return useStoreState(quizzesStore, ({ quizzes }) => quizzes.find(({ id }) => id === quizId));
}

interface QuizActions {
  /** Returns the ID of the new quiz. */
  createQuiz: (content: QuizContent, sourceKind?: SourceKind) => string;
  updateQuiz: (quizId: string, getChanges: (quiz: Quiz) => Partial<Quiz>) => void;
  addQuestions: (quizId: string, contents: QuestionContent[], sourceKind: SourceKind) => void;
  replaceQuestion: (quizId: string, question: Question) => void;
  /** Offers to restore the quiz at the same index. */
  deleteQuiz: (quiz: Quiz) => void;
  /** Offers to restore the question at the same index. */
  deleteQuestion: (quiz: Quiz, question: Question) => void;
}

export function useQuizActions(): QuizActions {
  const { t } = useTranslation(['quizzes', 'common']);
  const { clock, system } = useServices();
  const store = useStore(quizzesStore);

  function createQuestions(contents: QuestionContent[], sourceKind: SourceKind): Question[] {
    return contents.map(({ prompt, choices, answerIndex, explanation }) => {
      return { id: system.createUuid(), prompt, choices, answerIndex, explanation, sourceKind };
    });
  }

  function insertQuiz(quiz: Quiz, index: number): void {
    store.setState(({ quizzes }) => ({ quizzes: insertItem(quizzes, quiz, index) }));
  }

  function updateQuiz(quizId: string, getChanges: (quiz: Quiz) => Partial<Quiz>): void {
    store.setState(({ quizzes }) => ({
      quizzes: quizzes.map((quiz) =>
        quiz.id === quizId ? { ...quiz, ...getChanges(quiz) } : quiz,
      ),
    }));
  }

  function offerUndo(message: string, onPress: () => void): void {
    showToast(message, { label: t('common:actions.undo'), onPress });
  }

  return {
    updateQuiz,
    createQuiz: (content, sourceKind = 'text') => {
      const id = system.createUuid();
      const createdAt = new Date(clock.getTime()).toISOString();
      const questions = createQuestions(content.questions, sourceKind);
      insertQuiz({ id, title: content.title, createdAt, questions, lastScore: null }, 0);
      return id;
    },
    addQuestions: (quizId, contents, sourceKind) =>
      updateQuiz(quizId, ({ questions }) => ({
        questions: [...questions, ...createQuestions(contents, sourceKind)],
      })),
    replaceQuestion: (quizId, question) =>
      updateQuiz(quizId, ({ questions }) => ({
        questions: questions.map((other) => (other.id === question.id ? question : other)),
      })),
    deleteQuiz: (quiz) => {
      const { quizzes } = store.getState();
      store.setState({ quizzes: quizzes.filter(({ id }) => id !== quiz.id) });
      offerUndo(t('quiz.deleted'), () => insertQuiz(quiz, quizzes.indexOf(quiz)));
    },
    deleteQuestion: (quiz, question) => {
      updateQuiz(quiz.id, ({ questions }) => ({
        questions: questions.filter(({ id }) => id !== question.id),
      }));
      offerUndo(t('question.deleted'), () =>
        updateQuiz(quiz.id, ({ questions }) => ({
          questions: insertItem(questions, question, quiz.questions.indexOf(question)),
        })),
      );
    },
  };
}
