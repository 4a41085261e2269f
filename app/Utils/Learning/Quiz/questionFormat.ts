import { i18n } from '@Locales/i18n';
import type { QuestionContent } from '@Types/quiz';

import { getChoiceLetter } from './choices';
import { isFlashcard } from './questions';

/** Three or more groups of ASCII without lower case, one of which mixes letters and digits. */
const CODED_LINE_PATTERN = /^(?=.*(?:[A-Z]\d|\d[A-Z]))[!-`]+(?: [!-`]+){2,}$/;
const MAX_TITLE_LENGTH = 140;

/** A long prompt or answer is set in a smaller font. */
export function isLongText(text: string): boolean {
  return text.length > MAX_TITLE_LENGTH;
}

/** Separates the coded report that ends a prompt, so that it can be set in a monospaced font. */
export function splitPrompt(prompt: string): { text: string; codedText: string } {
  const lines = prompt.split('\n');
  const textLineCount = lines.findLastIndex((line) => !CODED_LINE_PATTERN.test(line.trim())) + 1;
  if (textLineCount === 0) return { text: prompt, codedText: '' };
  return {
    text: lines.slice(0, textLineCount).join('\n').trim(),
    codedText: lines.slice(textLineCount).join('\n'),
  };
}

/** Returns the text that Ask AI offers to send for a question, which can be unfinished. */
export function formatQuestionForAi(question: QuestionContent): string {
  if (isFlashcard(question)) {
    return [question.prompt, question.answer, '', i18n.t('quizzes:flashcard.aiRequest')].join('\n');
  }
  const { prompt, choices, answerIndex } = question;
  const choiceLines = choices.flatMap((choice, index) =>
    choice === '' ? [] : [`${getChoiceLetter(index)}) ${choice}`],
  );
  const request = choices[answerIndex]
    ? i18n.t('askAi:requests.explainAnswer', { letter: getChoiceLetter(answerIndex) })
    : i18n.t('askAi:requests.findAnswer');
  return [prompt, ...choiceLines, '', request].join('\n');
}
