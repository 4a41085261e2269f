import { StackActions } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@Components/Controls/Button';
import { DiscardGuard } from '@Components/Forms/DiscardGuard';
import { Screen } from '@Components/Layout/Screen';
import { QuestionFields } from '@Components/Learning/QuestionFields';
import { useErrorScroll } from '@Hooks/Learning/useErrorScroll';
import { useQuestionForm } from '@Hooks/Learning/useQuestionForm';
import type { ScreenProps } from '@Types/navigation';
import type { QuestionContent } from '@Types/quiz';
import { getQuestionKind } from '@Utils/Learning/Quiz/questions';

/** Edits one question of an import, and returns it in the `corrections` of `QuizImport`. */
export function QuizImportEditor({
  navigation,
  route,
}: ScreenProps<'QuizImportEditor'>): ReactNode {
  const { rowNumber, question, corrections } = route.params;
  const { t } = useTranslation('quizzes');
  const form = useQuestionForm({ ...question, kind: getQuestionKind(question) });
  const { scrollRef, recordLayout, scrollToError } = useErrorScroll();
  const [correction, setCorrection] = useState<QuestionContent | null>(null);

  // The navigation follows the render that disables `DiscardGuard`.
  useEffect(() => {
    if (!correction) return;
    const params = { corrections: { ...corrections, [rowNumber]: correction } };
    navigation.dispatch(StackActions.popTo('QuizImport', params, { merge: true }));
  }, [correction, corrections, navigation, rowNumber]);

  function saveAndClose(): void {
    Keyboard.dismiss();
    void form.handleSubmit((content) => setCorrection(content), scrollToError)();
  }

  return (
    <Screen
      title={t('question.edit')}
      scrollRef={scrollRef}
      footer={<Button label={t('question.save')} onPress={saveAndClose} />}
    >
      <QuestionFields form={form} recordLayout={recordLayout} />
      <DiscardGuard hasChanges={form.isDirty && !correction} isFinished={false} />
    </Screen>
  );
}
