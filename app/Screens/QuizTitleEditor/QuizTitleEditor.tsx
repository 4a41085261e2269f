import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import { Screen } from '@Components/Layout/Screen';
import { QuizFormGuard } from '@Components/Learning/QuizFormGuard';
import { QuizTitleField } from '@Components/Learning/QuizTitleField';
import { useQuiz, useQuizActions } from '@Hooks/Learning/useQuizzes';
import type { ScreenProps } from '@Types/navigation';
import { quizTitleSchema } from '@Utils/Learning/Quiz/quizRules';

export function QuizTitleEditor({ route }: ScreenProps<'QuizTitleEditor'>): ReactNode {
  const { t } = useTranslation(['quizzes', 'common']);
  const quiz = useQuiz(route.params?.quizId);
  const { createQuiz, updateEntry } = useQuizActions();
  const [savedQuizId, setSavedQuizId] = useState<string | null>(null);
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { title: quiz?.title ?? '' },
  });
  const { field, fieldState } = useController({
    control,
    name: 'title',
    rules: { validate: (title) => quizTitleSchema.safeParse(title).success },
  });

  const saveTitle = handleSubmit((values) => {
    if (savedQuizId) return;
    const title = quizTitleSchema.parse(values.title);
    if (quiz) updateEntry(quiz.id, { title });
    setSavedQuizId(quiz?.id ?? createQuiz({ title, questions: [] }));
  });

  return (
    <Screen
      title={t(quiz ? 'quiz.rename' : 'library.new')}
      footer={
        <Button
          label={t(quiz ? 'common:actions.save' : 'titleEditor.create')}
          onPress={saveTitle}
        />
      }
    >
      <QuizTitleField
        autoFocus
        isInvalid={fieldState.invalid}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={() => saveTitle()}
      />
      <QuizFormGuard hasChanges={fieldState.isDirty} isNewQuiz={!quiz} savedQuizId={savedQuizId} />
    </Screen>
  );
}
