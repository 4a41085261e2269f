import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import type { CsvFile } from '@Services/ShareService';
import type { ObservationField } from '@Types/observations';

import { type Entry, type EntryFilter, FIELDS, filterEntries, getCell, type Span } from './entries';
import { listEntryReasons } from './formatReasons';
import { type FieldUnits, getDisplayUnit } from './valueFormat';

const DECIMAL_COUNTS: Record<ObservationField, number> = {
  temperature: 1,
  dew_point: 1,
  wind: 1,
  visibility: 2,
  altimeter: 2,
};

function buildRecord(stationId: string, entry: Entry, units: FieldUnits): object {
  const columnSuffixes: Record<ObservationField, string> = {
    temperature: units.temp,
    dew_point: units.temp,
    wind: 'kt',
    visibility: units.distance === 'mi' ? 'sm' : 'km',
    altimeter: units.pressure,
  };
  const checkedColumns = FIELDS.flatMap((field) => {
    const { value, qc } = getCell(entry, field);
    const { convertValue } = getDisplayUnit(field, units);
    return [
      [
        `${field}_${columnSuffixes[field].toLowerCase()}`,
        value === null ? null : Number(convertValue(value).toFixed(DECIMAL_COUNTS[field])),
      ],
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
    reasons: listEntryReasons(entry, units).join(' '),
    raw_report: entry.raw,
  };
}

export function buildCsvFile(
  { stationId, hours, to, entries }: Span,
  filter: EntryFilter,
  units: FieldUnits,
): CsvFile {
  const records = filterEntries(entries, filter).map((entry) =>
    buildRecord(stationId, entry, units),
  );
  const filterSuffix = filter === 'all' ? '' : `-${filter}`;
  const endTime = to.slice(0, 16).replace(':', '');
  return {
    name: `${stationId}-observations-${hours}h${filterSuffix}-${endTime}Z.csv`,
    // Excel reads UTF-8 only after a byte order mark.
    text: BYTE_ORDER_MARK + unparse(records, { escapeFormulae: true }),
  };
}
