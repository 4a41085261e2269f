import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAlertsQuery } from '@Api/Alerts/alertsQuery';
import { Notice } from '@Components/Notice';
import type { Place } from '@Types/place';

/** For a screen that shows the alerts of `place` without their `UpdateStatus`. */
export function LastLocationAlertsNotice({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('places');
  const { data, isFromLastLocation } = useAlertsQuery(place);
  if (!isFromLastLocation || !data?.alerts.length) return null;
  return <Notice isCompact message={t('location.lastLocationAlerts')} />;
}
