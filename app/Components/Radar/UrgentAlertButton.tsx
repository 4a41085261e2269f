import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardIcon } from '@Components/Alerts/HazardIcon';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { useTheme } from '@Contexts/ThemeContext';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { Place } from '@Types/place';
import { formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { getAlertHue, isAlertUrgent, sortAlertsByThreat } from '@Utils/Alerts/alertThreat';
import { getHazardFamily } from '@Utils/Alerts/hazardFamily';

import { MapPillButton } from './MapPillButton';

/** Names a warning for `place`, whose polygon can be out of view, hidden or not yet available. */
export function UrgentAlertButton({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { hues, isLargeText } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const alert = sortAlertsByThreat(usePlaceAlerts(place).alerts).find(isAlertUrgent);
  if (!alert) return null;
  const title = formatAlertTitle(alert);
  return (
    <MapPillButton
      label={`${title}, ${t(`relation.${alert.relation}`)}`}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      backgroundColor={hues[getAlertHue(alert)].fill}
    >
      <HazardIcon family={getHazardFamily(alert.event)} size={18} color="onFill" />
      <AppText variant={isLargeText ? 'captionStrong' : 'label'} color="onFill">
        {/* The name would wrap over most of a narrow map. */}
        {isNarrowLayout ? t('urgent') : title}
      </AppText>
      <Icon name="chevron-forward" size={18} color="onFill" />
    </MapPillButton>
  );
}
