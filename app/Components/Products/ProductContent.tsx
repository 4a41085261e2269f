import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@Api/Client/client';
import type { QueryResult } from '@Api/useServerQuery';
import { NoPlaceState } from '@Components/Places/NoPlaceState';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { Product, ProductSummary } from '@Types/product';

import { EmptyState } from '../States/EmptyState';
import { QueryContent } from '../States/QueryContent';

interface ProductContentProps {
  summary: ProductSummary;
  query: QueryResult<Product>;
  skeletonHeights: number[];
  cardTitle?: string;
  children: (product: Product) => ReactNode;
}

/** A query clears its error during a retry, which must not change the failure message. */
function useIsProviderFailure(error: Error | null): boolean {
  const [lastError, setLastError] = useState(error);
  if (error && error !== lastError) setLastError(error);
  return lastError instanceof ApiError && lastError.code === 'provider_unavailable';
}

/** Renders an issued product, or else the state that explains its absence. */
export function ProductContent({
  summary,
  children,
  ...contentProps
}: ProductContentProps): ReactNode {
  const { t } = useTranslation('products');
  const place = useSelectedPlace();
  const isProviderFailure = useIsProviderFailure(contentProps.query.error);
  const { source, isLocal } = summary;
  if (isLocal && !place) return <NoPlaceState />;

  function renderProduct(product: Product): ReactNode {
    if (product.status === 'issued') return children(product);
    return product.status === 'not_offered' ? (
      <EmptyState
        icon="location-outline"
        hue="blue"
        message={t('states.notOffered')}
        detail={t('states.notOfferedDetail')}
      />
    ) : (
      <EmptyState
        icon="calendar-outline"
        hue="teal"
        message={t('states.notIssued')}
        detail={t(isLocal ? 'states.notIssuedLocalDetail' : 'states.notIssuedDetail')}
      />
    );
  }

  return (
    <QueryContent
      {...contentProps}
      failureMessage={isProviderFailure ? t('states.providerFailure', { source }) : undefined}
    >
      {renderProduct}
    </QueryContent>
  );
}
