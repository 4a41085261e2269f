import type { CellAlerts } from '@Types/alert';
import type { Forecast } from '@Types/forecast';
import type { WidgetAlerts, WidgetWarning } from '@Types/widget';
import { formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { hasEndTime } from '@Utils/Alerts/alertSelection';
import { getAlertHue, isWarning, sortAlertsByThreat } from '@Utils/Alerts/alertThreat';
import { isStormWarning, markStormPeriod } from '@Utils/Alerts/stormWarning';

export const UNCHECKED_ALERTS: WidgetAlerts = {
  warnings: [],
  alertsCheckedAt: null,
  isOutsideAlertCoverage: false,
};

export function summarizeAlerts(response: CellAlerts | undefined): WidgetAlerts {
  if (!response) return UNCHECKED_ALERTS;
  const warnings = sortAlertsByThreat(response.alerts)
    .filter(isWarning)
    .map((alert) => ({
      title: formatAlertTitle(alert),
      expires: alert.expires,
      hasEndTime: hasEndTime(alert),
      isExtreme: getAlertHue(alert) === 'red',
      isStorm: isStormWarning(alert),
    }));
  return {
    warnings,
    alertsCheckedAt: response.isComplete ? response.fetchedAt : null,
    isOutsideAlertCoverage: !response.isInCoverageArea,
  };
}

/** Applies the Dashboard's storm rule until the last storm warning ends. */
export function applyStormWarnings(
  forecast: Forecast,
  warnings: WidgetWarning[],
  now: number,
): Forecast {
  const stormWarnings = warnings.filter(({ isStorm }) => isStorm);
  const endMs = Math.max(now, ...stormWarnings.map(({ expires }) => Date.parse(expires)));
  return endMs > now ? markStormPeriod(forecast, now, endMs) : forecast;
}
