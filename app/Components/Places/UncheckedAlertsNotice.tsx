import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@Components/Notice';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import type { Place } from '@Types/place';

/** Accompanies `PlaceAlertLink`, whose absence would otherwise mean that `place` has no alert. */
export function UncheckedAlertsNotice({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('places');
  const { status } = usePlaceAlerts(place);
  return status === 'failed' && <Notice isCompact message={t('alertsUnchecked')} />;
}
