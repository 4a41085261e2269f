import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getAlertAppearance } from '@Components/Alerts/alertAppearance';
import { HazardIcon } from '@Components/Alerts/HazardIcon';
import { AppText } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { useIsNarrowLayout } from '@Hooks/useIsNarrowLayout';
import type { Place } from '@Types/place';
import { formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { selectBannerAlert } from '@Utils/Alerts/alertThreat';
import { getHazardFamily } from '@Utils/Alerts/hazardFamily';

/** Precedes model data, which can look calm while an alert includes `place`. */
export function PlaceAlertLink({ place }: { place: Place }): ReactNode {
  const styles = useStyles();
  const theme = useTheme();
  const navigation = useNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const alert = selectBannerAlert(usePlaceAlerts(place).alerts);
  if (!alert || alert.relation === 'nearby') return null;

  const { surface, textColor, secondaryColor, iconColor } = getAlertAppearance(alert, theme);
  return (
    <Touchable
      onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
      style={[styles.link, surface]}
    >
      {!isNarrowLayout && <HazardIcon family={getHazardFamily(alert.event)} color={iconColor} />}
      <AppText variant="label" color={textColor} style={styles.title}>
        {formatAlertTitle(alert)}
      </AppText>
      <Icon name="chevron-forward" size={18} color={secondaryColor} />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  title: { flex: 1 },
}));
