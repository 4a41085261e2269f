import { type ComponentRef, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Button } from '@Components/Controls/Button';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import type { ChoiceMark } from '@Components/Learning/ChoiceLine';
import { QuestionHelp } from '@Components/Learning/QuestionHelp';
import { CONTENT_COLUMN, SPACING } from '@Constants/layout';
import { useServices } from '@Contexts/ServicesContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { useBottomInset } from '@Hooks/useBottomInset';
import type { QuestionContent } from '@Types/quiz';
import { splitPrompt } from '@Utils/Learning/Quiz/questionFormat';

import { type Attempt, isCorrect } from '../hooks/useQuizRun';
import { ChoiceButton } from './ChoiceButton';
import { RunHeader, type RunProgress } from './RunHeader';

/** A longer prompt uses a smaller font. */
const MAX_TITLE_LENGTH = 140;

interface QuestionViewProps extends RunProgress {
  question: QuestionContent;
  attempt: Attempt | undefined;
  onChoose: (chosenIndex: number) => void;
  onNext: () => void;
}

function getChoiceMark({ question, chosenIndex }: Attempt, index: number): ChoiceMark {
  if (index === question.answerIndex) return 'correct';
  return index === chosenIndex ? 'wrong' : 'unmarked';
}

export function QuestionView({
  question,
  attempt,
  onChoose,
  onNext,
  ...progress
}: QuestionViewProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const { system } = useServices();
  const { isMotionReduced } = useTheme();
  const bottomInset = useBottomInset();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const { text, codedText } = splitPrompt(question.prompt);
  const answerSentence = t('run.answerIs', { answer: question.choices[question.answerIndex] });

  function chooseAnswer(index: number): void {
    system.playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(
      index === question.answerIndex ? t('run.correct') : `${t('run.wrong')}. ${answerSentence}`,
    );
    onChoose(index);
  }

  return (
    <View style={styles.screen}>
      <RunHeader {...progress} />
      <ScrollView
        key={progress.number}
        ref={scrollRef}
        contentContainerStyle={styles.column}
        onContentSizeChange={() =>
          attempt && scrollRef.current?.scrollToEnd({ animated: !isMotionReduced })
        }
      >
        <Heading variant={text.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>{text}</Heading>
        {codedText !== '' && (
          <Card>
            <AppText variant="mono">{codedText}</AppText>
          </Card>
        )}
        {question.choices.map((choice, index) => (
          <ChoiceButton
            key={index}
            text={choice}
            mark={attempt && getChoiceMark(attempt, index)}
            onPress={() => chooseAnswer(index)}
          />
        ))}
        {attempt && (
          <Card title={t(isCorrect(attempt) ? 'run.correct' : 'run.wrong')} style={styles.feedback}>
            <AppText color="textSecondary">{question.explanation || answerSentence}</AppText>
            <QuestionHelp question={question} />
          </Card>
        )}
      </ScrollView>
      <View style={[styles.column, { marginBottom: bottomInset }]}>
        <Button
          label={t(progress.number === progress.questionCount ? 'run.finish' : 'run.next')}
          isDisabled={!attempt}
          onPress={onNext}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...CONTENT_COLUMN, gap: SPACING.md, paddingVertical: SPACING.md },
  feedback: { gap: SPACING.xs, paddingBottom: SPACING.sm },
}));
