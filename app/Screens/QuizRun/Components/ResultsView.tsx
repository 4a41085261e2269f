import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { Heading } from '@Components/Heading';
import { ScreenFrame } from '@Components/Layout/Screen';
import { ScreenList } from '@Components/Layout/ScreenList';
import type { QuestionContent } from '@Types/quiz';

import { type Attempt, computeScore, isCorrect } from '../hooks/useQuizRun';
import { AttemptCard } from './AttemptCard';
import { ScoreRing } from './ScoreRing';

interface ResultsViewProps {
  attempts: Attempt[];
  onRetry: (missedQuestions: QuestionContent[]) => void;
  onRestart: () => void;
  /** Set for a quiz that is not in the library. */
  onSave?: () => void;
}

export function ResultsView({ attempts, onRetry, onRestart, onSave }: ResultsViewProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const missedAttempts = attempts.filter((attempt) => !isCorrect(attempt));
  return (
    <ScreenFrame
      title={t('results.title')}
      headerActions={<IconButton icon="refresh" label={t('results.restart')} onPress={onRestart} />}
      footer={<Button label={t('results.done')} onPress={navigation.goBack} />}
    >
      <ScreenList
        hasFooter
        data={[...missedAttempts, ...attempts.filter(isCorrect)]}
        renderItem={({ item }) => <AttemptCard attempt={item} />}
        ListHeaderComponent={
          <>
            <ScoreRing score={computeScore(attempts)} />
            {missedAttempts.length > 0 && (
              <Button
                variant="secondary"
                icon="repeat"
                label={t('results.retry', { count: missedAttempts.length })}
                onPress={() => onRetry(missedAttempts.map(({ question }) => question))}
              />
            )}
            {onSave && (
              <Button
                variant="secondary"
                icon="bookmark-outline"
                label={t('results.save')}
                onPress={onSave}
              />
            )}
            <Heading>{t('results.review')}</Heading>
          </>
        }
      />
    </ScreenFrame>
  );
}
