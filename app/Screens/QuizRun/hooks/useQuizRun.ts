import { useState } from 'react';

import type { QuestionContent, QuizScore } from '@Types/quiz';

export interface Attempt {
  question: QuestionContent;
  chosenIndex: number;
}

interface RunState {
  questions: QuestionContent[];
  /** Equals the number of questions when the run is finished. */
  questionIndex: number;
  attempts: Attempt[];
}

interface QuizRunControls extends RunState {
  chooseAnswer: (chosenIndex: number) => void;
  showNextQuestion: () => void;
  startRun: (questions: QuestionContent[]) => void;
}

interface QuizRunOptions {
  isShuffled: boolean;
  /** Called on the last answer, except in a run of only some of the questions. */
  onScore: (score: QuizScore) => void;
}

export function isCorrect({ question, chosenIndex }: Attempt): boolean {
  return chosenIndex === question.answerIndex;
}

export function computeScore(attempts: Attempt[]): QuizScore {
  return { correctCount: attempts.filter(isCorrect).length, questionCount: attempts.length };
}

function shuffleItems<Item>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Choices keep their order, because one can refer to others, as in "Both of the above". */
export function useQuizRun(
  allQuestions: QuestionContent[],
  { isShuffled, onScore }: QuizRunOptions,
): QuizRunControls {
  const createRun = (questions: QuestionContent[]): RunState => ({
    questions: isShuffled ? shuffleItems(questions) : questions,
    questionIndex: 0,
    attempts: [],
  });
  const [run, setRun] = useState(() => createRun(allQuestions));

  function chooseAnswer(chosenIndex: number): void {
    const question = run.questions[run.questionIndex];
    if (!question) return;
    const attempts = [...run.attempts, { question, chosenIndex }];
    setRun({ ...run, attempts });
    if (attempts.length === allQuestions.length) onScore(computeScore(attempts));
  }

  return {
    ...run,
    chooseAnswer,
    showNextQuestion: () => setRun({ ...run, questionIndex: run.attempts.length }),
    startRun: (questions) => setRun(createRun(questions)),
  };
}
