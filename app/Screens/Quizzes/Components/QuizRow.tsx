import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@Components/Controls/IconButton';
import { ActionRow } from '@Components/Learning/ActionRow';
import { QuizSummary } from '@Components/Learning/QuizSummary';
import { SPACING } from '@Constants/layout';
import type { QuizIndexEntry } from '@Types/quiz';

export function QuizRow({ quiz }: { quiz: QuizIndexEntry }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  return (
    <ActionRow
      onPress={() => navigation.navigate('QuizEditor', { quizId: quiz.id })}
      actions={
        quiz.questionCount > 0 && (
          <IconButton
            variant="accent"
            icon="play"
            label={t('library.start', { title: quiz.title })}
            onPress={() => navigation.navigate('QuizRun', { quizId: quiz.id })}
            style={{ margin: SPACING.sm }}
          />
        )
      }
    >
      <QuizSummary quiz={quiz} />
    </ActionRow>
  );
}
