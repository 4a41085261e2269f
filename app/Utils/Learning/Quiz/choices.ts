import type { ChoiceQuestion } from '@Types/quiz';
import { foldText } from '@Utils/text';

export const NO_ANSWER = -1;

const FIRST_LETTER_CODE = 'A'.charCodeAt(0);

type Choices = Pick<ChoiceQuestion, 'choices' | 'answerIndex'>;

export function getChoiceLetter(index: number): string {
  return String.fromCharCode(FIRST_LETTER_CODE + index);
}

/** Returns the index that a letter, or a number counted from 1, denotes. */
export function parseChoiceLabel(label: string): number {
  return /\d/.test(label)
    ? Number(label) - 1
    : label.toUpperCase().charCodeAt(0) - FIRST_LETTER_CODE;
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

function parseLeadingNumber(text: string): number {
  const value = parseFloat(text.replaceAll(',', ''));
  return Number.isNaN(value) ? Infinity : value;
}

/** Orders choices that start with a number by value, and the others after them by code unit. */
function compareChoices(first: string, second: string): number {
  return parseLeadingNumber(first) - parseLeadingNumber(second) || (first < second ? -1 : 1);
}

/** Adds up to three distinct `distractors` to `answer`. Sorting hides which one is correct. */
export function buildChoices(answer: string, distractors: string[]): Choices {
  const candidates = [answer, ...distractors].filter(Boolean);
  const keys = candidates.map(foldText);
  const choices = candidates
    .filter((candidate, index) => keys.indexOf(foldText(candidate)) === index)
    .slice(0, 4)
    .sort(compareChoices);
  return { choices, answerIndex: choices.indexOf(answer) };
}
