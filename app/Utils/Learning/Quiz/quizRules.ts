import * as z from 'zod/mini';

import {
  MAX_CHOICE_COUNT,
  MAX_QUESTION_TEXT_LENGTH,
  MAX_QUIZ_TITLE_LENGTH,
  MIN_CHOICE_COUNT,
} from '@Constants/learningLimits';
import type { ChoiceQuestion, Flashcard, QuestionContent, QuestionProblem } from '@Types/quiz';
import { exceedsLength } from '@Utils/text';

import { isFlashcard } from './questions';

export const quizTitleSchema = z.string().check(
  z.trim(),
  z.normalize(),
  z.refine((title) => title !== '' && !exceedsLength(title, MAX_QUIZ_TITLE_LENGTH)),
);

interface ValidationError {
  field: keyof ChoiceQuestion | keyof Flashcard;
  problem: QuestionProblem;
}

type Check = ValidationError & { isFailed: boolean };

const isTooLong = (text: string): boolean => exceedsLength(text, MAX_QUESTION_TEXT_LENGTH);

function checkChoices({ choices, answerIndex }: ChoiceQuestion): Check[] {
  return [
    { field: 'choices', problem: 'tooFewChoices', isFailed: choices.length < MIN_CHOICE_COUNT },
    { field: 'choices', problem: 'tooManyChoices', isFailed: choices.length > MAX_CHOICE_COUNT },
    { field: 'choices', problem: 'textTooLong', isFailed: choices.some(isTooLong) },
    { field: 'answerIndex', problem: 'missingAnswer', isFailed: !(answerIndex in choices) },
  ];
}

function checkAnswer({ answer }: Flashcard): Check[] {
  return [
    { field: 'answer', problem: 'emptyAnswer', isFailed: answer === '' },
    { field: 'answer', problem: 'textTooLong', isFailed: isTooLong(answer) },
  ];
}

/** The editor and the import validate a question with these rules. */
export function listValidationErrors(question: QuestionContent): ValidationError[] {
  const checks: Check[] = [
    { field: 'prompt', problem: 'missingPrompt', isFailed: question.prompt === '' },
    { field: 'prompt', problem: 'textTooLong', isFailed: isTooLong(question.prompt) },
    { field: 'explanation', problem: 'textTooLong', isFailed: isTooLong(question.explanation) },
    ...(isFlashcard(question) ? checkAnswer(question) : checkChoices(question)),
  ];
  return checks.filter(({ isFailed }) => isFailed);
}
