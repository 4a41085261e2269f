import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';

import type { QuizRunControls } from '../hooks/useQuizRun';

/** Starts a run of the missed questions, if there are any. */
export function RetryButton({ run }: { run: QuizRunControls }): ReactNode {
  const { t } = useTranslation('quizzes');
  const missedQuestions = run.questions.filter((_, index) => !run.attempts[index]?.isCorrect);
  if (missedQuestions.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="repeat"
      label={t('results.retry', { count: missedQuestions.length })}
      onPress={() => run.startRun(missedQuestions)}
    />
  );
}
