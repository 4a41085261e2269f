import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Card } from '@Components/Layout/Card';
import { ChoiceLine } from '@Components/Learning/ChoiceLine';
import { QuestionHelp } from '@Components/Learning/QuestionHelp';
import { SPACING } from '@Constants/layout';
import type { Attempt, QuestionContent } from '@Types/quiz';
import { splitPrompt } from '@Utils/Learning/Quiz/questionFormat';
import { getAnswerText, isFlashcard } from '@Utils/Learning/Quiz/questions';

interface AttemptCardProps {
  question: QuestionContent;
  attempt: Attempt;
}

export function AttemptCard({ question, attempt }: AttemptCardProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const { isCorrect, chosenIndex } = attempt;
  const { text, codedText } = splitPrompt(question.prompt);
  const choiceQuestion = isFlashcard(question) ? undefined : question;
  const chosenText = chosenIndex === undefined ? undefined : choiceQuestion?.choices[chosenIndex];
  return (
    <Card style={{ gap: SPACING.sm }}>
      <AppText variant="label">{text}</AppText>
      {codedText !== '' && (
        <AppText variant="mono" color="textSecondary">
          {codedText}
        </AppText>
      )}
      {!isCorrect && chosenText !== undefined && (
        <ChoiceLine mark="wrong" index={chosenIndex} text={chosenText} />
      )}
      {choiceQuestion ? (
        <ChoiceLine
          mark="correct"
          index={choiceQuestion.answerIndex}
          text={getAnswerText(question)}
        />
      ) : (
        <>
          <AppText>{getAnswerText(question)}</AppText>
          <AppText variant="captionStrong" color={isCorrect ? 'green' : 'red'}>
            {t(isCorrect ? 'flashcard.knew' : 'flashcard.missed')}
          </AppText>
        </>
      )}
      {question.explanation !== '' && (
        <AppText variant="caption" color="textSecondary">
          {question.explanation}
        </AppText>
      )}
      {!isCorrect && <QuestionHelp question={question} />}
    </Card>
  );
}
