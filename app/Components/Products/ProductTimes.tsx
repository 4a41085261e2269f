import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { WrapRow } from '@Components/Layout/WrapRow';
import { useNow } from '@Contexts/NowContext';
import type { Product } from '@Types/product';

import { Notice } from '../Notice';
import { UpdateStatus } from '../States/UpdateStatus';
import { isOverdue } from './isOverdue';
import { IssueTime } from './IssueTime';

/** When the provider issued a product, and when the server last checked for a newer one. */
export function ProductTimes({ query }: { query: QueryResult<Product> }): ReactNode {
  const { t } = useTranslation('products');
  const now = useNow();
  // Without a product the failure state names the cause, which an Offline badge can contradict.
  if (!query.data) return null;
  return (
    <>
      <WrapRow variant="justified">
        <IssueTime product={query.data} />
        <UpdateStatus query={query} />
      </WrapRow>
      {isOverdue(query.data, now) && <Notice icon="time" message={t('issue.overdueDetail')} />}
    </>
  );
}
