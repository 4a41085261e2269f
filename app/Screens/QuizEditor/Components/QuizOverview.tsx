import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@Components/Layout/Card';
import { QuizSummary } from '@Components/Learning/QuizSummary';
import { SwitchRow } from '@Components/Lists/SwitchRow';
import { EmptyState } from '@Components/States/EmptyState';
import { UnparsedDataNotice } from '@Components/UnparsedDataNotice';
import { SPACING } from '@Constants/layout';
import { useStore, useStoreState } from '@Contexts/useStore';
import { quizIndexStore } from '@Stores/Learning/quizStores';
import type { Quiz, QuizIndexEntry } from '@Types/quiz';

import { AddQuestionButton } from './AddQuestionButton';

export function QuizOverview({ quiz }: { quiz: Quiz & QuizIndexEntry }): ReactNode {
  const { t } = useTranslation('quizzes');
  const store = useStore(quizIndexStore);
  const isShuffled = useStoreState(quizIndexStore, (state) => state.isShuffled);
  const questionCount = quiz.questions.length;

  return (
    <>
      <Card style={{ padding: SPACING.md }}>
        <QuizSummary quiz={quiz} />
      </Card>
      <UnparsedDataNotice count={quiz.unparsedCount} />
      {questionCount > 1 && (
        <SwitchRow
          icon="shuffle"
          title={t('quiz.shuffle')}
          value={isShuffled}
          onChange={(value) => store.setState({ isShuffled: value })}
        />
      )}
      {questionCount === 0 ? (
        <EmptyState
          icon="help"
          hue="purple"
          message={t('quiz.empty')}
          detail={t('quiz.emptyDetail')}
        />
      ) : (
        <AddQuestionButton quiz={quiz} />
      )}
    </>
  );
}
