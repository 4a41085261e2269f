import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import type { Product } from '@Types/product';
import { formatAge } from '@Utils/timeFormat';

import { Notice } from '../Notice';
import { OutdatedStatus } from '../States/OutdatedStatus';
import { isOverdue } from './productAge';

/** Warns of an offline, stale or overdue product. */
export function ProductCautions({ query }: { query: QueryResult<Product> }): ReactNode {
  const { t } = useTranslation('products');
  const now = useNow();
  const product = query.data;
  if (!product) return null;
  return (
    <>
      <OutdatedStatus query={query} />
      {product.issuedAt !== null && isOverdue(product, now) && (
        <Notice
          icon="time"
          message={t('issue.overdueDetail', { age: formatAge(product.issuedAt, now) })}
        />
      )}
    </>
  );
}
