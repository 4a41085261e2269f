import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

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

/** Renders an issued product, or else the state that explains its absence. */
export function ProductContent({
  summary,
  children,
  ...contentProps
}: ProductContentProps): ReactNode {
  const { t } = useTranslation('products');
  const place = useSelectedPlace();
  const { isLocal } = summary;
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
        message={t(contentProps.query.isStale ? 'states.notIssuedStale' : 'states.notIssued')}
        detail={t(isLocal ? 'states.notIssuedLocalDetail' : 'states.notIssuedDetail')}
      />
    );
  }

  return <QueryContent {...contentProps}>{renderProduct}</QueryContent>;
}
