import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import type { Quiz } from '@Types/quiz';
import { showToast } from '@Utils/toast';

import { useScoredRun } from '../hooks/useScoredRun';
import { QuestionView } from './QuestionView';
import { ResultsView } from './ResultsView';
import { RetryButton } from './RetryButton';

export function ScoredRun({ quiz }: { quiz: Quiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const run = useScoredRun(quiz);

  function saveQuiz(): void {
    if (run.saveQuiz()) showToast(t('results.saved', { title: quiz.title }));
  }

  if (!run.question) {
    return (
      <ResultsView
        title={t('results.title')}
        run={run}
        headerActions={
          <IconButton icon="refresh" label={t('results.restart')} onPress={run.restartRun} />
        }
      >
        <RetryButton run={run} />
        {!run.isSaved && (
          <Button
            variant="secondary"
            icon="bookmark-outline"
            label={t('results.save')}
            onPress={saveQuiz}
          />
        )}
      </ResultsView>
    );
  }

  return (
    <>
      <QuestionView question={run.question} run={run} />
      <DiscardGuard
        hasChanges={run.attempts.length > 0 && run.attempts.length < run.questions.length}
        isFinished={false}
        texts={t('run.leave', { returnObjects: true })}
      />
    </>
  );
}
