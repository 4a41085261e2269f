import * as z from 'zod/mini';

import type { StoreDefinition } from './Core/storeDefinition';

export const coordinatesSchema = z.object({
  lat: z.number().check(z.gte(-90), z.lte(90)),
  lon: z.number().check(z.gte(-180), z.lte(180)),
});

const positionSchema = z.extend(coordinatesSchema, { accuracyM: z.nullable(z.number()) });

const schema = z.object({
  position: z.catch(z.nullable(positionSchema), null),
  /** True when the latest attempt to read the position failed. */
  isOutdated: z.catch(z.boolean(), false),
});

/** The latest device position. It is separate from the places, which are backed up. */
export const positionStore: StoreDefinition<z.infer<typeof schema>> = {
  key: 'position',
  area: 'location',
  version: 1,
  schema,
};
