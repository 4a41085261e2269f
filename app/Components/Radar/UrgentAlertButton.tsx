import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlertAppearance } from '@Components/Alerts/alertAppearance';
import { HazardIcon } from '@Components/Alerts/HazardIcon';
import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { useTheme } from '@Contexts/ThemeContext';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { PlaceAlert } from '@Types/alert';
import { formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { getHazardFamily } from '@Utils/Alerts/hazardFamily';

import { MapPillButton } from './MapPillButton';

interface UrgentAlertButtonProps {
  alert: PlaceAlert;
  /** Names only the hazard, as the narrow layout always does. */
  isShort?: boolean;
}

/** Names a warning for the place, whose polygon can be out of view, hidden or not yet available. */
export function UrgentAlertButton({ alert, isShort }: UrgentAlertButtonProps): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const theme = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const title = formatAlertTitle(alert);
  const family = getHazardFamily(alert.event);
  const shortTitles: Record<string, string> = t('shortTitles', { returnObjects: true });
  const { surface, textColor, iconColor } = getAlertAppearance(alert, theme);
  return (
    <MapPillButton
      label={`${title}, ${t(`relation.${alert.relation}`)}`}
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      backgroundColor={surface.backgroundColor}
    >
      <HazardIcon family={family} size={18} color={iconColor} />
      <AppText variant={theme.isLargeText ? 'captionStrong' : 'label'} color={textColor}>
        {isShort || isNarrowLayout ? (shortTitles[family] ?? t('urgent')) : title}
      </AppText>
      {!isShort && <Icon name="chevron-forward" size={18} color={textColor} />}
    </MapPillButton>
  );
}
