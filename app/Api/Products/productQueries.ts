import { isWithinMaxAge, type ServerQuery } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import type { ApiSchemas } from '@Types/api';
import type { Product } from '@Types/product';

const PRODUCT_MAX_AGE_MS = 15 * MINUTE_MS;
const PRODUCT_POLL_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_STORED_PRODUCT_COUNT = 60;

export interface ProductRequest {
  productId: string;
  /** Only for a local product. */
  grid: string | undefined;
  source: string;
}

export function useProductCatalogQuery(): QueryResult<ApiSchemas['ProductCatalog']> {
  return useServerQuery({
    identity: { resource: 'productCatalog', version: 1 },
    request: (client, signal) => client.GET('/products', { signal }),
    isFresh: (catalog, now) => isWithinMaxAge(catalog, HOUR_MS, now),
    maxPersistedCount: 1,
  });
}

/**
 * A list row's query is separate from the stored one. Otherwise scrolling would evict opened
 * products, and would replace a stored image path with one whose image was never downloaded.
 */
export function createProductPreviewQuery({
  productId,
  grid,
  source,
}: ProductRequest): ServerQuery<Product> {
  return {
    identity: { resource: 'productPreview', version: 1, productId, grid },
    request: (client, signal) =>
      client.GET('/products/{productId}', {
        params: { path: { productId }, query: { grid } },
        signal,
      }),
    source,
    isFresh: (product, now) => isWithinMaxAge(product, PRODUCT_MAX_AGE_MS, now),
    pollIntervalMs: PRODUCT_POLL_INTERVAL_MS,
  };
}

export function createProductQuery(request: ProductRequest): ServerQuery<Product> {
  const query = createProductPreviewQuery(request);
  return {
    ...query,
    identity: { ...query.identity, resource: 'product' },
    maxPersistedCount: MAX_STORED_PRODUCT_COUNT,
  };
}
