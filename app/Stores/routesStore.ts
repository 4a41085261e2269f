import * as z from 'zod/mini';

import { MIN_ROUTE_STATION_COUNT } from '@Constants/aviation';
import type { FlightPlan } from '@Types/aviation';
import { getPlanKey } from '@Utils/Aviation/flightPlan';
import { isStationId } from '@Utils/Aviation/stationIds';

import { createRecordListSchema, type StoreDefinition } from './Core/storeDefinition';

const planSchema = z.object({
  stationIds: z
    .array(z.string().check(z.refine(isStationId)))
    .check(z.minLength(MIN_ROUTE_STATION_COUNT)),
  altitudeFt: z.int(),
  airspeedKt: z.number().check(z.positive()),
  departureTime: z.catch(z.nullable(z.number()), null),
});

export type SavedPlan = FlightPlan & { id: string };

interface RoutesState {
  savedPlans: SavedPlan[];
  /** Fills the route form. */
  lastPlan: FlightPlan | null;
}

export const routesStore: StoreDefinition<RoutesState> = {
  key: 'routes',
  area: 'userData',
  version: 1,
  schema: z.object({
    savedPlans: createRecordListSchema(
      z.pipe(
        planSchema,
        z.transform((plan) => ({ ...plan, id: getPlanKey(plan) })),
      ),
    ),
    lastPlan: z.catch(z.nullable(planSchema), null),
  }),
};
