import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { WrapRow } from '@Components/Layout/WrapRow';
import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { createStyles } from '@Contexts/ThemeContext';
import { useBottomInset } from '@Hooks/useBottomInset';
import type { QuestionContent } from '@Types/quiz';
import { isFlashcard } from '@Utils/Learning/Quiz/questions';

import type { QuizRunControls } from '../hooks/useQuizRun';
import { ChoiceView } from './ChoiceView';
import { FlashcardView } from './FlashcardView';
import { RunHeader } from './RunHeader';

interface QuestionViewProps extends PropsWithChildren {
  question: QuestionContent;
  run: QuizRunControls;
  /** When a flashcard that the user knows is due again. */
  nextReviewText?: string;
}

/** `children` form a row above the question. */
export function QuestionView({
  question,
  run,
  nextReviewText,
  children,
}: QuestionViewProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const number = run.questionIndex + 1;

  function gradeFlashcard(isCorrect: boolean): void {
    run.addAttempt({ isCorrect });
    run.showNextQuestion();
  }

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <RunHeader number={number} questionCount={run.questions.length} />
      {children && <WrapRow style={styles.status}>{children}</WrapRow>}
      {isFlashcard(question) ? (
        <FlashcardView
          key={number}
          flashcard={question}
          nextReviewText={nextReviewText}
          onGrade={gradeFlashcard}
        />
      ) : (
        <ChoiceView
          key={number}
          question={question}
          attempt={run.attempts[run.questionIndex]}
          isLast={number === run.questions.length}
          onAttempt={run.addAttempt}
          onNext={run.showNextQuestion}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  status: { ...CONTENT_COLUMN, flexShrink: 0, paddingVertical: SPACING.xs },
}));
