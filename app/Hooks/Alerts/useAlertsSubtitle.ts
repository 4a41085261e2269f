import { useTranslation } from 'react-i18next';

import { useSelectedPlace } from '@Hooks/Places/usePlaces';

import { usePlaceAlerts } from './usePlaceAlerts';

export function useAlertsSubtitle(): string {
  const { t } = useTranslation('alerts', { keyPrefix: 'menuSubtitle' });
  const place = useSelectedPlace();
  const { alerts, status } = usePlaceAlerts(place);
  if (!place) return t('noPlace');
  if (alerts.length === 0) return t(status);
  return t(status === 'checked' ? 'active' : 'activeUnchecked', { count: alerts.length });
}
