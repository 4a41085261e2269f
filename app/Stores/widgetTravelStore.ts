import * as z from 'zod/mini';

import type { Forecast } from '@Types/forecast';

import type { StoreDefinition } from './Core/storeDefinition';
import { coordinatesSchema } from './positionStore';

const schema = z.object({
  lastGrid: z.catch(z.nullable(z.extend(coordinatesSchema, { key: z.string() })), null),
  /** When the position was last requested, with or without a result. */
  lastRefresh: z.catch(z.nullable(z.string()), null),
  forecast: z.catch(
    z.custom<Forecast | null>((value) => typeof value === 'object'),
    null,
  ),
  /** The warnings of `lastGrid`. */
  warnings: z.catch(
    z.array(
      z.object({
        title: z.string(),
        expires: z.string(),
        hasEndTime: z.boolean(),
        isExtreme: z.boolean(),
        isStorm: z.catch(z.boolean(), false),
      }),
    ),
    [],
  ),
  alertsCheckedAt: z.catch(z.nullable(z.string()), null),
  isOutsideAlertCoverage: z.catch(z.boolean(), false),
  isOutdated: z.catch(z.boolean(), false),
});

export type TravelState = z.infer<typeof schema>;

/** One state for all Android travel widgets, so that at most one grid point is stored. */
export const widgetTravelStore: StoreDefinition<TravelState> = {
  key: 'widgetTravel',
  area: 'location',
  version: 2,
  schema,
  migrateState: (storedState) => storedState,
};
