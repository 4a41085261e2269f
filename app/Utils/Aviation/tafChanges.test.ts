import {
  buildTaf,
  buildTafPeriod,
  buildWind,
  getTafTime,
  VFR_CONDITIONS,
} from '@Dev/testing/aviationFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { formatZuluTime } from './aviationFormat';
import { formatTafChange } from './conditionsFormat';
import { findNextChange, listPeriodsAt } from './tafChanges';

const THUNDERSTORM = { weather: [{ code: 'TSRA' }] };
const buildVfrPeriod = (hours) => buildTafPeriod('BASE', hours, VFR_CONDITIONS);

it.each([
  ['VFR through 1800Z', [buildVfrPeriod([0, 24])]],
  [
    'IFR with thunderstorms from 2100Z',
    [buildVfrPeriod([0, 3]), buildTafPeriod('FM', [3, 24], THUNDERSTORM)],
  ],
  ['IFR possible from 2000Z', [buildVfrPeriod([0, 24]), buildTafPeriod('TEMPO', [2, 4])]],
  ['IFR possible until 2200Z', [buildVfrPeriod([0, 24]), buildTafPeriod('TEMPO', [0, 4])]],
  [
    'IFR possible from 2100Z',
    [
      buildTafPeriod('BASE', [0, 3], { category: 'MVFR' }),
      buildTafPeriod('FM', [3, 24], VFR_CONDITIONS),
      buildTafPeriod('TEMPO', [3, 5]),
    ],
  ],
  [
    'VFR from 2300Z',
    [
      buildTafPeriod('BASE', [0, 3]),
      buildTafPeriod('BECMG', [3, 24], { ...VFR_CONDITIONS, transitionEnd: getTafTime(5) }),
    ],
  ],
  [
    'Wind 300° 25G40 kt from 0000Z',
    [
      buildVfrPeriod([0, 6]),
      buildTafPeriod('FM', [6, 24], { ...VFR_CONDITIONS, wind: buildWind(300, 25, 40) }),
    ],
  ],
  [
    'Wind 300° 25G40 kt possible from 2000Z',
    [
      buildVfrPeriod([0, 24]),
      buildTafPeriod('TEMPO', [2, 4], { ...VFR_CONDITIONS, wind: buildWind(300, 25, 40) }),
    ],
  ],
  ['Unknown category from 2100Z', [buildVfrPeriod([0, 3])]],
])('describes the next change as %s', (expectedText, periods) => {
  const range = { start: TEST_TIME, end: Date.parse(getTafTime(24)) };

  const change = findNextChange(buildTaf({ periods }), range);

  expect(formatTafChange(change, formatZuluTime)).toBe(expectedText);
});

it('lists only the new period at the minute of an FM change', () => {
  const periods = [buildVfrPeriod([0, 3]), buildTafPeriod('FM', [3, 24])];

  expect(listPeriodsAt(buildTaf({ periods }), Date.parse(getTafTime(3)))).toEqual([periods[1]]);
});
