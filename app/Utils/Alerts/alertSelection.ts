import type { Hue } from '@Constants/colors';
import type { Alert, PlaceAlert } from '@Types/alert';

type Severity = Alert['severity'];

const SEVERITY_ORDER: Severity[] = ['Extreme', 'Severe', 'Moderate', 'Minor', 'Unknown'];

const SEVERITY_HUES: Record<Severity, Hue> = {
  Extreme: 'red',
  Severe: 'orange',
  Moderate: 'yellow',
  Minor: 'blue',
  Unknown: 'gray',
};

/** A newer server can send a value that this version does not know. */
export function normalizeSeverity(severity: string): Severity {
  return SEVERITY_ORDER.find((knownSeverity) => knownSeverity === severity) ?? 'Unknown';
}

export function getSeverityHue(severity: string): Hue {
  return SEVERITY_HUES[normalizeSeverity(severity)];
}

export function isAlertActive(alert: Alert, now: number): boolean {
  return Date.parse(alert.expires) > now;
}

export function filterActiveAlerts<Item extends Alert>(
  alerts: readonly Item[],
  now: number,
): Item[] {
  return alerts.filter((alert) => isAlertActive(alert, now));
}

/** Sorts by descending severity and then by onset. */
export function sortAlerts<Item extends Alert>(alerts: readonly Item[]): Item[] {
  const getRank = (alert: Alert): number =>
    SEVERITY_ORDER.indexOf(normalizeSeverity(alert.severity));
  return [...alerts].sort(
    (first, second) =>
      getRank(first) - getRank(second) || Date.parse(first.onset) - Date.parse(second.onset),
  );
}

/** Sorts the alerts that need immediate action first, and each group as `sortAlerts` does. */
export function sortAlertsByUrgency(alerts: readonly Alert[]): Alert[] {
  const sortedAlerts = sortAlerts(alerts);
  return [
    ...sortedAlerts.filter(({ isImmediate }) => isImmediate),
    ...sortedAlerts.filter(({ isImmediate }) => !isImmediate),
  ];
}

/** An urgent alert is severe or extreme, can include the place and needs immediate action. */
export function isAlertUrgent({ relation, isImmediate, severity }: PlaceAlert): boolean {
  return relation !== 'nearby' && isImmediate && (severity === 'Extreme' || severity === 'Severe');
}

/**
 * Returns the alert for the Dashboard banner. The sort order alone would put a watch before its
 * warning, because a watch has the same or a higher severity and an earlier onset.
 */
export function selectBannerAlert(sortedAlerts: readonly PlaceAlert[]): PlaceAlert | undefined {
  const localAlert = sortedAlerts.find((alert) => alert.relation !== 'nearby');
  return sortedAlerts.find(isAlertUrgent) ?? localAlert ?? sortedAlerts[0];
}
