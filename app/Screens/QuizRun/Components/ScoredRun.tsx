import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { IconButton } from '@Components/Controls/IconButton';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { useQuizActions } from '@Hooks/Learning/useQuizzes';
import { useAnswerRecorder } from '@Hooks/Learning/useStudy';
import type { Attempt, QuestionContent, Quiz, QuizContent, QuizScore } from '@Types/quiz';
import { showToast } from '@Utils/toast';

import { useQuestionOrder } from '../hooks/useQuestionOrder';
import { computeScore, useQuizRun } from '../hooks/useQuizRun';
import { QuestionView } from './QuestionView';
import { ResultsView } from './ResultsView';
import { RetryButton } from './RetryButton';

interface ScoredRunProps {
  quiz: Quiz | undefined;
  /** Replaces `quiz` for a quiz that is not in the library. */
  unsavedQuiz: QuizContent | undefined;
}

/** Asks every question once, and sets the quiz's last score. */
export function ScoredRun({ quiz, unsavedQuiz }: ScoredRunProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const [quizId, setQuizId] = useState(quiz?.id);
  const [lastScore, setLastScore] = useState<QuizScore | null>(null);
  const { createQuiz, updateEntry } = useQuizActions();
  const recordAnswer = useAnswerRecorder();
  const orderQuestions = useQuestionOrder();
  const allQuestions: (QuestionContent & { id?: string })[] =
    (quiz ?? unsavedQuiz)?.questions ?? [];
  const run = useQuizRun(() => ({ questions: orderQuestions(allQuestions), attempts: [] }));
  const question = run.questions[run.questionIndex];

  function recordAttempt(attempt: Attempt): void {
    const attempts = [...run.attempts, attempt];
    run.addAttempt(attempt);
    if (quiz && question?.id) recordAnswer(quiz.id, question.id, attempt.isCorrect);
    if (attempts.length < allQuestions.length) return;
    const score = computeScore(attempts);
    setLastScore(score);
    if (quizId) updateEntry(quizId, { lastScore: score });
  }

  function saveQuiz(content: QuizContent): void {
    const newQuizId = createQuiz(content);
    if (!newQuizId) return;
    updateEntry(newQuizId, { lastScore });
    setQuizId(newQuizId);
    showToast(t('results.saved', { title: content.title }));
  }

  if (!question) {
    const restartRun = (): void => run.startRun(orderQuestions(allQuestions));
    return (
      <ResultsView
        title={t('results.title')}
        run={run}
        headerActions={
          <IconButton icon="refresh" label={t('results.restart')} onPress={restartRun} />
        }
      >
        <RetryButton run={run} />
        {unsavedQuiz && !quizId && (
          <Button
            variant="secondary"
            icon="bookmark-outline"
            label={t('results.save')}
            onPress={() => saveQuiz(unsavedQuiz)}
          />
        )}
      </ResultsView>
    );
  }

  return (
    <>
      <QuestionView question={question} run={run} onAttempt={recordAttempt} />
      <DiscardGuard
        hasChanges={run.attempts.length > 0 && run.attempts.length < run.questions.length}
        isFinished={false}
        texts={t('run.leave', { returnObjects: true })}
      />
    </>
  );
}
