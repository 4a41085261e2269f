import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { RowFrame } from '@Components/Lists/RowFrame';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { useQuizActions } from '@Hooks/Learning/useQuizzes';
import type { Quiz } from '@Types/quiz';
import { moveItem } from '@Utils/arrays';

interface QuestionMenuProps extends SheetVisibility {
  quiz: Quiz;
  index: number;
}

export function QuestionMenu({ quiz, index, isOpen, onClose }: QuestionMenuProps): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const { updateQuestions, deleteQuestion } = useQuizActions();
  const question = quiz.questions[index];
  const moves = [
    { label: t('question.moveToTop'), icon: 'arrow-up', toIndex: 0 },
    { label: t('common:actions.moveUp'), icon: 'chevron-up', toIndex: index - 1 },
    { label: t('common:actions.moveDown'), icon: 'chevron-down', toIndex: index + 1 },
    { label: t('question.moveToBottom'), icon: 'arrow-down', toIndex: quiz.questions.length - 1 },
  ] as const;

  function moveAndClose(toIndex: number): void {
    onClose();
    updateQuestions(quiz.id, (questions) => moveItem(questions, index, toIndex));
  }

  function deleteAndClose(): void {
    onClose();
    if (question) deleteQuestion(quiz, question);
  }

  // The controls are disabled while the sheet closes, when `index` is already another question's.
  return (
    <Sheet
      title={t('question.numberBySource.text', { number: index + 1 })}
      isOpen={isOpen}
      onClose={onClose}
    >
      {moves
        .filter(({ toIndex }) => toIndex !== index && quiz.questions[toIndex])
        .map(({ label, icon, toIndex }) => (
          <RowFrame
            key={icon}
            icon={icon}
            title={label}
            aria-label={label}
            disabled={!isOpen}
            onPress={() => moveAndClose(toIndex)}
          />
        ))}
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('question.delete')}
        isDisabled={!isOpen}
        onPress={deleteAndClose}
      />
    </Sheet>
  );
}
