import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { Heading } from '@Components/Heading';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import { computeScore } from '@Utils/Learning/Quiz/score';

import type { RunState } from '../hooks/useQuizRun';
import { AttemptCard } from './AttemptCard';
import { ScoreRing } from './ScoreRing';

interface ResultsViewProps extends PropsWithChildren {
  title: string;
  run: RunState;
  headerActions?: ReactNode;
}

/** `children` go between the score and the review, in which missed questions come first. */
export function ResultsView({ run, children, ...headerProps }: ResultsViewProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const results = run.questions
    .flatMap((question, index) => {
      const attempt = run.attempts[index];
      return attempt ? [{ question, attempt }] : [];
    })
    .sort((first, second) => Number(first.attempt.isCorrect) - Number(second.attempt.isCorrect));
  return (
    <ScreenFrame
      {...headerProps}
      footer={<Button label={t('results.done')} onPress={navigation.goBack} />}
    >
      <ScreenList
        hasFooter
        data={results}
        renderItem={({ item }) => <AttemptCard {...item} />}
        ListHeaderComponent={
          <>
            <ScoreRing score={computeScore(run.attempts)} />
            {children}
            <Heading>{t('results.review')}</Heading>
          </>
        }
      />
    </ScreenFrame>
  );
}
