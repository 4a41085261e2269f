import { HOUR_MS } from '@Constants/durations';
import type {
  ObservationField,
  ObservationReport,
  ObservationRow,
  ObservationSeries,
  QcStatus,
} from '@Types/observations';

export const FIELDS: readonly ObservationField[] = [
  'temperature',
  'dew_point',
  'wind',
  'visibility',
  'altimeter',
];

export const QC_HUES = { pass: 'green', suspect: 'orange', missing: 'gray' } as const;

export const ENTRY_FILTERS = ['all', 'suspect', 'missing'] as const;

export type EntryFilter = (typeof ENTRY_FILTERS)[number];

type Cell = Pick<ObservationRow, 'value' | 'qc' | 'reasons'>;

const MISSING_CELL: Cell = { value: null, qc: 'missing', reasons: [] };

/** A report, or a missed report, with its checked values. */
export interface Entry extends ObservationReport {
  key: string;
  rows: ObservationRow[];
}

/** The last hours of a series. */
export interface Span extends Omit<ObservationSeries, 'reports' | 'rows' | 'summary'> {
  hours: number;
  /** Oldest first. */
  entries: Entry[];
}

export function buildEntries({ reports, rows }: ObservationSeries): Entry[] {
  const entries = reports.map<Entry>((report) => ({
    ...report,
    key: `${report.time} ${report.raw}`,
    rows: [],
  }));
  for (const row of rows) entries[row.reportIndex]?.rows.push(row);
  return entries;
}

export function selectSpan(series: ObservationSeries, hours: number): Span {
  const startTime = Date.parse(series.to) - hours * HOUR_MS;
  return {
    ...series,
    hours,
    from: new Date(startTime).toISOString(),
    entries: buildEntries(series).filter(({ time }) => Date.parse(time) >= startTime),
  };
}

export function getCell(entry: Entry, field: ObservationField): Cell {
  const cell = entry.rows.find((row) => row.field === field) ?? MISSING_CELL;
  // A status from a newer server must not look like a pass.
  return cell.qc in QC_HUES ? cell : { ...cell, qc: 'suspect' };
}

export function countValues(
  entries: Entry[],
  ...fields: ObservationField[]
): Record<QcStatus, number> {
  const counts = { pass: 0, suspect: 0, missing: 0 };
  for (const entry of entries) {
    for (const field of fields) counts[getCell(entry, field).qc] += 1;
  }
  return counts;
}

export function filterEntries(entries: Entry[], filter: EntryFilter): Entry[] {
  return entries.filter(
    (entry) => filter === 'all' || FIELDS.some((field) => getCell(entry, field).qc === filter),
  );
}

/** Returns YYYY-MM-DD. */
export function getUtcDate({ time }: Entry): string {
  return time.slice(0, 10);
}
