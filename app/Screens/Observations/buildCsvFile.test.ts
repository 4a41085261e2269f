import { parse } from 'papaparse';

import {
  buildObservationSeries,
  buildSuspectRow,
  OBSERVATION_RAW,
} from '@Dev/testing/observationFixtures';

import { buildCsvFile } from './buildCsvFile';
import { selectSpan } from './entries';

const UNITS = { temp: 'C', distance: 'km', pressure: 'hPa' };

function exportRecord(report, units = UNITS) {
  const span = selectSpan(buildObservationSeries([report]), 24);
  return parse(buildCsvFile(span, 'all', units).text, { header: true }).data[0];
}

it('writes each value with its status', () => {
  const temperature = buildSuspectRow(0, { code: 'remark_mismatch', comparedValue: 10 });

  expect(exportRecord({ rows: { temperature } })).toMatchObject({
    station: 'KMCI',
    temperature_c: '0',
    temperature_qc: 'suspect',
    dew_point_c: '-5',
    dew_point_qc: 'pass',
    altimeter_hpa: '1013.2',
    reasons: 'Temperature: The report’s own remarks give 10 °C.',
    raw_report: OBSERVATION_RAW,
  });
});

it('leaves the values of a missed report empty', () => {
  expect(exportRecord({ raw: null })).toMatchObject({
    wind_kt: '',
    wind_qc: 'missing',
    raw_report: '',
  });
});

it('keeps report text from becoming a spreadsheet formula', () => {
  expect(exportRecord({ raw: '+RA, "HEAVY"' })).toMatchObject({ raw_report: `'+RA, "HEAVY"` });
});

it('converts values and column names to the units of the table', () => {
  const units = { temp: 'F', distance: 'mi', pressure: 'inHg' };

  expect(exportRecord({}, units)).toMatchObject({ dew_point_f: '23', altimeter_inhg: '29.92' });
});

describe('with a filter', () => {
  const wind = buildSuspectRow(30, { code: 'gust_below_wind', comparedValue: 25 });
  const span = selectSpan(buildObservationSeries([{}, { rows: { wind } }, {}]), 6);

  it('writes only the matching reports', () => {
    const { data } = parse(buildCsvFile(span, 'suspect', UNITS).text, { header: true });

    expect(data.map((record) => record.wind_kt)).toEqual(['30']);
  });

  it('includes the span and the filter', () => {
    expect(buildCsvFile(span, 'suspect', UNITS).name).toMatch(/^KMCI-observations-6h-suspect-/);
  });
});
