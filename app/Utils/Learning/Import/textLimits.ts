import { FILE_LIMITS } from '@Constants/learningLimits';

/** Normalization is quadratic in the length of a run of marks. Unicode's stream-safe limit is 30. */
const MARK_RUN_PATTERN = /\p{M}{31}/u;

export type LimitFailure = 'tooManyLines' | 'lineTooLong' | 'tooManyMarks';

export function findExceededLimit(text: string): LimitFailure | undefined {
  const lines = text.split(/\r\n?|[\n\f\u2028\u2029]/, FILE_LIMITS.lineCount + 1);
  if (lines.length > FILE_LIMITS.lineCount) return 'tooManyLines';
  if (lines.some(({ length }) => length > FILE_LIMITS.lineLength)) return 'lineTooLong';
  return MARK_RUN_PATTERN.test(text) ? 'tooManyMarks' : undefined;
}
