import { useTranslation } from 'react-i18next';

import { useAlertsQuery } from '@Api/Alerts/alertsQuery';
import type { Hue } from '@Constants/colors';
import { useNow } from '@Contexts/NowContext';
import { useServices } from '@Contexts/ServicesContext';
import { useStoreState } from '@Contexts/useStore';
import type { MapAlerts } from '@Hooks/Alerts/useMapAlerts';
import { useDebouncedValue } from '@Hooks/useDebouncedValue';
import { positionStore } from '@Stores/positionStore';
import type { IconName } from '@Types/icon';
import type { Place } from '@Types/place';
import { formatAge } from '@Utils/timeFormat';

import type { ImageryStatus, LayerFrames } from './useLayerFrames';

const STATUS_ICONS: Record<Exclude<ImageryStatus, 'loading' | 'ready'>, IconName> = {
  noData: 'cloud-offline-outline',
  offline: 'cloud-offline-outline',
  outsideCoverage: 'eye-off',
  unavailable: 'alert-circle',
  delayed: 'time',
};

interface NoticeAction {
  label: string;
  onPress: () => void;
}

/** A reason for which an empty map may not mean calm weather. */
export interface MapNotice {
  icon: IconName;
  hue?: Hue;
  /** Replaces `message` where it does not fit. */
  summary: string;
  message: string;
  actions?: NoticeAction[];
}

/** `switchAction` selects another source or site. */
export function useImageryNotices(imagery: LayerFrames, switchAction?: NoticeAction): MapNotice[] {
  const { t } = useTranslation(['radar', 'common']);
  const now = useNow();
  const { status, frames, newestObservedFrame } = imagery;
  if (status === 'loading' || status === 'ready') return [];

  const isIncomplete =
    status === 'unavailable' &&
    newestObservedFrame?.state === 'ready' &&
    frames.some(({ state }) => state === 'failed');
  const key = isIncomplete ? 'incomplete' : status;
  const actions = switchAction && status !== 'noData' && status !== 'offline' ? [switchAction] : [];
  if (status === 'noData' || status === 'unavailable') {
    actions.push({ label: t('common:actions.retry'), onPress: imagery.retryRequests });
  }
  const message = t(`status.${key}`, { age: formatAge(newestObservedFrame?.time ?? now, now) });
  return [{ icon: STATUS_ICONS[status], summary: t(`summaries.${key}`), message, actions }];
}

export function usePlaceNotices(
  place: Place,
  alerts: MapAlerts,
  imageryStatus: ImageryStatus,
): MapNotice[] {
  const { t } = useTranslation(['radar', 'places', 'common']);
  const { system } = useServices();
  const isPositionOutdated = useStoreState(positionStore, (state) => state.isOutdated);
  const placeAlertsQuery = useAlertsQuery(place);
  const notices: MapNotice[] = [];
  // Within radar coverage, a place abroad can be near a border, and have alert areas in view.
  const isFarFromAlerts = alerts.isPlaceOutsideCoverage && imageryStatus === 'outsideCoverage';
  // The offline notice covers the alerts too.
  if (alerts.status === 'failed' && imageryStatus !== 'offline' && !isFarFromAlerts) {
    notices.push({
      icon: 'warning',
      hue: 'red',
      summary: t('summaries.alertsFailed'),
      message: t('alerts.failed'),
      actions: [{ label: t('alerts.retry'), onPress: alerts.retryRequest }],
    });
  }
  const summary = t('summaries.oldLocation');
  if (place.isCurrentLocation && isPositionOutdated) {
    const actions = [{ label: t('common:actions.openSettings'), onPress: system.openAppSettings }];
    notices.push({ icon: 'navigate', summary, message: t('places:location.outdated'), actions });
  }
  if (placeAlertsQuery.isFromLastLocation && placeAlertsQuery.data?.alerts.length) {
    notices.push({ icon: 'navigate', summary, message: t('places:location.lastLocationAlerts') });
  }
  return notices;
}

/** Returns the notices that are short enough for a badge. */
export function useStatusNotices({ status, frames }: LayerFrames, alerts: MapAlerts): MapNotice[] {
  const { t } = useTranslation('radar');
  // Both follow every movement of the map and usually end before they are worth showing.
  const isLoading = useDebouncedValue(status) === 'loading' && status === 'loading';
  const isChecking =
    useDebouncedValue(alerts.status) === 'checking' && alerts.status === 'checking';
  const readyCount = frames.filter(({ state }) => state === 'ready').length;
  const loadingMessage =
    readyCount > 0 && readyCount < frames.length
      ? t('status.progress', { readyCount, frameCount: frames.length })
      : t('status.loading');
  const notices: MapNotice[] = [];
  function addNotice(message: string, icon: IconName, hue: Hue): void {
    notices.push({ icon, hue, message, summary: message });
  }
  if (alerts.isPlaceOutsideCoverage) addNotice(t('alerts.notOffered'), 'eye-off', 'orange');
  if (alerts.status === 'hidden') addNotice(t('alerts.hidden'), 'eye-off', 'orange');
  if (isLoading) addNotice(loadingMessage, 'sync', 'indigo');
  if (isChecking) addNotice(t('alerts.checking'), 'sync', 'indigo');
  return notices;
}
