/** Spaced repetition in whole days. Dates are local, as YYYY-MM-DD. */

import { fsrs, Rating } from 'ts-fsrs';

import { DAY_MS } from '@Constants/durations';
import type { RoundSize } from '@Constants/learningLimits';
import type { QuestionProgress } from '@Types/quiz';

/** In the order in which a round selects questions. */
const STUDY_STATUSES = ['missed', 'due', 'new', 'learned'] as const;

type StudyStatus = (typeof STUDY_STATUSES)[number];

export interface StudyCounts {
  /** Includes missed questions. */
  dueCount: number;
  learnedCount: number;
  newCount: number;
  /** Null unless every question is learned. */
  nextReviewInDays: number | null;
}

const scheduler = fsrs();

export function countDays(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the progress after an answer. A missed question is due again on the same day. */
export function scheduleReview(
  previous: QuestionProgress | undefined,
  isCorrect: boolean,
  today: string,
): Omit<QuestionProgress, 'id'> {
  // `reviewDate` is in the future after a change of the clock or the time zone.
  const elapsedDays = previous ? Math.max(0, countDays(previous.reviewDate, today)) : 0;
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const { stability, difficulty } = scheduler.next_state(previous ?? null, elapsedDays, rating);
  const intervalDays = isCorrect ? scheduler.next_interval(stability, elapsedDays) : 0;
  const dueDate = addDays(today, intervalDays);
  return { stability, difficulty, reviewDate: today, dueDate, isMissed: !isCorrect };
}

export function getStudyStatus(progress: QuestionProgress | undefined, today: string): StudyStatus {
  if (!progress) return 'new';
  if (progress.isMissed) return 'missed';
  return progress.dueDate <= today ? 'due' : 'learned';
}

export function countStatuses(
  records: QuestionProgress[],
  questionCount: number,
  today: string,
): StudyCounts {
  const learnedCount = records.filter(
    (record) => getStudyStatus(record, today) === 'learned',
  ).length;
  const isAllLearned = learnedCount > 0 && learnedCount === questionCount;
  return {
    dueCount: records.length - learnedCount,
    learnedCount,
    newCount: Math.max(0, questionCount - records.length),
    nextReviewInDays: isAllLearned
      ? Math.min(...records.map(({ dueDate }) => countDays(today, dueDate)))
      : null,
  };
}

export function getRoundLength(roundSize: RoundSize, questionCount: number): number {
  return roundSize === 'all' ? questionCount : Math.min(roundSize, questionCount);
}

/** Orders by status, then by due date, then as in `questions`. */
export function selectRound<Item extends { id: string }>(
  questions: Item[],
  records: QuestionProgress[],
  { roundSize, today }: { roundSize: RoundSize; today: string },
): Item[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return questions
    .map((question) => {
      const record = recordsById.get(question.id);
      const rank = STUDY_STATUSES.indexOf(getStudyStatus(record, today));
      return { question, rank, dueInDays: countDays(today, record?.dueDate ?? today) };
    })
    .sort((first, second) => first.rank - second.rank || first.dueInDays - second.dueInDays)
    .slice(0, getRoundLength(roundSize, questions.length))
    .map(({ question }) => question);
}
