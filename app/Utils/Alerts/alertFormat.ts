import { i18n } from '@Locales/i18n';
import type { AlertRelation, AlertSummary, PlaceAlert } from '@Types/alert';
import { formatDayAndTime, type TimeFormat } from '@Utils/timeFormat';

import { hasEndTime, normalizeSeverity } from './alertSelection';
import { isAlertUrgent, isEmergency, sortAlertsByThreat } from './alertThreat';
import { formatHeadlineCase } from './headlineCase';

/** "FOR AN ICE JAM" in "FLOOD WATCH FOR AN ICE JAM NOW IN EFFECT THROUGH THURSDAY". */
const FOR_CLAUSE_PATTERN = /\bFOR .+?(?= (?:(?:REMAINS |NOW |IS )?IN EFFECT|WILL EXPIRE)|$)/i;

export function formatSeverity(severity: string): string {
  return i18n.t(`alerts:severity.${normalizeSeverity(severity)}`);
}

/** An emergency or a destructive storm has the same `event` as an ordinary warning. */
export function formatAlertTitle(alert: AlertSummary): string {
  const { event, damageThreat } = alert;
  if (isEmergency(alert)) {
    return i18n.t('alerts:emergencyEvent', { hazard: event.replace(/ Warning$/, '') });
  }
  return damageThreat === 'destructive' ? i18n.t('alerts:destructiveEvent', { event }) : event;
}

export function formatPlaceAlertTitle(alert: PlaceAlert): string {
  const event = formatAlertTitle(alert);
  return alert.relation === 'nearby' ? i18n.t('alerts:nearbyEvent', { event }) : event;
}

/** Returns the part of `subject` that does not repeat the title or the period. */
export function formatAlertSubject(alert: AlertSummary): string | undefined {
  const { subject } = alert;
  if (!subject) return undefined;
  const isTitleRepeated = [alert.event, formatAlertTitle(alert)].some((title) =>
    subject.toUpperCase().includes(title.toUpperCase()),
  );
  const text = isTitleRepeated ? FOR_CLAUSE_PATTERN.exec(subject)?.[0] : subject;
  return text && formatHeadlineCase(text);
}

/** "until 3:45 PM", or "5:00 PM to Sat 6:00 AM" before the onset. */
export function formatAlertPeriod(alert: AlertSummary, now: number, format: TimeFormat): string {
  const phase = Date.parse(alert.onset) <= now ? 'started' : 'upcoming';
  return i18n.t(`alerts:${hasEndTime(alert) ? 'period' : 'openPeriod'}.${phase}`, {
    start: formatDayAndTime(alert.onset, now, format),
    end: formatDayAndTime(alert.expires, now, format),
  });
}

/** "Includes this place · until 3:45 PM", or "In effect until 3:45 PM" without a `relation`. */
export function formatAlertScope(relation: AlertRelation | undefined, period: string): string {
  if (!relation) return i18n.t('alerts:inEffect', { period });
  return `${i18n.t(`alerts:relation.${relation}`)} · ${period}`;
}

/** Counts `alerts` and names the urgent ones, so that one danger cannot hide another. */
export function formatOtherAlerts(alerts: readonly PlaceAlert[]): string | undefined {
  const count = alerts.length;
  if (count === 0) return undefined;
  const titles = new Set(sortAlertsByThreat(alerts).filter(isAlertUrgent).map(formatAlertTitle));
  if (titles.size === 0) return i18n.t('alerts:otherAlerts', { count });
  return i18n.t('alerts:otherUrgentAlerts', { count, events: [...titles].join(', ') });
}
