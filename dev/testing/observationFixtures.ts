import { HOUR_MS } from '@Constants/durations';
import type {
  ObservationField,
  ObservationReport,
  ObservationRow,
  ObservationSeries,
  QcReason,
  QcStatus,
} from '@Types/observations';

import { TEST_TIME } from './testTime';

const LAST_REPORT_TIME = Date.parse('2027-05-14T17:53:00Z');
const DEFAULT_VALUES = new Map<ObservationField, number>([
  ['temperature', 20],
  ['dew_point', -5],
  ['wind', 10],
  ['visibility', 10],
  ['altimeter', 1013.2],
]);

export const OBSERVATION_RAW = 'METAR KMCI 141753Z 18010KT 10SM CLR 20/M05 A2992';

type ReportOverrides = Partial<ObservationReport> & {
  rows?: Partial<Record<ObservationField, Partial<ObservationRow>>>;
};

export function buildSuspectRow(
  value: number | null,
  reason: Pick<QcReason, 'code'> & Partial<QcReason>,
): Partial<ObservationRow> {
  const reasons = [{ comparedValue: null, comparedTime: null, groupText: null, ...reason }];
  return { value, qc: 'suspect', reasons };
}

/** Builds one hourly report per item of `overrides`, oldest first and ending at 1753Z. */
export function buildObservationSeries(overrides: ReportOverrides[]): ObservationSeries {
  const reports = overrides.map((report, index) => ({
    time: new Date(LAST_REPORT_TIME - (overrides.length - 1 - index) * HOUR_MS).toISOString(),
    raw: OBSERVATION_RAW,
    isSpecial: false,
    isCorrection: false,
    windDirDeg: report.raw === null ? null : 180,
    isWindVariable: false,
    windFromDeg: null,
    windToDeg: null,
    gustKt: null,
    visibilityBound: null,
    ceilingFt: null,
    isCeilingKnown: report.raw !== null,
    cloudLayers: [],
    ...report,
  }));
  const rows = reports.flatMap((report, reportIndex) =>
    [...DEFAULT_VALUES].map<ObservationRow>(([field, value]) => ({
      time: report.time,
      field,
      reportIndex,
      reasons: [],
      ...(report.raw === null ? { value: null, qc: 'missing' } : { value, qc: 'pass' }),
      ...report.rows?.[field],
    })),
  );
  const countRows = (field: ObservationField, qc: QcStatus): number =>
    rows.filter((row) => row.field === field && row.qc === qc).length;

  return {
    source: 'NOAA Aviation Weather Center',
    fetchedAt: new Date(TEST_TIME).toISOString(),
    stationId: 'KMCI',
    from: new Date(TEST_TIME - 24 * HOUR_MS).toISOString(),
    to: new Date(TEST_TIME).toISOString(),
    reports,
    rows,
    summary: [...DEFAULT_VALUES.keys()].map((field) => ({
      field,
      passCount: countRows(field, 'pass'),
      suspectCount: countRows(field, 'suspect'),
      missingCount: countRows(field, 'missing'),
    })),
  };
}
