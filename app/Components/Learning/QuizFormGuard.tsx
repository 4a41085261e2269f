import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { DiscardGuard } from '@Components/Forms/DiscardGuard';

interface QuizFormGuardProps {
  hasChanges: boolean;
  isNewQuiz: boolean;
  /** Null until the form is saved. */
  savedQuizId: string | null;
}

/** A `DiscardGuard` that, after a new quiz is saved, opens that quiz instead of going back. */
export function QuizFormGuard({
  hasChanges,
  isNewQuiz,
  savedQuizId,
}: QuizFormGuardProps): ReactNode {
  const navigation = useNavigation();
  const isSaved = savedQuizId !== null;

  useEffect(() => {
    if (isNewQuiz && savedQuizId) {
      navigation.dispatch(StackActions.replace('QuizEditor', { quizId: savedQuizId }));
    }
  }, [isNewQuiz, navigation, savedQuizId]);

  return <DiscardGuard hasChanges={hasChanges && !isSaved} isFinished={isSaved && !isNewQuiz} />;
}
