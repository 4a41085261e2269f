import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { useStoreState } from '@Contexts/useStore';
import { useRoundPosition } from '@Hooks/Learning/useStudy';
import { quizIndexStore } from '@Stores/Learning/quizStores';
import type { Quiz } from '@Types/quiz';
import { getRoundLength } from '@Utils/Learning/Quiz/schedule';

/** Starts a round, or resumes the unfinished one. */
export function StudyButton({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const position = useRoundPosition(quiz.id);
  const roundSize = useStoreState(quizIndexStore, (state) => state.roundSize);
  const count = getRoundLength(roundSize, quiz.questions.length);
  return (
    <Button
      icon="play"
      label={position ? t('study.resume', { ...position }) : t('study.start', { count })}
      onPress={() => navigation.navigate('QuizRun', { quizId: quiz.id, isRound: true })}
    />
  );
}
