import * as z from 'zod/mini';

import { LAYER_OPACITIES, LOOP_SPEEDS, PRODUCTS_BY_KIND } from '@Constants/imagery';

import type { StoreDefinition } from './Core/storeDefinition';

const schema = z.object({
  product: z.catch(z.enum(Object.values(PRODUCTS_BY_KIND).flat()), 'precipitation'),
  sourceIdsByProduct: z.catch(z.record(z.string(), z.string()), {}),
  areAlertsVisible: z.catch(z.boolean(), true),
  areReportsVisible: z.catch(z.boolean(), false),
  opacity: z.catch(z.literal(LAYER_OPACITIES), 0.8),
  speed: z.catch(z.literal(LOOP_SPEEDS), 1),
});

export const radarStore: StoreDefinition<z.infer<typeof schema>> = {
  key: 'radar',
  area: 'userData',
  version: 1,
  schema,
};
