import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Chip } from '@Components/Controls/Chip';
import { Card } from '@Components/Layout/Card';
import { WrapRow } from '@Components/Layout/WrapRow';
import { ChoiceLine } from '@Components/Learning/ChoiceLine';
import { SPACING } from '@Constants/layout';
import { MAX_QUESTION_TEXT_LENGTH } from '@Constants/learningLimits';
import type { ImportEntry } from '@Types/quiz';
import { truncateText } from '@Utils/text';

import { isEntryReady, isOnlyAnswerMissing } from '../entryStatus';

// After an unclosed quote, one cell holds the rest of the file.
const MAX_EXCERPT_LENGTH = 120;

interface EntryCardProps {
  entry: ImportEntry;
  onChooseAnswer: (answerIndex: number) => void;
}

export function EntryCard({ entry, onChooseAnswer }: EntryCardProps): ReactNode {
  const { rowNumber, problem, choices, answerIndex } = entry;
  const { t } = useTranslation('quizzes');
  const isReady = isEntryReady(entry);
  const isUsable = isReady || isOnlyAnswerMissing(entry);
  const answerText = truncateText(entry.answerText, MAX_EXCERPT_LENGTH);

  return (
    <Card style={{ gap: SPACING.sm }}>
      <AppText variant="captionStrong" color={isReady ? 'textSecondary' : 'orange'}>
        {t(isReady ? 'import.row' : 'import.skippedRow', { rowNumber })}
      </AppText>
      {entry.prompt !== '' && (
        <AppText variant="label">
          {isUsable ? entry.prompt : truncateText(entry.prompt, MAX_EXCERPT_LENGTH)}
        </AppText>
      )}
      {problem && (
        <AppText color="textSecondary">
          {t(`import.problems.${problem}`, { answerText, max: MAX_QUESTION_TEXT_LENGTH })}
        </AppText>
      )}
      {isOnlyAnswerMissing(entry) && (
        <WrapRow variant="chips">
          {choices.map((choice, index) => (
            <Chip
              key={index}
              label={choice}
              isSelected={index === answerIndex}
              onPress={() => onChooseAnswer(index)}
            />
          ))}
        </WrapRow>
      )}
      {!problem &&
        choices.map((choice, index) => (
          <ChoiceLine
            key={index}
            text={choice}
            mark={index === answerIndex ? 'correct' : 'unmarked'}
          />
        ))}
      {isUsable && entry.explanation !== '' && (
        <AppText variant="caption" color="textSecondary">
          {entry.explanation}
        </AppText>
      )}
    </Card>
  );
}
