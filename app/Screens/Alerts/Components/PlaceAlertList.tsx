import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertAreaMap } from '@Components/Alerts/AlertAreaMap';
import { AlertRow } from '@Components/Alerts/AlertRow';
import { TextLink } from '@Components/Controls/TextLink';
import { ListRow } from '@Components/Lists/ListRow';
import { Notice } from '@Components/Notice';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SourceFooter } from '@Components/States/SourceFooter';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import type { Place } from '@Types/place';

import { EmptyAlertList } from './EmptyAlertList';

const OUTLOOK_LINKS = [
  { hazard: 'severe', icon: 'thunderstorm', hue: 'orange' },
  { hazard: 'rainfall', icon: 'rainy', hue: 'blue' },
] as const;

export function PlaceAlertList({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation(['alerts', 'common', 'outlooks']);
  const navigation = useNavigation();
  const timeZone = usePlaceTimeZone(place);
  const { alerts, status, query } = usePlaceAlerts(place);

  return (
    <>
      <OutdatedStatus query={query} />
      <OutdatedPositionNotice place={place} />
      {alerts.length === 0 && <EmptyAlertList status={status} query={query} />}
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
      {OUTLOOK_LINKS.map(({ hazard, ...symbol }) => (
        <ListRow
          key={hazard}
          {...symbol}
          title={t(`outlooks:${hazard}.title`)}
          subtitle={t(`outlooks:${hazard}.subtitle`)}
          onPress={() => navigation.navigate('Outlook', { hazard })}
        />
      ))}
      {query.data && <SourceFooter source={query.data.source} query={query} />}
    </>
  );
}
