import type { CellAlerts } from '@Types/alert';
import type { WidgetWarning } from '@Types/widget';
import { formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { hasEndTime } from '@Utils/Alerts/alertSelection';
import { getAlertHue, isWarning, sortAlertsByThreat } from '@Utils/Alerts/alertThreat';

/** Returns the warnings of a grid cell, the greatest threat first. */
export function listWidgetWarnings(response: CellAlerts | null | undefined): WidgetWarning[] {
  return sortAlertsByThreat(response?.alerts ?? [])
    .filter(isWarning)
    .map((alert) => ({
      title: formatAlertTitle(alert),
      expires: alert.expires,
      hasEndTime: hasEndTime(alert),
      isExtreme: getAlertHue(alert) === 'red',
    }));
}
