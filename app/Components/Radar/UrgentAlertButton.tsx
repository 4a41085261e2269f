import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HazardIcon } from '@Components/Alerts/HazardIcon';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { Place } from '@Types/place';
import { formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { getAlertHue, isAlertUrgent, sortAlertsByThreat } from '@Utils/Alerts/alertThreat';
import { getHazardFamily } from '@Utils/Alerts/hazardFamily';

/** Names a warning for `place`, whose polygon can be out of view, hidden or not yet available. */
export function UrgentAlertButton({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const navigation = useNavigation();
  const { hues, isLargeText } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const alert = sortAlertsByThreat(usePlaceAlerts(place).alerts).find(isAlertUrgent);
  if (!alert) return null;
  const title = formatAlertTitle(alert);
  return (
    <Touchable
      aria-label={`${title}, ${t(`relation.${alert.relation}`)}`}
      aria-live="polite"
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      style={[styles.button, { backgroundColor: hues[getAlertHue(alert)].fill }]}
    >
      <HazardIcon family={getHazardFamily(alert.event)} size={18} color="onFill" />
      <AppText variant={isLargeText ? 'captionStrong' : 'label'} color="onFill">
        {/* The name would wrap over most of a narrow map. */}
        {isNarrowLayout ? t('urgent') : title}
      </AppText>
      <Icon name="chevron-forward" size={18} color="onFill" />
    </Touchable>
  );
}

const useStyles = createStyles(({ outline }) => ({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + 2,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: MIN_TOUCH_SIZE / 2,
    ...outline,
  },
}));
