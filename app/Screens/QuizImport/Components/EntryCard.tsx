import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { Touchable } from '@Components/Controls/Touchable';
import { Card } from '@Components/Layout/Card';
import { ChoiceLine } from '@Components/Learning/ChoiceLine';
import { RADIUS, SPACING } from '@Constants/layout';
import { MAX_QUESTION_TEXT_LENGTH } from '@Constants/learningLimits';
import { createStyles } from '@Contexts/ThemeContext';
import type { QuestionContent } from '@Types/quiz';
import type { ImportEntry } from '@Types/quizImport';
import { getChoiceLetter } from '@Utils/Learning/Quiz/choices';
import { hasIdenticalChoices, isFlashcard, listAnswerTexts } from '@Utils/Learning/Quiz/questions';
import { joinDetails } from '@Utils/text';

import { formatExcerpt, truncateQuestion } from '../excerpt';

interface EntryCardProps {
  /** The row or line in the file. */
  location: string;
  entry: ImportEntry;
  isCorrected: boolean;
  /** True while the answer depends on a format that the user has not chosen. */
  isPending: boolean;
  /** Called with undefined to discard the correction. */
  onCorrect: (question: QuestionContent | undefined) => void;
  onEdit: (question: QuestionContent) => void;
}

export function EntryCard({
  location,
  entry,
  isCorrected,
  isPending,
  onCorrect,
  onEdit,
}: EntryCardProps): ReactNode {
  const { t } = useTranslation('quizzes');
  const styles = useStyles();
  const { problem } = entry;
  const question = truncateQuestion(entry.question);
  const answerText = formatExcerpt(entry.answerText);
  const formatText = (text: string): string =>
    problem === 'textTooLong' || problem === 'unclosedQuote' ? formatExcerpt(text) : text;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText
          variant="captionStrong"
          color={problem ? 'orange' : 'textSecondary'}
          style={styles.location}
        >
          {joinDetails([
            location,
            isFlashcard(question) && !problem && t('flashcard.tag'),
            isCorrected && t('import.correctedTag'),
            problem && t(isPending ? 'import.pendingTag' : 'import.skippedTag'),
          ])}
        </AppText>
        {isCorrected && (
          <IconButton
            variant="plain"
            icon="arrow-undo-outline"
            label={t('import.reset', { location })}
            onPress={() => onCorrect(undefined)}
          />
        )}
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t('import.edit', { location })}
          onPress={() => onEdit(question)}
        />
      </View>
      {question.prompt !== '' && <AppText variant="label">{formatText(question.prompt)}</AppText>}
      {problem && (
        <AppText color="textSecondary">
          {t(`import.problems.${problem}`, { answerText, max: MAX_QUESTION_TEXT_LENGTH })}
        </AppText>
      )}
      {isFlashcard(question) ? (
        question.answer !== '' && (
          <ChoiceLine mark={problem ? 'unmarked' : 'correct'} text={formatText(question.answer)} />
        )
      ) : (
        <View role="radiogroup" aria-label={t('question.choices')}>
          {question.choices.map((text, index) => (
            <Touchable
              key={index}
              role="radio"
              aria-label={t('choiceName', {
                letter: getChoiceLetter(index),
                text: formatText(text),
              })}
              aria-checked={index === question.answerIndex}
              onPress={() => onCorrect({ ...question, answerIndex: index })}
              style={[styles.choice, index === question.answerIndex && styles.answer]}
            >
              <ChoiceLine
                index={index}
                text={formatText(text)}
                mark={index === question.answerIndex ? 'correct' : 'unmarked'}
              />
            </Touchable>
          ))}
        </View>
      )}
      {hasIdenticalChoices(listAnswerTexts(question)) && (
        <AppText variant="captionStrong" color="orange">
          {t('question.identicalChoices')}
        </AppText>
      )}
      {question.explanation !== '' && (
        <AppText variant="caption" color="textSecondary">
          {formatText(question.explanation)}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ hues }) => ({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
  location: { flex: 1 },
  choice: {
    justifyContent: 'center',
    marginHorizontal: -SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  answer: { backgroundColor: hues.green.tint },
}));
