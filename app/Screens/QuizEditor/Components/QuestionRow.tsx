import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/Controls/IconButton';
import { ActionRow } from '@Components/Learning/ActionRow';
import type { Question } from '@Types/quiz';
import { splitPrompt } from '@Utils/Learning/Quiz/questionFormat';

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
        {t(`question.numberBySource.${question.sourceKind}`, { number })}
      </AppText>
      <AppText numberOfLines={3}>{splitPrompt(question.prompt).text}</AppText>
    </ActionRow>
  );
}
