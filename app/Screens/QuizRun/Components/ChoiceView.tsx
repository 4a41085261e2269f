import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import type { ChoiceMark } from '@Components/Learning/ChoiceLine';
import { QuestionHelp } from '@Components/Learning/QuestionHelp';
import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { Attempt, ChoiceQuestion } from '@Types/quiz';
import { isLongText, splitPrompt } from '@Utils/Learning/Quiz/questionFormat';
import { getAnswerText } from '@Utils/Learning/Quiz/questions';

import { ChoiceButton } from './ChoiceButton';

interface ChoiceViewProps {
  question: ChoiceQuestion;
  attempt: Attempt | undefined;
  isLast: boolean;
  onAttempt: (attempt: Attempt) => void;
  onNext: () => void;
}

export function ChoiceView({
  question,
  attempt,
  isLast,
  onAttempt,
  onNext,
}: ChoiceViewProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const { system } = useServices();
  const { isMotionReduced } = useTheme();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const answerOffsetRef = useRef(0);
  const { text, codedText } = splitPrompt(question.prompt);
  // A choice that is identical to the answer is also correct.
  const isAnswer = (index: number): boolean => question.choices[index] === getAnswerText(question);

  function getChoiceMark(index: number): ChoiceMark {
    if (isAnswer(index)) return 'correct';
    return index === attempt?.chosenIndex ? 'wrong' : 'unmarked';
  }

  function chooseAnswer(index: number): void {
    const answerSentence = t('run.answerIs', { answer: getAnswerText(question) });
    system.playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(
      isAnswer(index) ? t('run.correct') : `${t('run.wrong')}. ${answerSentence}`,
    );
    onAttempt({ chosenIndex: index, isCorrect: isAnswer(index) });
  }

  function recordAnswerOffset({ nativeEvent }: LayoutChangeEvent): void {
    answerOffsetRef.current = nativeEvent.layout.y;
  }

  /** Scrolls toward the feedback, but never past the correct choice. */
  function revealFeedback(): void {
    if (!attempt) return;
    scrollRef.current?.scrollTo({ y: answerOffsetRef.current, animated: !isMotionReduced });
  }

  return (
    <>
      <ScrollView
        ref={scrollRef}
        contentContainerStyle={styles.column}
        onContentSizeChange={revealFeedback}
      >
        <Heading variant={isLongText(text) ? 'heading' : 'title'}>{text}</Heading>
        {codedText !== '' && (
          <Card>
            <AppText variant="mono">{codedText}</AppText>
          </Card>
        )}
        {question.choices.map((choice, index) => (
          <View
            key={index}
            onLayout={index === question.answerIndex ? recordAnswerOffset : undefined}
          >
            <ChoiceButton
              index={index}
              text={choice}
              mark={attempt && getChoiceMark(index)}
              onPress={() => chooseAnswer(index)}
            />
          </View>
        ))}
        {attempt && (
          <Card title={t(attempt.isCorrect ? 'run.correct' : 'run.wrong')} style={styles.feedback}>
            {question.explanation !== '' && (
              <AppText color="textSecondary">{question.explanation}</AppText>
            )}
            <QuestionHelp question={question} />
          </Card>
        )}
      </ScrollView>
      <View style={styles.column}>
        <Button
          label={t(isLast ? 'run.finish' : 'run.next')}
          isDisabled={!attempt}
          onPress={onNext}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(() => ({
  column: { ...CONTENT_COLUMN, gap: SPACING.md, paddingVertical: SPACING.md },
  feedback: { gap: SPACING.xs, paddingBottom: SPACING.sm },
}));
