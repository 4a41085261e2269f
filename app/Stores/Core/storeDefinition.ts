import * as z from 'zod/mini';

import type { StorageService } from '@Services/StorageService';

export interface StoreDefinition<State> {
  key: string;
  area: keyof StorageService;
  version: number;
  /** Gives every field a `z.catch` default, so that one invalid field does not reset the others. */
  schema: z.ZodMiniType<State>;
  /** Converts the state of an earlier `version`. The result is validated with `schema`. */
  migrateState?: (storedState: object, storedVersion: number) => object;
}

/** An array schema that drops invalid records and keeps the others. */
export function createRecordListSchema<Item>(
  recordSchema: z.ZodMiniType<Item>,
): z.ZodMiniType<Item[]> {
  return z.pipe(
    z.catch(z.array(z.unknown()), []),
    z.transform((records) =>
      records.flatMap((record) => {
        const result = recordSchema.safeParse(record);
        return result.success ? [result.data] : [];
      }),
    ),
  );
}
