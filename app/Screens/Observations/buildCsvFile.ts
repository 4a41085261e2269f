import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import type { CsvFile } from '@Services/ShareService';
import type { ObservationField } from '@Types/observations';

import { type Entry, FIELDS, getCell, type Span } from './entries';
import { listEntryReasons } from './formatReasons';
import type { FieldUnits } from './valueFormat';

/** Fixed units, so that files from different devices can be combined. */
const CSV_UNITS: FieldUnits = { temp: 'C', distance: 'mi', pressure: 'hPa' };
const COLUMN_SUFFIXES: Record<ObservationField, string> = {
  temperature: 'c',
  dew_point: 'c',
  wind: 'kt',
  visibility: 'sm',
  altimeter: 'hpa',
};

function buildRecord(stationId: string, entry: Entry): object {
  const checkedColumns = FIELDS.flatMap((field) => {
    const { value, qc } = getCell(entry, field);
    return [
      [`${field}_${COLUMN_SUFFIXES[field]}`, value && Number(value.toFixed(4))],
      [`${field}_qc`, qc],
    ];
  });
  return {
    station: stationId,
    time_utc: entry.time,
    ...Object.fromEntries(checkedColumns),
    wind_dir_deg: entry.isWindVariable ? 'VRB' : entry.windDirDeg,
    gust_kt: entry.gustKt,
    visibility_bound: entry.visibilityBound,
    reasons: listEntryReasons(entry, CSV_UNITS).join(' '),
    raw_report: entry.raw,
  };
}

export function buildCsvFile({ stationId, to, entries }: Span): CsvFile {
  const records = entries.map((entry) => buildRecord(stationId, entry));
  const endTime = to.slice(0, 16).replace(':', '');
  return {
    name: `${stationId}-observations-${endTime}Z.csv`,
    // Excel reads UTF-8 only after a byte order mark.
    text: BYTE_ORDER_MARK + unparse(records, { escapeFormulae: true }),
  };
}
