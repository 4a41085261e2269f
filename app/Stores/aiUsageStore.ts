import * as z from 'zod/mini';

import { AI_DAILY_LIMIT } from '@Constants/learningLimits';

import type { StoreDefinition } from './Core/storeDefinition';

const schema = z.object({
  /** Created for the first request, and sent only to `/ai`. */
  deviceId: z.catch(z.nullable(z.uuid()), null),
  remainingCount: z.catch(z.number(), AI_DAILY_LIMIT),
  resetTimeMs: z.catch(z.number(), 0),
});

type AiUsageState = z.infer<typeof schema>;

/** The server's latest count, kept so that showing it needs no request. */
export const aiUsageStore: StoreDefinition<AiUsageState> = {
  key: 'aiUsage',
  area: 'userData',
  version: 1,
  schema,
};

export function getRemainingCount(usage: AiUsageState, now: number): number {
  return now < usage.resetTimeMs ? usage.remainingCount : AI_DAILY_LIMIT;
}
