import * as z from 'zod/mini';

import {
  MAX_CHOICE_COUNT,
  MAX_QUESTION_TEXT_LENGTH,
  MAX_QUIZ_TITLE_LENGTH,
  MIN_CHOICE_COUNT,
} from '@Constants/learningLimits';
import type { ImportProblem, QuestionContent } from '@Types/quiz';
import { exceedsLength } from '@Utils/text';

export const quizTitleSchema = z.string().check(
  z.trim(),
  z.normalize(),
  z.refine((title) => title !== '' && !exceedsLength(title, MAX_QUIZ_TITLE_LENGTH)),
);

interface QuestionRule {
  field: keyof QuestionContent;
  problem: ImportProblem;
  isBroken: (question: QuestionContent) => boolean;
}

const isTooLong = (text: string): boolean => exceedsLength(text, MAX_QUESTION_TEXT_LENGTH);

const QUESTION_RULES = [
  { field: 'prompt', problem: 'missingPrompt', isBroken: ({ prompt }) => prompt === '' },
  { field: 'prompt', problem: 'textTooLong', isBroken: ({ prompt }) => isTooLong(prompt) },
  {
    field: 'choices',
    problem: 'tooFewChoices',
    isBroken: ({ choices }) => choices.length < MIN_CHOICE_COUNT,
  },
  {
    field: 'choices',
    problem: 'tooManyChoices',
    isBroken: ({ choices }) => choices.length > MAX_CHOICE_COUNT,
  },
  { field: 'choices', problem: 'textTooLong', isBroken: ({ choices }) => choices.some(isTooLong) },
  {
    field: 'explanation',
    problem: 'textTooLong',
    isBroken: ({ explanation }) => isTooLong(explanation),
  },
  {
    field: 'answerIndex',
    problem: 'missingAnswer',
    isBroken: ({ choices, answerIndex }) => choices[answerIndex] === undefined,
  },
] as const satisfies QuestionRule[];

/** The editor and the import validate a question with these rules. */
export function listValidationErrors(question: QuestionContent): (typeof QUESTION_RULES)[number][] {
  return QUESTION_RULES.filter((rule) => rule.isBroken(question));
}
