/** The schemas check types only. The editor's limits apply to input, not to stored quizzes. */

import * as z from 'zod/mini';

import { ROUND_SIZES, type RoundSize } from '@Constants/learningLimits';
import type { Question, QuestionProgress, QuizIndexEntry, RoundItem } from '@Types/quiz';

import { createRecordListSchema, type StoreDefinition } from '../Core/storeDefinition';

const scoreSchema = z.object({
  correctCount: z.number(),
  questionCount: z.number().check(z.positive()),
});

export const quizMetadataSchema = z.object({
  id: z.string(),
  title: z.string(),
  createdAt: z.string(),
  lastScore: z.catch(z.nullable(scoreSchema), null),
});

const indexEntrySchema = z.extend(quizMetadataSchema, {
  questionCount: z.catch(z.number(), 0),
  unparsedCount: z.catch(z.number(), 0),
});

interface QuizIndex {
  entries: QuizIndexEntry[];
  isShuffled: boolean;
  roundSize: RoundSize;
}

export const quizIndexStore: StoreDefinition<QuizIndex> = {
  key: 'quizIndex',
  area: 'userData',
  version: 1,
  schema: z.object({
    entries: createRecordListSchema(indexEntrySchema),
    isShuffled: z.catch(z.boolean(), false),
    roundSize: z.catch(z.literal(ROUND_SIZES), 20),
  }),
};

const questionBaseSchema = z.object({
  id: z.string(),
  prompt: z.string(),
  explanation: z.catch(z.string(), ''),
  sourceKind: z.catch(z.enum(['text', 'photo', 'file']), 'text'),
});

const questionSchema = z.union([
  z
    .extend(questionBaseSchema, { choices: z.array(z.string()), answerIndex: z.number() })
    .check(z.refine(({ choices, answerIndex }) => answerIndex in choices)),
  z.extend(questionBaseSchema, { answer: z.string() }),
]);

const questionsSchema = z.object({ questions: createRecordListSchema(questionSchema) });

export function defineQuestionsStore(quizId: string): StoreDefinition<{ questions: Question[] }> {
  return { key: `quizQuestions.${quizId}`, area: 'userData', version: 1, schema: questionsSchema };
}

const progressSchema = z.object({
  records: createRecordListSchema(
    z.object({
      id: z.string(),
      // ts-fsrs throws below these minimums.
      stability: z.number().check(z.gte(0.001)),
      difficulty: z.number().check(z.gte(1)),
      reviewDate: z.iso.date(),
      dueDate: z.iso.date(),
      isMissed: z.boolean(),
    }),
  ),
});

export function defineProgressStore(
  quizId: string,
): StoreDefinition<{ records: QuestionProgress[] }> {
  return { key: `quizProgress.${quizId}`, area: 'userData', version: 1, schema: progressSchema };
}

const attemptSchema = z.object({ isCorrect: z.boolean(), chosenIndex: z.optional(z.number()) });

const roundSchema = z.object({
  items: createRecordListSchema(z.object({ id: z.string(), attempt: z.optional(attemptSchema) })),
});

/** `items` is empty unless a round is unfinished. The answered items come first. */
export function defineRoundStore(quizId: string): StoreDefinition<{ items: RoundItem[] }> {
  return { key: `quizRound.${quizId}`, area: 'userData', version: 1, schema: roundSchema };
}
