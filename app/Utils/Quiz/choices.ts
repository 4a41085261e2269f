import type { QuestionContent } from '@Types/quiz';

export const NO_ANSWER = -1;

const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

type Choices = Pick<QuestionContent, 'choices' | 'answerIndex'>;

export function getChoiceLetter(index: number): string {
  return String.fromCharCode(FIRST_LETTER_CODE + index);
}

export function getLetterIndex(letter: string): number {
  return letter.toUpperCase().charCodeAt(0) - FIRST_LETTER_CODE;
}

/** Returns the index of the same answer after the choice at `removedIndex` is removed. */
export function shiftAnswerIndex(answerIndex: number, removedIndex: number): number {
  if (answerIndex === removedIndex) return NO_ANSWER;
  return answerIndex > removedIndex ? answerIndex - 1 : answerIndex;
}

export function removeEmptyChoices({ choices, answerIndex }: Choices): Choices {
  return {
    choices: choices.filter(Boolean),
    answerIndex: choices[answerIndex]
      ? choices.slice(0, answerIndex).filter(Boolean).length
      : NO_ANSWER,
  };
}

/** Orders choices that start with a number by value, and other choices by code point. */
function compareChoices(first: string, second: string): number {
  const parseValue = (text: string): number => parseFloat(text.replaceAll(',', ''));
  return parseValue(first) - parseValue(second) || (first < second ? -1 : 1);
}

/** Adds up to three distinct `distractors` to `answer`. Sorting hides which one is correct. */
export function buildChoices(answer: string, distractors: string[]): Choices {
  const choices = [...new Set([answer, ...distractors])]
    .filter(Boolean)
    .slice(0, 4)
    .sort(compareChoices);
  return { choices, answerIndex: choices.indexOf(answer) };
}
