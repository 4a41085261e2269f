import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { Button } from '@Components/Controls/Button';
import { Card } from '@Components/Layout/Card';
import { formatFailure } from '@Utils/requestFailure';

import { EmptyState } from './EmptyState';
import { Skeleton, type SkeletonHeights } from './Skeleton';

interface QueryContentProps<Data> {
  query: QueryResult<Data>;
  skeletonHeights?: SkeletonHeights;
  /** The default is one card for each of `skeletonHeights`. */
  skeleton?: ReactNode;
  /** Shows a failure as a card with this title, on a screen that has other content. */
  cardTitle?: string;
  /** Replaces the message of a connection failure. */
  failureMessage?: string;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or else its loading or failure state. */
export function QueryContent<Data>({
  query,
  skeletonHeights = [],
  skeleton = <Skeleton heights={skeletonHeights} />,
  cardTitle,
  failureMessage,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isOffline) return skeleton;

  const isCard = cardTitle !== undefined;
  const failure = (
    <EmptyState
      icon="cloud-offline-outline"
      hue="orange"
      message={formatFailure(query, failureMessage)}
      isCompact={isCard}
    >
      <Button
        variant={isCard ? 'secondary' : 'primary'}
        label={t('actions.retry')}
        isBusy={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
  return isCard ? <Card title={cardTitle}>{failure}</Card> : failure;
}
