import { useState } from 'react';

import { useStore, useStoreState } from '@Contexts/useStore';
import { useAnswerRecorder, useToday } from '@Hooks/Learning/useStudy';
import { defineProgressStore, defineRoundStore, quizIndexStore } from '@Stores/Learning/quizStores';
import type { Question, QuestionProgress, Quiz, RoundItem } from '@Types/quiz';
import { selectRound } from '@Utils/Learning/Quiz/schedule';

import { useQuestionOrder } from './useQuestionOrder';
import { type QuizRunControls, type RunState, useQuizRun } from './useQuizRun';

interface StudyRoundControls extends QuizRunControls {
  /** The progress of the current question before its answer in this round. */
  progress: QuestionProgress | undefined;
  startNextRound: () => void;
}

/** Returns null if no question of `items` remains to be answered. */
function restoreRound(items: RoundItem[], allQuestions: Question[]): RunState | null {
  const questionsById = new Map(allQuestions.map((question) => [question.id, question]));
  const knownItems = items.filter(({ id }) => questionsById.has(id));
  const questions = knownItems.flatMap(({ id }) => questionsById.get(id) ?? []);
  const attempts = knownItems.flatMap(({ attempt }) => attempt ?? []);
  return attempts.length < questions.length ? { questions, attempts } : null;
}

/** Resumes the stored round or selects a new one, and stores each attempt. */
export function useStudyRound(quiz: Quiz): StudyRoundControls {
  const today = useToday();
  const orderQuestions = useQuestionOrder();
  const recordAnswer = useAnswerRecorder();
  const roundSize = useStoreState(quizIndexStore, (state) => state.roundSize);
  const roundStore = useStore(defineRoundStore(quiz.id));
  const records = useStoreState(defineProgressStore(quiz.id), (state) => state.records);
  const [initialRecords, setInitialRecords] = useState(records);

  const selectQuestions = (): Question[] =>
    selectRound(orderQuestions(quiz.questions), records, { roundSize, today });
  const run = useQuizRun(() => {
    const storedRound = restoreRound(roundStore.getState().items, quiz.questions);
    return storedRound ?? { questions: selectQuestions(), attempts: [] };
  });
  const { question } = run;

  function startRun(questions: Question[]): void {
    setInitialRecords(records);
    run.startRun(questions);
  }

  return {
    ...run,
    progress: initialRecords.find(({ id }) => id === question?.id),
    startRun,
    startNextRound: () => startRun(selectQuestions()),
    addAttempt: (attempt) => {
      if (!question) return;
      const attempts = [...run.attempts, attempt];
      const items = run.questions.map(({ id }, index) => ({ id, attempt: attempts[index] }));
      recordAnswer(quiz.id, question.id, attempt.isCorrect);
      if (attempts.length < items.length) roundStore.setState({ items });
      else roundStore.removeState();
      run.addAttempt(attempt);
    },
  };
}
