import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@Components/Forms/TextField';
import type { QuestionForm } from '@Hooks/Learning/useQuestionForm';

const INPUT_STYLE = { minHeight: 88 };

interface QuestionTextFieldProps {
  form: QuestionForm;
  name: 'prompt' | 'answer' | 'explanation';
}

export function QuestionTextField({ form, name }: QuestionTextFieldProps): ReactNode {
  const { t } = useTranslation('quizzes');
  return (
    <TextField
      multiline
      label={t(`question.${name}`)}
      placeholder={t(`question.${name}Placeholder`)}
      errorMessage={form.errors[name]?.message}
      value={form.values[name]}
      onChangeText={(text) => form.changeValues({ [name]: text })}
      style={INPUT_STYLE}
    />
  );
}
