import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useNow } from '@Contexts/NowContext';
import type { Product } from '@Types/product';

import { Notice } from '../Notice';
import { OutdatedStatus } from '../States/OutdatedStatus';
import { isOverdue } from './isOverdue';
import { IssueTime } from './IssueTime';

/** A row of `children` and the issue time, with a warning for an overdue or outdated product. */
export function ProductTimes({
  query,
  children,
}: PropsWithChildren<{ query: QueryResult<Product> }>): ReactNode {
  const { t } = useTranslation('products');
  const now = useNow();
  const product = query.data;
  if (!product && !children) return null;
  return (
    <>
      <WrapRow variant="justified">
        {children}
        {product && <IssueTime product={product} />}
        {/* Without a product, an Offline badge could contradict the failure state. */}
        {product && <OutdatedStatus query={query} />}
      </WrapRow>
      {product && isOverdue(product, now) && (
        <Notice icon="time" message={t('issue.overdueDetail')} />
      )}
    </>
  );
}
