import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getCheckStatus, useAlertMapQuery } from '@Api/Alerts/alertsQuery';
import { AlertRadarMap } from '@Components/Alerts/AlertRadarMap';
import { AlertRow } from '@Components/Alerts/AlertRow';
import { EmptyAlertList } from '@Components/Alerts/EmptyAlertList';
import { Screen } from '@Components/Layout/Screen';
import { Notice } from '@Components/Notice';
import { EmptyState } from '@Components/States/EmptyState';
import { OutdatedStatus } from '@Components/States/OutdatedStatus';
import { SourceFooter } from '@Components/States/SourceFooter';
import { useNow } from '@Contexts/NowContext';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { useTimeFormat } from '@Hooks/useUnits';
import type { ScreenProps } from '@Types/navigation';
import { getAlertBounds } from '@Utils/Alerts/alertGeometry';
import { filterActiveAlerts, findLatestVersion } from '@Utils/Alerts/alertSelection';

export function WarningMap({ navigation, route }: ScreenProps<'WarningMap'>): ReactNode {
  const { id, bbox, event } = route.params.warning;
  const { t } = useTranslation('alerts');
  const place = useSelectedPlace();
  const timeFormat = useTimeFormat();
  const query = useAlertMapQuery(bbox ?? '', { isEnabled: bbox !== null });
  const status = getCheckStatus(query);
  const [latestId, setLatestId] = useState(id);
  const alert = findLatestVersion(filterActiveAlerts(query.data?.alerts ?? [], useNow()), latestId);
  if (alert && alert.id !== latestId) setLatestId(alert.id);

  if (bbox === null) {
    return (
      <Screen title={event}>
        <EmptyState icon="map-outline" hue="gray" message={t('detail.noMap')} />
      </Screen>
    );
  }
  if (!alert) {
    return (
      <Screen isRefreshable title={t('national.mapTitle')}>
        <EmptyAlertList status={status} query={query}>
          <EmptyState icon="time-outline" hue="gray" message={t('detail.notFound')} />
        </EmptyAlertList>
      </Screen>
    );
  }

  const bounds = getAlertBounds(alert);
  return (
    <Screen title={t('national.mapTitle')}>
      <OutdatedStatus query={query} />
      {status === 'failed' && <Notice icon="alert-circle" message={t('detail.unchecked')} />}
      <AlertRow
        alert={alert}
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id, bbox })}
      />
      {bounds ? (
        <AlertRadarMap
          isInteractive
          alert={alert}
          bounds={bounds}
          place={place}
          timeFormat={timeFormat}
        />
      ) : (
        <Notice icon="map-outline" hue="gray" message={t('detail.noMap')} />
      )}
      {query.data && <SourceFooter source={query.data.source} query={query} />}
    </Screen>
  );
}
