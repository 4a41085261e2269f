import { useEffect, useMemo } from 'react';

import { saveResponse } from '@Api/Client/queryCache';
import {
  createProductPreviewQuery,
  createProductQuery,
  type ProductRequest,
} from '@Api/Products/productQueries';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { useSession } from '@Contexts/SessionContext';
import { useStoreState } from '@Contexts/useStore';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { pinnedProductsStore } from '@Stores/pinnedProductsStore';
import type { Product, ProductSummary } from '@Types/product';
import { roundToGridPoint } from '@Utils/Geo/grid';

import { useIsImageSaved } from './useIsImageSaved';

export interface ProductPreview extends QueryResult<Product> {
  /** The request has failed, and `data` opens whole from the device. */
  isSaved: boolean;
  isPlaceMissing: boolean;
}

function useProductRequest(
  { isLocal, source }: ProductSummary,
  productId: string,
): { request: ProductRequest; isEnabled: boolean; isCurrentLocation?: boolean } {
  const place = useSelectedPlace();
  const grid = isLocal && place ? roundToGridPoint(place).key : undefined;
  return {
    request: useMemo(() => ({ productId, grid, source }), [productId, grid, source]),
    isEnabled: !isLocal || grid !== undefined,
    isCurrentLocation: isLocal && place?.isCurrentLocation,
  };
}

/** Loads one product of a series and stores it for offline reading. */
export function useProduct(summary: ProductSummary, productId = summary.id): QueryResult<Product> {
  const { request, ...options } = useProductRequest(summary, productId);
  return useServerQuery(createProductQuery(request), options);
}

/** Stores `product` if it is pinned. An image product waits until its image is on the device. */
function useSavePinnedProduct(request: ProductRequest, product: Product | undefined): void {
  const session = useSession();
  const isPinned = useStoreState(pinnedProductsStore, ({ productIds }) =>
    productIds.includes(request.productId),
  );
  const isImageSaved = useIsImageSaved(isPinned ? product?.image?.path : undefined);

  useEffect(() => {
    if (isPinned && product && (!product.image || isImageSaved)) {
      saveResponse(session, createProductQuery(request), product);
    }
  }, [isImageSaved, isPinned, product, request, session]);
}

export function useProductPreview(summary: ProductSummary, productId: string): ProductPreview {
  const { request, isEnabled, isCurrentLocation } = useProductRequest(summary, productId);
  const preview = useServerQuery(createProductPreviewQuery(request), { isEnabled });
  const stored = useServerQuery(createProductQuery(request), {
    isEnabled: false,
    isCurrentLocation,
  });
  useSavePinnedProduct(request, preview.data);

  const { isOffline, failure } = preview;
  // Offline, the row must describe the issuance that a tap will open.
  const query = isOffline || !preview.data ? stored : preview;
  const product = query.data;
  const isImageSaved = useIsImageSaved(isOffline ? product?.image?.path : undefined);
  return {
    ...query,
    failure,
    isOffline,
    isSaved: isOffline && product?.status === 'issued' && (!product.image || isImageSaved),
    isPlaceMissing: !isEnabled,
  };
}
