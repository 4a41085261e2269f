import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { ListRow } from '@Components/Lists/ListRow';
import { Sheet, type SheetVisibility } from '@Components/Overlays/Sheet';
import { useServices } from '@Contexts/ServicesContext';
import { useQuizActions } from '@Hooks/Learning/useQuizzes';
import type { Quiz } from '@Types/quiz';
import { exportQuiz } from '@Utils/Learning/Quiz/exportQuiz';
import { showToast } from '@Utils/toast';

export function QuizMenu({ quiz, isOpen, onClose }: SheetVisibility & { quiz: Quiz }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const { share } = useServices();
  const { deleteQuiz } = useQuizActions();

  function openTitleEditor(): void {
    onClose();
    navigation.navigate('QuizTitleEditor', { quizId: quiz.id });
  }

  function shareQuiz(): void {
    onClose();
    share.shareCsvFile(exportQuiz(quiz)).catch(() => showToast(t('quiz.exportFailed')));
  }

  function deleteAndLeave(): void {
    deleteQuiz(quiz);
    navigation.goBack();
  }

  return (
    <Sheet title={t('quiz.options')} isOpen={isOpen} onClose={onClose}>
      <ListRow icon="create-outline" title={t('quiz.rename')} onPress={openTitleEditor} />
      {quiz.questions.length > 0 && (
        <ListRow
          icon="share-outline"
          title={t('quiz.export')}
          subtitle={t('quiz.exportDetail')}
          onPress={shareQuiz}
        />
      )}
      <Button
        variant="destructive"
        icon="trash-outline"
        label={t('quiz.delete')}
        onPress={deleteAndLeave}
      />
    </Sheet>
  );
}
