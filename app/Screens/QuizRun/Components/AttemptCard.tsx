import type { ReactNode } from 'react';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { ChoiceLine } from '@Components/Learning/ChoiceLine';
import { QuestionHelp } from '@Components/Learning/QuestionHelp';
import { SPACING } from '@Constants/layout';
import { splitPrompt } from '@Utils/Learning/Quiz/questionFormat';

import { type Attempt, isCorrect } from '../hooks/useQuizRun';

export function AttemptCard({ attempt }: { attempt: Attempt }): ReactNode {
  const { question, chosenIndex } = attempt;
  const { text, codedText } = splitPrompt(question.prompt);
  const isMissed = !isCorrect(attempt);
  return (
    <Card style={{ gap: SPACING.sm }}>
      <AppText variant="label">{text}</AppText>
      {codedText !== '' && (
        <AppText variant="mono" color="textSecondary">
          {codedText}
        </AppText>
      )}
      {isMissed && <ChoiceLine mark="wrong" text={question.choices[chosenIndex] ?? ''} />}
      <ChoiceLine mark="correct" text={question.choices[question.answerIndex] ?? ''} />
      {question.explanation !== '' && (
        <AppText variant="caption" color="textSecondary">
          {question.explanation}
        </AppText>
      )}
      {isMissed && <QuestionHelp question={question} />}
    </Card>
  );
}
