import { useState } from 'react';

import type { Attempt, Question } from '@Types/quiz';

export interface RunState {
  questions: Question[];
  /** The attempts at the first questions, in the same order. */
  attempts: Attempt[];
}

export interface QuizRunControls extends RunState {
  /** Undefined when the run is finished. */
  question: Question | undefined;
  questionIndex: number;
  addAttempt: (attempt: Attempt) => void;
  showNextQuestion: () => void;
  startRun: (questions: Question[]) => void;
}

export function useQuizRun(createRun: () => RunState): QuizRunControls {
  const [run, setRun] = useState(createRun);
  const [questionIndex, setQuestionIndex] = useState(run.attempts.length);
  return {
    ...run,
    question: run.questions[questionIndex],
    questionIndex,
    addAttempt: (attempt) => setRun({ ...run, attempts: [...run.attempts, attempt] }),
    showNextQuestion: () => setQuestionIndex(questionIndex + 1),
    startRun: (questions) => {
      setRun({ questions, attempts: [] });
      setQuestionIndex(0);
    },
  };
}
