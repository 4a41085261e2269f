import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCheckStatus, useAlertMapQuery } from '@Api/Alerts/alertsQuery';
import { AlertRadarMap } from '@Components/Alerts/AlertRadarMap';
import { AlertRow } from '@Components/Alerts/AlertRow';
import { Screen } from '@Components/Layout/Screen';
import { Notice } from '@Components/Notice';
import { EmptyState } from '@Components/States/EmptyState';
import { QueryContent } from '@Components/States/QueryContent';
import { SourceFooter } from '@Components/States/SourceFooter';
import { UpdateStatus } from '@Components/States/UpdateStatus';
import { RADIUS } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import { useTimeFormat } from '@Hooks/useUnits';
import type { ScreenProps } from '@Types/navigation';
import { getAlertBounds } from '@Utils/Alerts/alertGeometry';
import { filterActiveAlerts, findLatestVersion } from '@Utils/Alerts/alertSelection';

export function WarningMap({ navigation, route }: ScreenProps<'WarningMap'>): ReactNode {
  const { id, bbox, event } = route.params.warning;
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const place = useSelectedPlace();
  const timeFormat = useTimeFormat();
  const query = useAlertMapQuery(bbox ?? '', { isEnabled: bbox !== null });
  const status = getCheckStatus(query);
  const [latestId, setLatestId] = useState(id);
  const alert = findLatestVersion(filterActiveAlerts(query.data?.alerts ?? [], useNow()), latestId);
  if (alert && alert.id !== latestId) setLatestId(alert.id);
  const bounds = alert && getAlertBounds(alert);

  if (bbox === null) {
    return (
      <Screen title={event}>
        <EmptyState icon="map-outline" hue="gray" message={t('detail.noMap')} />
      </Screen>
    );
  }
  if (!alert || !bounds) {
    const message = status === 'checked' ? t('detail.notFound') : t(`status.${status}`);
    return (
      <Screen isRefreshable title={t('national.mapTitle')}>
        <QueryContent query={query} skeletonHeights={[128, 440]}>
          {() => <EmptyState icon="time-outline" hue="gray" message={message} />}
        </QueryContent>
      </Screen>
    );
  }
  return (
    <Screen title={t('national.mapTitle')}>
      {status === 'failed' && <Notice icon="alert-circle" message={t('detail.unchecked')} />}
      <AlertRow
        alert={alert}
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id, bbox })}
      />
      <View style={styles.map}>
        <AlertRadarMap
          isInteractive
          alert={alert}
          bounds={bounds}
          place={place}
          timeFormat={timeFormat}
        />
      </View>
      {query.data && (
        <SourceFooter source={query.data.source}>
          <UpdateStatus query={query} />
        </SourceFooter>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ outline }) => ({
  map: { flexGrow: 1, minHeight: 320, borderRadius: RADIUS.card, overflow: 'hidden', ...outline },
}));
