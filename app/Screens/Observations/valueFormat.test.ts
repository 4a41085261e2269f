import { buildObservationSeries } from '@Dev/testing/observationFixtures';

import { buildEntries, FIELDS } from './entries';
import { formatLongCell, formatShortCell } from './valueFormat';

const US_UNITS = { temp: 'F', distance: 'mi', pressure: 'inHg' };
const METRIC_UNITS = { temp: 'C', distance: 'km', pressure: 'hPa' };

const buildEntry = (report) => buildEntries(buildObservationSeries([report]))[0];

it.each([
  [US_UNITS, ['68°', '23°', '180/10', '10', '29.92']],
  [METRIC_UNITS, ['20°', '-5°', '180/10', '16', '1013']],
])('formats a row in %j', (units, expected) => {
  expect(FIELDS.map((field) => formatShortCell(buildEntry({}), field, units))).toEqual(expected);
});

it.each([
  ['Calm', 'wind', { windDirDeg: 0, rows: { wind: { value: 0 } } }],
  ['VRB/03', 'wind', { windDirDeg: null, isWindVariable: true, rows: { wind: { value: 3 } } }],
  ['<0.25', 'visibility', { visibilityBound: 'below', rows: { visibility: { value: 0.25 } } }],
  ['1.75', 'visibility', { rows: { visibility: { value: 1.75 } } }],
  ['2.98', 'visibility', { rows: { visibility: { value: 2.9826 } } }],
  ['?', 'altimeter', { rows: { altimeter: { value: null, qc: 'suspect' } } }],
  ['—', 'altimeter', { raw: null }],
])('writes %s', (expected, field, report) => {
  expect(formatShortCell(buildEntry(report), field, US_UNITS)).toBe(expected);
});

it('treats an unknown status as suspect', () => {
  const entry = buildEntry({ rows: { temperature: { qc: 'rejected' } } });

  expect(formatLongCell(entry, 'temperature', US_UNITS)).toBe('68 °F, suspect');
});
