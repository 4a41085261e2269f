import { parse } from 'papaparse';

import {
  buildObservationSeries,
  buildSuspectRow,
  OBSERVATION_RAW,
} from '@Dev/testing/observationFixtures';

import { buildCsvFile } from './buildCsvFile';
import { selectSpan } from './entries';

function exportRecord(report) {
  const span = selectSpan(buildObservationSeries([report]), 24);
  return parse(buildCsvFile(span).text, { header: true }).data[0];
}

it('writes values in fixed units, each with its status', () => {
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
