import { useState } from 'react';

import { useQuizActions, useQuizIndex } from '@Hooks/Learning/useQuizzes';
import { useAnswerRecorder } from '@Hooks/Learning/useStudy';
import type { Attempt, Question, Quiz, QuizScore } from '@Types/quiz';
import { computeScore } from '@Utils/Learning/Quiz/score';

import { useQuestionOrder } from './useQuestionOrder';
import { type QuizRunControls, useQuizRun } from './useQuizRun';

interface ScoredRunControls extends QuizRunControls {
  isSaved: boolean;
  restartRun: () => void;
  /** Adds the quiz to the library with its score and answers. False if the storage rejects it. */
  saveQuiz: () => boolean;
}

/** Asks every question once, and sets the last score. `quiz` need not be in the library. */
export function useScoredRun(quiz: Quiz): ScoredRunControls {
  const { addQuiz, updateEntry } = useQuizActions();
  const recordAnswer = useAnswerRecorder();
  const orderQuestions = useQuestionOrder();
  const isSaved = useQuizIndex().some(({ id }) => id === quiz.id);
  const [unsavedAnswers, setUnsavedAnswers] = useState<{ id: string; isCorrect: boolean }[]>([]);
  const [unsavedScore, setUnsavedScore] = useState<QuizScore | null>(null);
  const run = useQuizRun(() => ({ questions: orderQuestions(quiz.questions), attempts: [] }));

  function storeAnswer({ id }: Question, { isCorrect }: Attempt): void {
    if (isSaved) recordAnswer(quiz.id, id, isCorrect);
    else setUnsavedAnswers([...unsavedAnswers, { id, isCorrect }]);
  }

  function storeScore(lastScore: QuizScore): void {
    if (isSaved) updateEntry(quiz.id, { lastScore });
    else setUnsavedScore(lastScore);
  }

  return {
    ...run,
    isSaved,
    restartRun: () => run.startRun(orderQuestions(quiz.questions)),
    addAttempt: (attempt) => {
      if (!run.question) return;
      const attempts = [...run.attempts, attempt];
      storeAnswer(run.question, attempt);
      if (attempts.length === quiz.questions.length) storeScore(computeScore(attempts));
      run.addAttempt(attempt);
    },
    saveQuiz: () => {
      if (!addQuiz({ ...quiz, lastScore: unsavedScore })) return false;
      unsavedAnswers.forEach(({ id, isCorrect }) => recordAnswer(quiz.id, id, isCorrect));
      return true;
    },
  };
}
