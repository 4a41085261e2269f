import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@Components/Controls/Button';
import type { AviationReport } from '@Types/aviation';
import { buildReportQuiz } from '@Utils/Learning/Quiz/reportQuiz';

/** Renders nothing when `buildReportQuiz` yields no question. */
export function QuizFromReportButton({ report }: { report: AviationReport }): ReactNode {
  const { t } = useTranslation('quizzes');
  const navigation = useNavigation();
  const unsavedQuiz = useMemo(() => buildReportQuiz(report), [report]);
  if (!unsavedQuiz || unsavedQuiz.questions.length === 0) return null;
  return (
    <Button
      variant="secondary"
      icon="school-outline"
      label={t('report.start')}
      onPress={() => navigation.navigate('QuizRun', { unsavedQuiz })}
    />
  );
}
