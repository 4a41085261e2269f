import { useTranslation } from 'react-i18next';

import { usePlaceAlerts } from '@Hooks/usePlaceAlerts';
import { useSelectedPlace } from '@Hooks/usePlaces';

export function useAlertsSubtitle(): string {
  const { t } = useTranslation('alerts', { keyPrefix: 'menuSubtitle' });
  const place = useSelectedPlace();
  const { alerts, status } = usePlaceAlerts(place);
  if (!place) return t('noPlace');
  if (alerts.length === 0) return t(status);
  return t(status === 'checked' ? 'active' : 'activeUnchecked', { count: alerts.length });
}
