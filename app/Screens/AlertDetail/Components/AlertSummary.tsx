import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertAppearance } from '@Components/Alerts/alertAppearance';
import { AppText } from '@Components/AppText';
import { Heading } from '@Components/Heading';
import { useNow } from '@Contexts/NowContext';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import type { Alert, AlertRelation } from '@Types/alert';
import {
  formatAlertPeriod,
  formatAlertScope,
  formatAlertSubject,
  formatAlertTitle,
  formatSeverity,
} from '@Utils/Alerts/alertFormat';
import { hasEndTime } from '@Utils/Alerts/alertSelection';
import { joinDetails } from '@Utils/text';
import type { TimeFormat } from '@Utils/timeFormat';

interface AlertSummaryProps {
  alert: Alert;
  appearance: AlertAppearance;
  relation: AlertRelation | undefined;
  isActive: boolean;
  timeFormat: TimeFormat;
  /** The place whose time zone `timeFormat` uses. Undefined for the device's zone. */
  placeName: string | undefined;
}

export function AlertSummary({
  alert,
  appearance: { textColor, secondaryColor, iconColor },
  relation,
  isActive,
  timeFormat,
  placeName,
}: AlertSummaryProps): ReactNode {
  const { t } = useTranslation('alerts');
  const now = useNow();
  const isCompact = useIsCompactLayout();
  const { event, headline, severity, issuer } = alert;
  const title = formatAlertTitle(alert);
  const subject = formatAlertSubject(alert);
  // The provider's generated headline consists of the event, the times and the issuer.
  const isHeadlineGenerated = headline === event || headline.startsWith(`${event} issued `);

  function formatPeriodLine(): string {
    const period = formatAlertPeriod(alert, now, timeFormat);
    const hasTime = hasEndTime(alert) || Date.parse(alert.onset) > now;
    if (relation || !hasTime) return formatAlertScope(relation, period);
    // The text of a distant alert can state its times in another zone.
    if (placeName === undefined) return t('inEffectDeviceTime', { period });
    return t('inEffectPlaceTime', { period, place: placeName });
  }

  return (
    <>
      <Heading variant={isCompact ? 'title' : 'display'} color={textColor}>
        {title}
      </Heading>
      {subject !== undefined && (
        <AppText selectable variant="label" color={textColor}>
          {subject}
        </AppText>
      )}
      {isActive && (
        <AppText variant="label" color={iconColor}>
          {formatPeriodLine()}
        </AppText>
      )}
      {!isHeadlineGenerated && (
        <AppText selectable color={textColor}>
          {headline}
        </AppText>
      )}
      <AppText variant="caption" color={secondaryColor}>
        {joinDetails([title.includes(event) ? formatSeverity(severity) : event, issuer])}
      </AppText>
    </>
  );
}
