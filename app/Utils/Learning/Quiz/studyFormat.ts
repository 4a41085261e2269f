import { i18n } from '@Locales/i18n';
import type { QuestionProgress } from '@Types/quiz';
import { formatLongWeekday, formatMonthAndDay } from '@Utils/timeFormat';

import { countDays, getStudyStatus, scheduleReview } from './schedule';

function formatMiss(date: string, today: string): string {
  const elapsedDays = countDays(date, today);
  if (elapsedDays <= 0) return i18n.t('quizzes:study.statuses.missed');
  if (elapsedDays === 1) return i18n.t('quizzes:study.missedYesterday');
  return i18n.t('quizzes:study.missedOn', {
    day: elapsedDays < 7 ? formatLongWeekday(date) : formatMonthAndDay(date),
  });
}

/** Says why a question is in the round, as in "Missed on Tuesday". */
export function formatStudyStatus(progress: QuestionProgress | undefined, today: string): string {
  if (progress?.isMissed) return formatMiss(progress.reviewDate, today);
  return i18n.t(`quizzes:study.statuses.${getStudyStatus(progress, today)}`);
}

/** Says when a question is due after a correct answer today, as in "In 4 days". */
export function formatNextReview(progress: QuestionProgress | undefined, today: string): string {
  const { dueDate } = scheduleReview(progress, true, today);
  return i18n.t('quizzes:study.interval', { count: countDays(today, dueDate) });
}
