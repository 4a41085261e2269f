import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FILE_LIMITS, MAX_QUESTION_COUNT } from '@Constants/learningLimits';
import type { QuizFileFailure } from '@Utils/Learning/Import/pickQuizFile';

import { Notice } from '../Notice';

export function FileFailureNotice({ failure }: { failure: QuizFileFailure }): ReactNode {
  const { t } = useTranslation('quizzes');
  const message = t(`fileFailures.${failure}`, { ...FILE_LIMITS, max: MAX_QUESTION_COUNT });
  return <Notice isActionResult icon="document-outline" message={message} />;
}
