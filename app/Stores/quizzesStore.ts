import * as z from 'zod/mini';

import type { Quiz } from '@Types/quiz';
import { listValidationErrors, quizTitleSchema } from '@Utils/Learning/Quiz/quizRules';

import { createRecordListSchema, type StoreDefinition } from './Core/storeDefinition';

const questionSchema = z
  .object({
    id: z.string(),
    prompt: z.string(),
    choices: z.array(z.string()),
    answerIndex: z.number(),
    explanation: z.catch(z.string(), ''),
    sourceKind: z.catch(z.enum(['text', 'photo', 'file']), 'text'),
  })
  .check(z.refine((question) => listValidationErrors(question).length === 0));

const scoreSchema = z.object({
  correctCount: z.number(),
  questionCount: z.number().check(z.positive()),
});

const quizSchema = z.object({
  id: z.string(),
  title: quizTitleSchema,
  createdAt: z.string(),
  questions: createRecordListSchema(questionSchema),
  lastScore: z.catch(z.nullable(scoreSchema), null),
});

interface QuizzesState {
  quizzes: Quiz[];
  isShuffled: boolean;
}

export const quizzesStore: StoreDefinition<QuizzesState> = {
  key: 'quizzes',
  area: 'userData',
  version: 1,
  schema: z.object({
    quizzes: createRecordListSchema(quizSchema),
    isShuffled: z.catch(z.boolean(), false),
  }),
};
