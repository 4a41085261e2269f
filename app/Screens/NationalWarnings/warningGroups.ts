import type { AlertSummary } from '@Types/alert';
import { sortAlertsByThreat } from '@Utils/Alerts/alertThreat';

interface WarningGroup<Item> {
  event: string;
  warnings: Item[];
}

/** Groups by event. The groups and their members are both in descending order of threat. */
export function groupWarnings<Item extends AlertSummary>(
  warnings: readonly Item[],
): WarningGroup<Item>[] {
  const sortedWarnings = sortAlertsByThreat(warnings);
  return [...new Set(sortedWarnings.map(({ event }) => event))].map((event) => ({
    event,
    warnings: sortedWarnings.filter((warning) => warning.event === event),
  }));
}
