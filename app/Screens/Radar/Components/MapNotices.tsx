import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Badge } from '@Components/Badge';
import { TextLink } from '@Components/Controls/TextLink';
import { WrapRow } from '@Components/Layout/WrapRow';
import { Notice } from '@Components/Notice';
import { LastLocationAlertsNotice } from '@Components/Places/LastLocationAlertsNotice';
import { OutdatedPositionNotice } from '@Components/Places/OutdatedPositionNotice';
import { SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import type { MapAlerts } from '@Hooks/Alerts/useMapAlerts';
import type { Imagery, ImageryStatus } from '@Hooks/Radar/useImagery';
import { useDebouncedValue } from '@Hooks/useDebouncedValue';
import type { IconName } from '@Types/icon';
import type { LayerChoice } from '@Types/imagery';
import type { Place } from '@Types/place';
import { formatAge } from '@Utils/timeFormat';

import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { MAX_PANEL_WIDTH } from '../styles';
import { UrgentAlertButton } from './UrgentAlertButton';

const STATUS_ICONS: Record<Exclude<ImageryStatus, 'loading' | 'ready'>, IconName> = {
  noData: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
  outsideCoverage: 'eye-off',
  unavailable: 'alert-circle',
  delayed: 'time',
};

interface ImageryNoticeProps {
  imagery: Imagery;
  onChoose: (choice: LayerChoice) => void;
}

function ImageryNotice({ imagery, onChoose }: ImageryNoticeProps): ReactNode {
  const { t } = useTranslation(['radar', 'common']);
  const styles = useStyles();
  const now = useNow();
  const isCompact = useIsCompactLayout();
  const { status, alternative, frames } = imagery;
  if (status === 'loading' || status === 'ready') return null;

  const isOffline = status === 'noData' || status === 'offline';
  const isIncomplete =
    status === 'unavailable' &&
    frames.at(-1)?.state === 'ready' &&
    frames.some(({ state }) => state === 'failed');
  const age = formatAge(frames.at(-1)?.time ?? now, now);
  return (
    <Notice
      isCompact={isCompact}
      icon={STATUS_ICONS[status]}
      message={t(isIncomplete ? 'status.incomplete' : `status.${status}`, { age })}
    >
      <View style={styles.actions}>
        {alternative && !isOffline && (
          <TextLink
            label={t('status.switchSource', { source: alternative.source })}
            onPress={() => onChoose(alternative)}
          />
        )}
        {(status === 'noData' || status === 'unavailable') && (
          <TextLink label={t('common:actions.retry')} onPress={imagery.retryRequests} />
        )}
      </View>
    </Notice>
  );
}

/** States each reason for which an empty map may not mean calm weather. */
export function MapNotices({
  place,
  alerts,
  ...noticeProps
}: ImageryNoticeProps & { place: Place; alerts: MapAlerts }): ReactNode {
  const { t } = useTranslation(['radar', 'common']);
  const styles = useStyles();
  // Both follow every movement of the map and usually end before they are worth showing.
  const isLoading = useDebouncedValue(noticeProps.imagery.status === 'loading');
  const isChecking = useDebouncedValue(alerts.status === 'checking');
  const { frames } = noticeProps.imagery;
  const readyCount = frames.filter(({ state }) => state === 'ready').length;
  const loadingLabel =
    readyCount > 0 && readyCount < frames.length
      ? t('status.progress', { readyCount, frameCount: frames.length })
      : t('status.loading');

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.scrollView}
      contentContainerStyle={styles.list}
    >
      <UrgentAlertButton place={place} />
      <ImageryNotice {...noticeProps} />
      {/* The offline notice covers the alerts too. */}
      {alerts.status === 'failed' && noticeProps.imagery.status !== 'offline' && (
        <Notice icon="warning" hue="red" message={t('alerts.failed')}>
          <TextLink label={t('alerts.retry')} onPress={alerts.retryRequest} />
        </Notice>
      )}
      <OutdatedPositionNotice place={place} />
      <LastLocationAlertsNotice place={place} />
      <WrapRow>
        {isLoading && <Badge variant="tinted" hue="indigo" label={loadingLabel} />}
        {isChecking && <Badge variant="tinted" hue="indigo" label={t('alerts.checking')} />}
        {alerts.isPlaceOutsideCoverage && (
          <Badge variant="tinted" hue="orange" icon="eye-off" label={t('alerts.notOffered')} />
        )}
        {alerts.status === 'hidden' && (
          <Badge variant="tinted" hue="orange" icon="eye-off" label={t('alerts.hidden')} />
        )}
      </WrapRow>
    </ScrollView>
  );
}

const useStyles = createStyles(() => ({
  scrollView: { flexGrow: 0, maxWidth: MAX_PANEL_WIDTH },
  list: { gap: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', columnGap: SPACING.lg },
}));
