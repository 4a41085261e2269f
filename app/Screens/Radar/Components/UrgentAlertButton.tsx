import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@Components/Badge';
import { Touchable } from '@Components/Touchable';
import { createStyles } from '@Contexts/ThemeContext';
import { usePlaceAlerts } from '@Hooks/usePlaceAlerts';
import type { Place } from '@Types/place';
import { findUrgentAlert, getSeverityHue } from '@Utils/alertSelection';

/** Names a warning for `place`, whose polygon can be out of view, hidden or not yet available. */
export function UrgentAlertButton({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const navigation = useNavigation();
  const alert = findUrgentAlert(usePlaceAlerts(place).alerts);
  if (!alert) return null;
  return (
    <Touchable
      aria-label={`${alert.event}, ${t(`relation.${alert.relation}`)}`}
      aria-live="polite"
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      style={styles.button}
    >
      <Badge icon="warning" hue={getSeverityHue(alert.severity)} label={alert.event} />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({ button: { alignSelf: 'flex-start', maxWidth: '100%' } }));
