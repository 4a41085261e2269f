import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { Notice } from '@Components/Notice';
import { MAX_QUESTION_COUNT } from '@Constants/learningLimits';
import type { Quiz } from '@Types/quiz';

/** Renders the limit message instead of the button at the maximum question count. */
export function AddQuestionButton({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  if (quiz.questions.length >= MAX_QUESTION_COUNT) {
    return <Notice message={t('quiz.full', { max: MAX_QUESTION_COUNT })} />;
  }
  return (
    <Button
      variant={quiz.questions.length === 0 ? 'primary' : 'secondary'}
      icon="add"
      label={t('quiz.addQuestion')}
      onPress={() => navigation.navigate('QuestionEditor', { quizId: quiz.id })}
    />
  );
}
