import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertBadges } from '@Components/Alerts/AlertBadges';
import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { Alert, AlertRelation } from '@Types/alert';
import { formatAlertPeriod, formatAlertSubject, formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { hasEndTime } from '@Utils/Alerts/alertSelection';
import { getAlertHue } from '@Utils/Alerts/alertThreat';
import type { TimeFormat } from '@Utils/timeFormat';

interface AlertSummaryProps {
  alert: Alert;
  relation: AlertRelation | undefined;
  isActive: boolean;
  timeFormat: TimeFormat;
  /** The place whose time zone `timeFormat` uses. Undefined for the device's zone. */
  placeName: string | undefined;
}

export function AlertSummary({
  alert,
  relation,
  isActive,
  timeFormat,
  placeName,
}: AlertSummaryProps): ReactNode {
  const { t } = useTranslation('alerts');
  const now = useNow();
  const hue = getAlertHue(alert);
  const { tint } = useTheme().hues[hue];
  const subject = formatAlertSubject(alert);

  function formatPeriodLine(): string {
    const period = formatAlertPeriod(alert, now, timeFormat);
    const hasTime = hasEndTime(alert) || Date.parse(alert.onset) > now;
    if (relation || !hasTime) return t('inEffect', { period });
    // The text of a distant alert can state its times in another zone.
    if (placeName === undefined) return t('inEffectDeviceTime', { period });
    return t('inEffectPlaceTime', { period, place: placeName });
  }

  return (
    <Card style={isActive && { backgroundColor: tint }}>
      {isActive && <AlertBadges alert={alert} relation={relation} />}
      <Heading variant="title">{formatAlertTitle(alert)}</Heading>
      {subject !== undefined && (
        <AppText selectable variant="label">
          {subject}
        </AppText>
      )}
      {isActive && (
        <AppText variant="label" color={hue}>
          {formatPeriodLine()}
        </AppText>
      )}
      {alert.headline !== alert.event && (
        <AppText selectable variant="caption">
          {alert.headline}
        </AppText>
      )}
    </Card>
  );
}
