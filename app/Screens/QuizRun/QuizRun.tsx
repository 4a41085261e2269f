import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { useStoreState } from '@Contexts/useStore';
import { useQuiz, useQuizActions } from '@Hooks/Learning/useQuizzes';
import { quizIndexStore } from '@Stores/Learning/quizStores';
import type { ScreenProps } from '@Types/navigation';
import type { QuizContent, QuizScore } from '@Types/quiz';
import { showToast } from '@Utils/toast';

import { QuestionView } from './Components/QuestionView';
import { ResultsView } from './Components/ResultsView';
import { useQuizRun } from './hooks/useQuizRun';

export function QuizRun({ route }: ScreenProps<'QuizRun'>): ReactNode {
  const { unsavedQuiz } = route.params;
  const { t } = useTranslation('quizzes');
  const [quizId, setQuizId] = useState(route.params.quizId);
  const [lastScore, setLastScore] = useState<QuizScore | null>(null);
  const allQuestions = (useQuiz(quizId) ?? unsavedQuiz)?.questions ?? [];
  const { createQuiz, updateEntry } = useQuizActions();
  const run = useQuizRun(allQuestions, {
    isShuffled: useStoreState(quizIndexStore, (state) => state.isShuffled),
    onScore: (score) => {
      setLastScore(score);
      if (quizId) updateEntry(quizId, { lastScore: score });
    },
  });
  const question = run.questions[run.questionIndex];

  function saveQuiz(content: QuizContent): void {
    const newQuizId = createQuiz(content);
    if (!newQuizId) return;
    updateEntry(newQuizId, { lastScore });
    setQuizId(newQuizId);
    showToast(t('results.saved', { title: content.title }));
  }

  if (!question) {
    return (
      <ResultsView
        attempts={run.attempts}
        onRetry={run.startRun}
        onRestart={() => run.startRun(allQuestions)}
        onSave={unsavedQuiz && !quizId ? () => saveQuiz(unsavedQuiz) : undefined}
      />
    );
  }

  return (
    <>
      <QuestionView
        question={question}
        number={run.questionIndex + 1}
        questionCount={run.questions.length}
        attempt={run.attempts[run.questionIndex]}
        onChoose={run.chooseAnswer}
        onNext={run.showNextQuestion}
      />
      <DiscardGuard
        hasChanges={run.attempts.length > 0 && run.attempts.length < run.questions.length}
        isFinished={false}
        texts={t('run.leave', { returnObjects: true })}
      />
    </>
  );
}
