import {
  buildMetar,
  buildTaf,
  buildTafPeriod,
  getTafTime,
  VFR_CONDITIONS,
} from '@Dev/testing/aviationFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { formatZuluTime } from './aviationFormat';
import { listTafCautions } from './tafCautions';

const VFR_PERIOD = buildTafPeriod('BASE', [0, 24], VFR_CONDITIONS);

function listCautions(metarOverrides, periods) {
  const reports = { metar: buildMetar(metarOverrides), taf: buildTaf({ periods }) };
  return listTafCautions(reports, TEST_TIME, formatZuluTime);
}

it('reports an observation that is worse than the forecast', () => {
  expect(listCautions({}, [VFR_PERIOD])).toEqual(['The station reports IFR, worse than forecast']);
});

it.each([
  ['a stale observation', { observedAt: getTafTime(-2) }, [VFR_PERIOD]],
  ['an observation of unknown category', { category: 'Unknown' }, [VFR_PERIOD]],
  [
    'an observation that a TEMPO period forecasts',
    {},
    [VFR_PERIOD, buildTafPeriod('TEMPO', [0, 2])],
  ],
  [
    'an observation from before a forecast improvement',
    {},
    [buildTafPeriod('BASE', [0, 0.5]), buildTafPeriod('FM', [0.5, 24], VFR_CONDITIONS)],
  ],
])('does not report %s', (_, metarOverrides, periods) => {
  expect(listCautions(metarOverrides, periods)).toEqual([]);
});
