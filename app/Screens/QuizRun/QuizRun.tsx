import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@Components/Layout/Screen';
import { useQuiz, useQuizActions } from '@Hooks/Learning/useQuizzes';
import type { ScreenProps } from '@Types/navigation';

import { ScoredRun } from './Components/ScoredRun';
import { StudyRound } from './Components/StudyRound';

export function QuizRun({ route }: ScreenProps<'QuizRun'>): ReactNode {
  const { quizId, isRound, unsavedQuiz } = route.params;
  const { t } = useTranslation('quizzes');
  const { buildQuiz } = useQuizActions();
  const savedQuiz = useQuiz(quizId);
  const [practiceQuiz] = useState(() => unsavedQuiz && buildQuiz(unsavedQuiz));

  if (savedQuiz && isRound) return <StudyRound quiz={savedQuiz} />;
  const quiz = savedQuiz ?? practiceQuiz;
  return quiz ? <ScoredRun quiz={quiz} /> : <Screen title={t('quiz.title')} />;
}
