import type { ImportEntry } from '@Types/quiz';
import { NO_ANSWER } from '@Utils/Learning/Quiz/choices';

/** True when the user can complete the entry by choosing its answer. */
export function isOnlyAnswerMissing({ problem }: ImportEntry): boolean {
  return (
    problem === 'missingAnswer' || problem === 'unknownAnswer' || problem === 'ambiguousAnswer'
  );
}

export function isEntryReady(entry: ImportEntry): boolean {
  return !entry.problem || (isOnlyAnswerMissing(entry) && entry.answerIndex !== NO_ANSWER);
}
