import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { ActionRow } from '@Components/Learning/ActionRow';
import type { Question } from '@Types/quiz';
import { splitPrompt } from '@Utils/Learning/Quiz/questionFormat';
import { hasIdenticalChoices, isFlashcard, listAnswerTexts } from '@Utils/Learning/Quiz/questions';
import { joinDetails } from '@Utils/text';

interface QuestionRowProps {
  question: Question;
  number: number;
  dragHandle: ReactNode;
  onEdit: () => void;
  onOpenMenu: () => void;
}

/** Omits the answer, because the user sees this list before each run. */
export function QuestionRow({
  question,
  number,
  dragHandle,
  onEdit,
  onOpenMenu,
}: QuestionRowProps): ReactNode {
  const { t } = useTranslation('quizzes');
  return (
    <ActionRow
      onPress={onEdit}
      actions={
        <>
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t('question.options', { number })}
            onPress={onOpenMenu}
          />
          {dragHandle}
        </>
      }
    >
      <AppText variant="captionStrong" color="purple">
        {joinDetails([
          t(`question.numberBySource.${question.sourceKind}`, { number }),
          isFlashcard(question) && t('flashcard.tag'),
        ])}
      </AppText>
      <AppText numberOfLines={3}>{splitPrompt(question.prompt).text}</AppText>
      {hasIdenticalChoices(listAnswerTexts(question)) && (
        <AppText variant="captionStrong" color="orange">
          {t('question.identicalChoices')}
        </AppText>
      )}
    </ActionRow>
  );
}
