import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertBadges } from '@Components/Alerts/AlertBadges';
import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { Card } from '@Components/Layout/Card';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { Alert, AlertRelation } from '@Types/alert';
import { formatAlertPeriod } from '@Utils/Alerts/alertFormat';
import { getSeverityHue } from '@Utils/Alerts/alertSelection';
import type { TimeFormat } from '@Utils/timeFormat';

interface AlertSummaryProps {
  alert: Alert;
  relation: AlertRelation | undefined;
  isActive: boolean;
  timeFormat: TimeFormat;
}

export function AlertSummary({
  alert,
  relation,
  isActive,
  timeFormat,
}: AlertSummaryProps): ReactNode {
  const { t } = useTranslation('alerts');
  const now = useNow();
  const hue = getSeverityHue(alert.severity);
  const { tint } = useTheme().hues[hue];
  return (
    <Card style={isActive && { backgroundColor: tint }}>
      {isActive && <AlertBadges severity={alert.severity} relation={relation} />}
      <Heading variant="title">{alert.event}</Heading>
      {isActive && (
        <AppText variant="label" color={hue}>
          {t('inEffect', { period: formatAlertPeriod(alert, now, timeFormat) })}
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
