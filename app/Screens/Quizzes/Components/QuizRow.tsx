import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@Components/Badge';
import { IconButton } from '@Components/Controls/IconButton';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ActionRow } from '@Components/Learning/ActionRow';
import { QuizSummary } from '@Components/Learning/QuizSummary';
import { StudyProgress } from '@Components/Learning/StudyProgress';
import { SPACING } from '@Constants/layout';
import { useRoundPosition, useStudyCounts } from '@Hooks/Learning/useStudy';
import type { QuizIndexEntry } from '@Types/quiz';

export function QuizRow({ quiz }: { quiz: QuizIndexEntry }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const counts = useStudyCounts(quiz);
  const position = useRoundPosition(quiz.id);
  return (
    <ActionRow
      onPress={() => navigation.navigate('QuizEditor', { quizId: quiz.id })}
      actions={
        quiz.questionCount > 0 && (
          <IconButton
            variant="accent"
            icon="play"
            label={t(position ? 'library.resume' : 'library.start', { title: quiz.title })}
            onPress={() => navigation.navigate('QuizRun', { quizId: quiz.id, isRound: true })}
            style={{ margin: SPACING.sm }}
          />
        )
      }
    >
      <QuizSummary quiz={quiz}>
        {counts.newCount < quiz.questionCount && <StudyProgress counts={counts} />}
        {position && (
          <WrapRow style={{ marginTop: SPACING.xs }}>
            <Badge variant="tinted" hue="purple" label={t('study.paused', { ...position })} />
          </WrapRow>
        )}
      </QuizSummary>
    </ActionRow>
  );
}
