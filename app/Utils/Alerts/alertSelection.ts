import type { Alert, AlertSummary } from '@Types/alert';

type Severity = AlertSummary['severity'];

export const SEVERITY_ORDER: Severity[] = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'];

/** A newer server can send a value that this version does not know. */
export function normalizeSeverity(severity: string): Severity {
  return SEVERITY_ORDER.find((knownSeverity) => knownSeverity === severity) ?? 'Unknown';
}

/** When false, `expires` is only the expiry of the message. */
export function hasEndTime(alert: AlertSummary): boolean {
  return !alert.isUntilFurtherNotice && Date.parse(alert.expires) > Date.parse(alert.onset);
}

export function isAlertActive(alert: AlertSummary, now: number): boolean {
  return Date.parse(alert.expires) > now;
}

export function filterActiveAlerts<Item extends AlertSummary>(
  alerts: readonly Item[],
  now: number,
): Item[] {
  return alerts.filter((alert) => isAlertActive(alert, now));
}

/** Sorts by descending severity and then by onset. */
export function sortAlerts<Item extends AlertSummary>(alerts: readonly Item[]): Item[] {
  const getRank = (alert: AlertSummary): number =>
    SEVERITY_ORDER.indexOf(normalizeSeverity(alert.severity));
  return [...alerts].sort(
    (first, second) =>
      getRank(first) - getRank(second) || Date.parse(first.onset) - Date.parse(second.onset),
  );
}

/** Each update of an alert has a new ID. */
export function findLatestVersion<Item extends Alert>(
  alerts: readonly Item[],
  alertId: string,
): Item | undefined {
  return (
    alerts.find(({ id }) => id === alertId) ??
    alerts.find(({ replacedIds }) => replacedIds.includes(alertId))
  );
}
