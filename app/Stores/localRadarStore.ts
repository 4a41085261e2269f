import * as z from 'zod/mini';

import { SITE_PRODUCT_IDS } from '@Constants/localRadar';

import type { StoreDefinition } from './Core/storeDefinition';

// The site is not stored, because it would put a location into the cloud backup.
const schema = z.object({
  /** The Radar screen shows one site instead of the national layers. */
  isActive: z.catch(z.boolean(), false),
  productId: z.catch(z.enum(SITE_PRODUCT_IDS), 'reflectivity'),
  hasColorBlindPalette: z.catch(z.boolean(), false),
  isReadoutVisible: z.catch(z.boolean(), true),
  areCellsVisible: z.catch(z.boolean(), true),
});

export const localRadarStore: StoreDefinition<z.infer<typeof schema>> = {
  key: 'localRadar',
  area: 'userData',
  version: 1,
  schema,
};
