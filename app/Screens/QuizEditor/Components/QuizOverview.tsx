import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@Components/Layout/Card';
import { QuizSummary } from '@Components/Learning/QuizSummary';
import { SwitchRow } from '@Components/Lists/SwitchRow';
import { EmptyState } from '@Components/States/EmptyState';
import { SPACING } from '@Constants/layout';
import { useStore, useStoreState } from '@Contexts/useStore';
import { quizzesStore } from '@Stores/quizzesStore';
import type { Quiz } from '@Types/quiz';

import { AddQuestionButton } from './AddQuestionButton';

/** Everything above the list of questions. */
export function QuizOverview({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const store = useStore(quizzesStore);
  const isShuffled = useStoreState(quizzesStore, (state) => state.isShuffled);
  const questionCount = quiz.questions.length;

  return (
    <>
      <Card style={{ padding: SPACING.md }}>
        <QuizSummary quiz={quiz} />
      </Card>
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
