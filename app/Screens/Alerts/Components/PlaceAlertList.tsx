import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertAreaMap } from '@Components/Alerts/AlertAreaMap';
import { AlertRow } from '@Components/Alerts/AlertRow';
import { CHECK_STATUS_SYMBOLS } from '@Components/Alerts/checkStatusSymbols';
import { EmptyAlertList } from '@Components/Alerts/EmptyAlertList';
import { TextLink } from '@Components/Controls/TextLink';
import { ListRow } from '@Components/Lists/ListRow';
import { Notice } from '@Components/Notice';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SourceFooter } from '@Components/States/SourceFooter';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import type { Place } from '@Types/place';

import { OutlookRows } from './OutlookRows';

export function PlaceAlertList({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation(['alerts', 'common']);
  const navigation = useNavigation();
  const timeZone = usePlaceTimeZone(place);
  const { alerts, status, query } = usePlaceAlerts(place);

  return (
    <>
      {query.data && <OutdatedStatus query={query} />}
      <OutdatedPositionNotice place={place} />
      {alerts.length === 0 && (
        <EmptyAlertList status={status} query={query}>
          <EmptyState
            {...CHECK_STATUS_SYMBOLS.checked}
            message={t('status.checked')}
            detail={t('statusDetail.checked')}
          />
        </EmptyAlertList>
      )}
      {alerts.length > 0 && status === 'failed' && (
        <Notice icon="alert-circle" message={t('listUnchecked')}>
          <TextLink label={t('common:actions.retry')} onPress={query.refetch} />
        </Notice>
      )}
      {alerts.map((alert) => (
        <AlertRow
          key={alert.id}
          alert={alert}
          relation={alert.relation}
          timeZone={timeZone}
          onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
        />
      ))}
      <AlertAreaMap alerts={alerts} place={place} />
      <ListRow
        icon="earth"
        hue="red"
        title={t('national.title')}
        subtitle={t('national.subtitle')}
        onPress={() => navigation.navigate('NationalWarnings')}
      />
      <OutlookRows place={place} />
      {query.data && status !== 'notOffered' && (
        <SourceFooter source={query.data.source} query={query} />
      )}
    </>
  );
}
