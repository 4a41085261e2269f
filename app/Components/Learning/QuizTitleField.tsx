import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@Components/Forms/TextField';
import { MAX_QUIZ_TITLE_LENGTH } from '@Constants/learningLimits';

type QuizTitleFieldProps = Omit<ComponentProps<typeof TextField>, 'label'> & { isInvalid: boolean };

export function QuizTitleField({ isInvalid, ...fieldProps }: QuizTitleFieldProps): ReactNode {
  const { t } = useTranslation('quizzes');
  return (
    <TextField
      label={t('titleEditor.label')}
      placeholder={t('titleEditor.placeholder')}
      returnKeyType="done"
      errorMessage={
        isInvalid ? t('titleEditor.invalid', { max: MAX_QUIZ_TITLE_LENGTH }) : undefined
      }
      {...fieldProps}
    />
  );
}
