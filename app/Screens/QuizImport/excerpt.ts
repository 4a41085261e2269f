import { MAX_CHOICE_COUNT, MAX_QUESTION_TEXT_LENGTH } from '@Constants/learningLimits';
import type { QuestionContent } from '@Types/quiz';
import { isFlashcard } from '@Utils/Learning/Quiz/questions';
import { exceedsLength, truncateText } from '@Utils/text';

const DEFAULT_MAX_LENGTH = 120;

/** Bounds text from a file, in which one cell can hold megabytes after an unclosed quote. */
export function formatExcerpt(text: string, maxLength = DEFAULT_MAX_LENGTH): string {
  return exceedsLength(text, maxLength) ? `${truncateText(text, maxLength)}…` : text;
}

/** Bounds a question at twice its limits, so that an invalid one can be shown and stays invalid. */
export function truncateQuestion(question: QuestionContent): QuestionContent {
  const truncateField = (text: string): string => formatExcerpt(text, 2 * MAX_QUESTION_TEXT_LENGTH);
  const texts = {
    prompt: truncateField(question.prompt),
    explanation: truncateField(question.explanation),
  };
  if (isFlashcard(question)) return { ...texts, answer: truncateField(question.answer) };
  const choices = question.choices.slice(0, 2 * MAX_CHOICE_COUNT).map(truncateField);
  return { ...texts, choices, answerIndex: question.answerIndex };
}
