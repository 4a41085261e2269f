import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { WrapRow } from '@Components/Layout/WrapRow';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import type { Place } from '@Types/place';
import { formatPlaceAlertTitle } from '@Utils/Alerts/alertFormat';
import { getAlertHue, selectBannerAlert } from '@Utils/Alerts/alertThreat';

/** Names the alert of the place's Dashboard banner, or says why there was no check. */
export function PlaceAlertBadge({
  place,
  children,
}: PropsWithChildren<{ place: Place }>): ReactNode {
  const { t } = useTranslation('alerts');
  const { alerts, status } = usePlaceAlerts(place);
  const alert = selectBannerAlert(alerts);
  if (!alert && !children && status !== 'failed' && status !== 'notOffered') return null;

  return (
    <WrapRow>
      {alert && (
        <Badge icon="warning" hue={getAlertHue(alert)} label={formatPlaceAlertTitle(alert)} />
      )}
      {status === 'failed' && <Badge icon="alert-circle" hue="gray" label={t('unchecked')} />}
      {status === 'notOffered' && (
        <AppText variant="caption" color="onAccent">
          {t('notOffered')}
        </AppText>
      )}
      {children}
    </WrapRow>
  );
}
