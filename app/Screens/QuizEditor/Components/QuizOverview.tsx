import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@Components/Layout/Card';
import { QuizSummary } from '@Components/Learning/QuizSummary';
import { StudyProgress } from '@Components/Learning/StudyProgress';
import { EmptyState } from '@Components/States/EmptyState';
import { UnparsedDataNotice } from '@Components/UnparsedDataNotice';
import { SPACING } from '@Constants/layout';
import { useStudyCounts } from '@Hooks/Learning/useStudy';
import type { Quiz, QuizIndexEntry } from '@Types/quiz';

import { AddQuestionButton } from './AddQuestionButton';
import { StudyOptions } from './StudyOptions';

export function QuizOverview({ quiz }: { quiz: Quiz & QuizIndexEntry }): ReactNode {
  const { t } = useTranslation('quizzes');
  const counts = useStudyCounts(quiz);
  const questionCount = quiz.questions.length;

  return (
    <>
      <Card style={{ padding: SPACING.md }}>
        <QuizSummary quiz={quiz}>
          {counts.newCount < questionCount && <StudyProgress counts={counts} />}
        </QuizSummary>
      </Card>
      <UnparsedDataNotice count={quiz.unparsedCount} />
      {questionCount === 0 ? (
        <EmptyState icon="help" hue="purple" message={t('quiz.empty')} />
      ) : (
        <>
          <StudyOptions quiz={quiz} />
          <AddQuestionButton quiz={quiz} />
        </>
      )}
    </>
  );
}
