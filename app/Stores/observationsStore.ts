import * as z from 'zod/mini';

import { isStationId } from '@Utils/Aviation/stationIds';

import type { StoreDefinition } from './Core/storeDefinition';

export const SPAN_OPTIONS_HOURS = [6, 12, 24, 48, 72] as const;

export type SpanHours = (typeof SPAN_OPTIONS_HOURS)[number];

const schema = z.object({
  /** Null means the station nearest to the selected place. */
  stationId: z.catch(z.nullable(z.string().check(z.refine(isStationId))), null),
  hours: z.catch(z.literal(SPAN_OPTIONS_HOURS), 24),
});

export const observationsStore: StoreDefinition<z.infer<typeof schema>> = {
  key: 'observations',
  area: 'userData',
  version: 1,
  schema,
};
