import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Button';
import { Card } from '@Components/Card';
import { QuizSummary } from '@Components/Learning/QuizSummary';
import { Notice } from '@Components/Notice';
import { EmptyState } from '@Components/States/EmptyState';
import { SwitchRow } from '@Components/SwitchRow';
import { SPACING } from '@Constants/layout';
import { MAX_QUESTION_COUNT } from '@Constants/learningLimits';
import { quizzesStore } from '@Stores/quizzesStore';
import { useStore, useStoreState } from '@Stores/useStore';
import type { Quiz } from '@Types/quiz';

/** Everything above the list of questions. */
export function QuizOverview({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const store = useStore(quizzesStore);
  const isShuffled = useStoreState(quizzesStore, (state) => state.isShuffled);
  const questionCount = quiz.questions.length;
  const isFull = questionCount >= MAX_QUESTION_COUNT;

  const addButton = (
    <Button
      variant={questionCount === 0 ? 'primary' : 'secondary'}
      icon="add"
      label={t('quiz.addQuestion')}
      isDisabled={isFull}
      onPress={() => navigation.navigate('QuestionEditor', { quizId: quiz.id })}
    />
  );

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
      {isFull && <Notice message={t('quiz.full', { max: MAX_QUESTION_COUNT })} />}
      {questionCount === 0 ? (
        <EmptyState
          icon="help"
          hue="purple"
          message={t('quiz.empty')}
          detail={t('quiz.emptyDetail')}
        >
          {addButton}
        </EmptyState>
      ) : (
        addButton
      )}
    </>
  );
}
