import type { Hue } from '@Constants/colors';
import type { AlertSummary, PlaceAlert } from '@Types/alert';

import { normalizeSeverity, SEVERITY_ORDER } from './alertSelection';

const SEVERITY_HUES: Record<AlertSummary['severity'], Hue> = {
  Extreme: 'red',
  Severe: 'orange',
  Moderate: 'yellow',
  Minor: 'blue',
  Unknown: 'gray',
};

// Ascending, so that `indexOf` ranks an absent or unknown value lowest.
const DAMAGE_THREAT_ORDER: AlertSummary['damageThreat'][] = ['considerable', 'destructive'];
const DETECTION_ORDER: AlertSummary['tornadoDetection'][] = [
  'possible',
  'radarIndicated',
  'observed',
];

/** Civil authorities send evacuation orders without a severity. */
function getEffectiveSeverity(alert: AlertSummary): AlertSummary['severity'] {
  const severity = normalizeSeverity(alert.severity);
  return severity === 'Unknown' && alert.isImmediate ? 'Severe' : severity;
}

export function isEmergency(alert: AlertSummary): boolean {
  return alert.damageThreat === 'catastrophic';
}

function isImmediateDanger(alert: AlertSummary): boolean {
  const isSevere = ['Extreme', 'Severe'].includes(getEffectiveSeverity(alert));
  return isEmergency(alert) || (alert.isImmediate && isSevere);
}

/** Includes an order such as "Evacuation Immediate". `/alerts/warnings` applies the same rule. */
export function isWarning(alert: AlertSummary): boolean {
  const { event } = alert;
  return event.endsWith('Warning') || (isImmediateDanger(alert) && !event.endsWith('Watch'));
}

export function isAlertUrgent(alert: PlaceAlert): boolean {
  return alert.relation !== 'nearby' && isImmediateDanger(alert);
}

export function getAlertHue(alert: AlertSummary): Hue {
  const isExtreme = isEmergency(alert) || alert.damageThreat === 'destructive';
  return SEVERITY_HUES[isExtreme ? 'Extreme' : getEffectiveSeverity(alert)];
}

/** Returns sort keys in order of precedence. A higher value is a greater threat. */
function listThreatKeys(alert: AlertSummary): number[] {
  const onset = Date.parse(alert.onset);
  return [
    Number(isEmergency(alert)),
    Number(isImmediateDanger(alert)),
    -SEVERITY_ORDER.indexOf(getEffectiveSeverity(alert)),
    DAMAGE_THREAT_ORDER.indexOf(alert.damageThreat),
    DETECTION_ORDER.indexOf(alert.tornadoDetection),
    Number(alert.isImmediate),
    Number(!alert.event.endsWith('Watch')),
    // A new storm warning precedes a river flood that began days ago.
    alert.isImmediate ? onset : -onset,
  ];
}

export function sortAlertsByThreat<Item extends AlertSummary>(alerts: readonly Item[]): Item[] {
  return alerts
    .map((alert) => ({ alert, keys: listThreatKeys(alert) }))
    .sort((first, second) => {
      const differences = second.keys.map((key, index) => key - (first.keys[index] ?? 0));
      return differences.find((difference) => difference !== 0) ?? 0;
    })
    .map(({ alert }) => alert);
}

/** Returns the greatest threat that can include the place, or else the greatest nearby one. */
export function selectBannerAlert(alerts: readonly PlaceAlert[]): PlaceAlert | undefined {
  const sortedAlerts = sortAlertsByThreat(alerts);
  return sortedAlerts.find((alert) => alert.relation !== 'nearby') ?? sortedAlerts[0];
}
