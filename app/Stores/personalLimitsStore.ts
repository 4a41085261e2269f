import * as z from 'zod/mini';

import type { PersonalLimits } from '@Types/aviation';

import type { StoreDefinition } from './Core/storeDefinition';

const limitSchema = z.catch(z.optional(z.number().check(z.positive())), undefined);

const limitsSchema = z.partial(
  z.object({
    ceiling: limitSchema,
    visibility: limitSchema,
    wind: limitSchema,
    gust: limitSchema,
    crosswind: limitSchema,
  }),
);

export const personalLimitsStore: StoreDefinition<PersonalLimits> = {
  key: 'personalLimits',
  area: 'userData',
  version: 1,
  schema: z.object({ day: z.catch(limitsSchema, {}), night: z.catch(limitsSchema, {}) }),
};
