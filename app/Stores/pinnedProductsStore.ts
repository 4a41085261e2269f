import * as z from 'zod/mini';

import { createRecordListSchema, type StoreDefinition } from './Core/storeDefinition';

const schema = z.object({ productIds: createRecordListSchema(z.string()) });

export const pinnedProductsStore: StoreDefinition<z.infer<typeof schema>> = {
  key: 'pinnedProducts',
  area: 'userData',
  version: 1,
  schema,
};
