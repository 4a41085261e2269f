import { i18n } from '@Locales/i18n';
import type { Alert } from '@Types/alert';
import { formatDayAndTime, type TimeFormat } from '@Utils/timeFormat';

import { normalizeSeverity } from './alertSelection';

export function formatSeverity(severity: string): string {
  return i18n.t(`alerts:severity.${normalizeSeverity(severity)}`);
}

/** "until 3:45 PM", or "5:00 PM to Sat 6:00 AM" before the onset. */
export function formatAlertPeriod(alert: Alert, now: number, format: TimeFormat): string {
  const end = formatDayAndTime(alert.expires, now, format);
  if (Date.parse(alert.onset) <= now) return i18n.t('alerts:period.started', { end });
  const start = formatDayAndTime(alert.onset, now, format);
  return i18n.t('alerts:period.upcoming', { start, end });
}
