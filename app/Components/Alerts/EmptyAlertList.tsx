import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryResult } from '@Api/useServerQuery';
import { Button } from '@Components/Controls/Button';
import { Notice } from '@Components/Notice';
import { EmptyState } from '@Components/States/EmptyState';
import { Skeleton } from '@Components/States/Skeleton';
import { useServices } from '@Contexts/ServicesContext';
import type { AlertCheckStatus } from '@Types/alert';
import { formatFailure } from '@Utils/requestFailure';

import { CHECK_STATUS_SYMBOLS } from './checkStatusSymbols';

const OFFICIAL_SITE_URL = 'https://www.weather.gov/';

interface EmptyAlertListProps extends PropsWithChildren {
  status: AlertCheckStatus;
  query: QueryResult<unknown>;
}

/** `children` state that there is no alert, so they render only when `status` is `checked`. */
export function EmptyAlertList({ status, query, children }: EmptyAlertListProps): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const { system } = useServices();
  if (status === 'checked') return children;
  if (status === 'checking') return <Skeleton heights={[128, 128]} />;

  return (
    <>
      {!query.data && <Notice icon="cloud-offline-outline" message={formatFailure(query)} />}
      <EmptyState
        {...CHECK_STATUS_SYMBOLS[status]}
        message={t(`status.${status}`)}
        detail={t(`statusDetail.${status}`)}
      >
        {status === 'failed' && (
          <>
            <Button
              label={t('common:actions.retry')}
              isBusy={query.isFetching}
              onPress={query.refetch}
            />
            <Button
              variant="secondary"
              icon="open-outline"
              label={t('openOfficialSite')}
              onPress={() => system.openUrl(OFFICIAL_SITE_URL)}
            />
          </>
        )}
      </EmptyState>
    </>
  );
}
