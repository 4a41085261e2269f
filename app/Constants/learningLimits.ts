export const MAX_QUIZ_TITLE_LENGTH = 80;
export const MAX_QUESTION_COUNT = 2000;
export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 6;
/** Applies to a prompt, to a choice and to an explanation. */
export const MAX_QUESTION_TEXT_LENGTH = 4000;
export const FILE_LIMITS = { byteCount: 10 * 1024 * 1024, lineCount: 100_000, lineLength: 100_000 };
export const MAX_AI_TEXT_LENGTH = 4000;
export const AI_DAILY_LIMIT = 20;

export const ROUND_SIZES = [10, 20, 'all'] as const;
export type RoundSize = (typeof ROUND_SIZES)[number];
