import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { i18n } from '@Locales/i18n';
import type { ObservationField, QcReason } from '@Types/observations';

import { type Entry, FIELDS, getCell } from './entries';
import { type FieldUnits, formatInDisplayUnit, getDisplayUnit } from './valueFormat';

function formatInterval(startTime: string, endTime: string): string {
  const intervalMs = Date.parse(endTime) - Date.parse(startTime);
  return intervalMs === HOUR_MS || intervalMs >= 2 * HOUR_MS
    ? i18n.t('observations:intervals.hours', { count: Math.round(intervalMs / HOUR_MS) })
    : i18n.t('observations:intervals.minutes', { count: Math.round(intervalMs / MINUTE_MS) });
}

/** Returns one sentence for each check that the value failed. */
export function formatReasons(entry: Entry, field: ObservationField, units: FieldUnits): string {
  const { value, reasons } = getCell(entry, field);
  const unit = getDisplayUnit(field, units);
  const fallback = i18n.t('observations:reasons.other');

  function formatReason({ code, comparedValue, comparedTime, groupText }: QcReason): string {
    if (code !== 'spike' && code !== 'step') {
      const compared = comparedValue === null ? '' : formatInDisplayUnit(comparedValue, unit);
      return i18n.t(`observations:reasons.${code}`, fallback, { compared, groupText });
    }
    if (value === null || comparedValue === null || comparedTime === null) return fallback;
    const change = unit.convertValue(value) - unit.convertValue(comparedValue);
    return i18n.t(`observations:reasons.${code}${change > 0 ? 'Up' : 'Down'}`, {
      change: `${unit.formatValue(Math.abs(change))} ${unit.symbol}`,
      interval: formatInterval(comparedTime, entry.time),
    });
  }

  return reasons.map(formatReason).join(' ') || fallback;
}

/** Returns the reasons of each suspect value, after the name of its field. */
export function listEntryReasons(entry: Entry, units: FieldUnits): string[] {
  return FIELDS.filter((field) => getCell(entry, field).qc === 'suspect').map(
    (field) => `${i18n.t(`observations:fields.${field}`)}: ${formatReasons(entry, field, units)}`,
  );
}
