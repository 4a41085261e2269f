import * as z from 'zod/mini';

import { RADIUS_OPTIONS_NM } from '@Constants/aviation';
import { isStationId } from '@Utils/Aviation/stationIds';

import { createRecordListSchema, type StoreDefinition } from './Core/storeDefinition';

const stationIdSchema = z.string().check(z.refine(isStationId));

const schema = z.object({
  lookupIds: createRecordListSchema(stationIdSchema),
  favourites: createRecordListSchema(
    z.object({ icao: stationIdSchema, name: z.catch(z.nullable(z.string()), null) }),
  ),
  /** Null means the station nearest to the selected place. */
  dashboardStationId: z.catch(z.nullable(stationIdSchema), null),
  isCompact: z.catch(z.boolean(), false),
  radiusNm: z.catch(z.literal(RADIUS_OPTIONS_NM), 100),
});

export const aviationStore: StoreDefinition<z.infer<typeof schema>> = {
  key: 'aviation',
  area: 'userData',
  version: 1,
  schema,
};
