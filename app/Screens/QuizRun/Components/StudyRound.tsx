import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { Button } from '@Components/Controls/Button';
import { Card } from '@Components/Layout/Card';
import { StudyProgress } from '@Components/Learning/StudyProgress';
import { SPACING } from '@Constants/layout';
import { useStudyCounts, useToday } from '@Hooks/Learning/useStudy';
import type { Quiz, QuizIndexEntry } from '@Types/quiz';
import { formatNextReview, formatStudyStatus } from '@Utils/Learning/Quiz/studyFormat';

import { useStudyRound } from '../hooks/useStudyRound';
import { QuestionView } from './QuestionView';
import { ResultsView } from './ResultsView';
import { RetryButton } from './RetryButton';

export function StudyRound({ quiz }: { quiz: Quiz & QuizIndexEntry }): ReactNode {
  const { t } = useTranslation('quizzes');
  const today = useToday();
  const counts = useStudyCounts(quiz);
  const round = useStudyRound(quiz);

  if (!round.question) {
    const missedCount = round.attempts.filter(({ isCorrect }) => !isCorrect).length;
    const remainingCount = counts.dueCount + counts.newCount;
    return (
      <ResultsView title={t('study.finished')} run={round}>
        <Card title={quiz.title} style={{ gap: SPACING.xs }}>
          <StudyProgress counts={counts} />
        </Card>
        <RetryButton run={round} />
        {remainingCount > missedCount && (
          <Button
            variant="secondary"
            icon="play"
            label={t('study.next')}
            onPress={round.startNextRound}
          />
        )}
      </ResultsView>
    );
  }

  return (
    <QuestionView
      question={round.question}
      run={round}
      nextReviewText={formatNextReview(round.progress, today)}
    >
      <Badge hue="purple" label={formatStudyStatus(round.progress, today)} />
      <AppText variant="caption" color="textSecondary" numberOfLines={1}>
        {quiz.title}
      </AppText>
    </QuestionView>
  );
}
