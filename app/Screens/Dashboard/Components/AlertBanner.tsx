import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAlertAppearance } from '@Components/Alerts/alertAppearance';
import { AlertHeading } from '@Components/Alerts/AlertHeading';
import { ThreatChips } from '@Components/Alerts/ThreatChips';
import { AppText, getContentColor } from '@Components/AppText';
import { Touchable } from '@Components/Controls/Touchable';
import { Icon } from '@Components/Icon';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useTimeFormat, useUnits } from '@Hooks/useUnits';
import type { PlaceAlert } from '@Types/alert';
import type { Place } from '@Types/place';
import { formatAlertPeriod, formatAlertScope, formatOtherAlerts } from '@Utils/Alerts/alertFormat';
import { isAlertUrgent } from '@Utils/Alerts/alertThreat';
import { estimateAlertArrival } from '@Utils/Alerts/stormMotion';
import { listThreatLabels, selectAction } from '@Utils/Alerts/threatFormat';
import { formatDayAndTime, formatTime } from '@Utils/timeFormat';

export function AlertBanner({ alert, place }: { alert: PlaceAlert; place: Place }): ReactNode {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const theme = useTheme();
  const timeFormat = useTimeFormat(usePlaceTimeZone(place));
  const { alerts, status, query } = usePlaceAlerts(place);
  const { surface, textColor, secondaryColor } = getAlertAppearance(alert, theme);
  const period = formatAlertPeriod(alert, now, timeFormat);
  const action = isAlertUrgent(alert) ? selectAction(alert) : '';

  const labels = listThreatLabels(alert, useUnits());
  const arrivalTime = estimateAlertArrival(alert, place, now);
  if (arrivalTime !== undefined) {
    const time = formatTime(arrivalTime, timeFormat);
    labels.push(t(arrivalTime > now ? 'arrival.label' : 'arrival.nowLabel', { time }));
  }

  const checkTime = query.data && formatDayAndTime(query.data.fetchedAt, now, timeFormat);
  const footerLines = [
    formatOtherAlerts(alerts.filter(({ id }) => id !== alert.id)),
    status === 'checked' ? undefined : t('bannerUnchecked', { time: checkTime }),
  ].filter((line) => line !== undefined);

  return (
    <View testID="alert-banner" aria-live="polite" style={[styles.banner, surface]}>
      <Touchable
        onPress={() => navigation.navigate('AlertDetail', { alertId: alert.id })}
        style={styles.alert}
      >
        <AlertHeading alert={alert} subtitle={formatAlertScope(alert.relation, period)} />
        <ThreatChips labels={labels} />
        {action !== '' && (
          <AppText variant="label" color={textColor} numberOfLines={theme.isLargeText ? 10 : 4}>
            {action}
          </AppText>
        )}
      </Touchable>
      {footerLines.length > 0 && (
        <Touchable onPress={() => navigation.navigate('Alerts')} style={styles.footer}>
          <View style={[styles.divider, { backgroundColor: getContentColor(theme, textColor) }]} />
          <View style={styles.footerText}>
            {footerLines.map((line) => (
              <AppText key={line} variant="caption" color={textColor}>
                {line}
              </AppText>
            ))}
          </View>
          <Icon name="chevron-forward" size={18} color={secondaryColor} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  banner: { borderRadius: RADIUS.card, borderWidth: 2 },
  alert: { gap: SPACING.sm, paddingHorizontal: SPACING.md + 2, paddingVertical: SPACING.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: SPACING.md + 2,
    paddingVertical: SPACING.sm,
  },
  divider: { position: 'absolute', top: 0, right: 0, left: 0, height: 1, opacity: 0.2 },
  footerText: { flex: 1, gap: SPACING.xs },
}));
