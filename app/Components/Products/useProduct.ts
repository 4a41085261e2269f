import {
  createProductPreviewQuery,
  createProductQuery,
  type ProductRequest,
} from '@Api/Products/productQueries';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { Product, ProductSummary } from '@Types/product';
import { roundToGridPoint } from '@Utils/Geo/grid';

export interface ProductPreview {
  product: Product | undefined;
  isOffline: boolean;
  isPlaceMissing: boolean;
}

function useProductRequest(
  { isLocal }: ProductSummary,
  productId: string,
): { request: ProductRequest; isEnabled: boolean } {
  const place = useSelectedPlace();
  const grid = isLocal && place ? roundToGridPoint(place).key : undefined;
  return { request: { productId, grid }, isEnabled: !isLocal || grid !== undefined };
}

/** Loads one product of a series and stores it for offline reading. */
export function useProduct(summary: ProductSummary, productId = summary.id): QueryResult<Product> {
  const { request, isEnabled } = useProductRequest(summary, productId);
  return useServerQuery(createProductQuery(request), { isEnabled });
}

export function useProductPreview(summary: ProductSummary): ProductPreview {
  const { request, isEnabled } = useProductRequest(summary, summary.id);
  const { data, isOffline } = useServerQuery(createProductPreviewQuery(request), { isEnabled });
  const stored = useServerQuery(createProductQuery(request), { isEnabled: false }).data;
  return {
    // Offline, the row must describe the issuance that a tap will open.
    product: isOffline ? stored : (data ?? stored),
    isOffline,
    isPlaceMissing: !isEnabled,
  };
}
