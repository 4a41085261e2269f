import { buildObservationSeries, buildSuspectRow } from '@Dev/testing/observationFixtures';

import { buildEntries } from './entries';
import { formatReasons } from './formatReasons';

const UNITS = { temp: 'C', distance: 'km', pressure: 'hPa' };

it.each([
  [{ code: 'out_of_range', comparedValue: 250 }, 'Beyond the plausible limit of 250 kt.'],
  [{ code: 'gust_below_wind', comparedValue: 25 }, 'The wind is stronger than its 25 kt gust.'],
  [
    { code: 'implausible_gust', comparedValue: 150 },
    'A gust of 150 kt is implausible with this wind.',
  ],
  [
    { code: 'weather_visibility_mismatch', groupText: '10SM FG' },
    'The weather and the visibility disagree in “10SM FG”.',
  ],
  [{ code: 'malformed_group', groupText: '0000KT' }, '“0000KT” isn’t a valid group.'],
  [
    { code: 'step', comparedValue: 5, comparedTime: '2027-05-14T17:33:00Z' },
    'Rose 25 kt in 20 min, which is unusually fast.',
  ],
  [
    { code: 'spike', comparedValue: 75, comparedTime: '2027-05-14T15:53:00Z' },
    'Dropped 45 kt in 2 hours, then rose again.',
  ],
  [{ code: 'future_check' }, 'Failed a check that this version of the app can’t describe.'],
])('formats %j', (reason, expected) => {
  const series = buildObservationSeries([{ rows: { wind: buildSuspectRow(30, reason) } }]);

  expect(formatReasons(buildEntries(series)[0], 'wind', UNITS)).toBe(expected);
});
