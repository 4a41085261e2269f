import type { ReactNode } from 'react';

import { useQuiz } from '@Hooks/Learning/useQuizzes';
import type { ScreenProps } from '@Types/navigation';

import { ScoredRun } from './Components/ScoredRun';
import { StudyRound } from './Components/StudyRound';

export function QuizRun({ route }: ScreenProps<'QuizRun'>): ReactNode {
  const { quizId, isRound, unsavedQuiz } = route.params;
  const quiz = useQuiz(quizId);
  if (quiz && isRound) return <StudyRound quiz={quiz} />;
  return <ScoredRun quiz={quiz} unsavedQuiz={unsavedQuiz} />;
}
