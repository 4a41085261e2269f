import { useState } from 'react';

import type { Attempt, QuestionContent, QuizScore } from '@Types/quiz';

export interface RunState<Item = QuestionContent> {
  questions: Item[];
  /** The attempts at the first questions, in the same order. */
  attempts: Attempt[];
}

export interface QuizRunControls<Item = QuestionContent> extends RunState<Item> {
  /** Equals the number of questions when the run is finished. */
  questionIndex: number;
  addAttempt: (attempt: Attempt) => void;
  showNextQuestion: () => void;
  startRun: (questions: Item[]) => void;
}

export function computeScore(attempts: Attempt[]): QuizScore {
  const correctCount = attempts.filter(({ isCorrect }) => isCorrect).length;
  return { correctCount, questionCount: attempts.length };
}

export function useQuizRun<Item>(createRun: () => RunState<Item>): QuizRunControls<Item> {
  const [run, setRun] = useState(createRun);
  const [questionIndex, setQuestionIndex] = useState(run.attempts.length);
  return {
    ...run,
    questionIndex,
    addAttempt: (attempt) => setRun({ ...run, attempts: [...run.attempts, attempt] }),
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
    startRun: (questions) => {
      setRun({ questions, attempts: [] });
      setQuestionIndex(0);
    },
  };
}
