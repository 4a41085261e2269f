/** The schemas check types only. The editor's limits apply to input, not to stored quizzes. */

import * as z from 'zod/mini';

import type { Question, QuizIndexEntry } from '@Types/quiz';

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

export const quizIndexStore: StoreDefinition<{ entries: QuizIndexEntry[]; isShuffled: boolean }> = {
  key: 'quizIndex',
  area: 'userData',
  version: 1,
  schema: z.object({
    entries: createRecordListSchema(indexEntrySchema),
    isShuffled: z.catch(z.boolean(), false),
  }),
};

const questionSchema = z
  .object({
    id: z.string(),
    prompt: z.string(),
    choices: z.array(z.string()),
    answerIndex: z.number(),
    explanation: z.catch(z.string(), ''),
    sourceKind: z.catch(z.enum(['text', 'photo', 'file']), 'text'),
  })
  .check(z.refine(({ choices, answerIndex }) => answerIndex in choices));

const questionsSchema = z.object({ questions: createRecordListSchema(questionSchema) });

export function defineQuestionsStore(quizId: string): StoreDefinition<{ questions: Question[] }> {
  return { key: `quizQuestions.${quizId}`, area: 'userData', version: 1, schema: questionsSchema };
}
