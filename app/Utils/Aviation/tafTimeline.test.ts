import {
  buildReportText,
  buildTaf,
  buildTafPeriod,
  getTafTime,
} from '@Dev/testing/aviationFixtures';

import { formatZuluHour } from './aviationFormat';
import { buildTafTimeline, getTafStatus, isTafComplete } from './tafTimeline';

function describeLanes(periods, nowHour = 0) {
  const timeline = buildTafTimeline(buildTaf({ periods }), Date.parse(getTafTime(nowHour)));
  const describeSegment = ({ start, end, category }) =>
    `${formatZuluHour(start)}-${formatZuluHour(end)} ${category}`;
  return {
    prevailing: timeline.prevailing.map(describeSegment),
    temporary: timeline.temporary.map(describeSegment),
  };
}

it('starts at the current hour and merges equal neighbors', () => {
  const periods = [
    buildTafPeriod('BASE', [0, 2], { category: 'LIFR' }),
    buildTafPeriod('FM', [2, 5]),
    buildTafPeriod('FM', [5, 8]),
    buildTafPeriod('FM', [8, 24], { category: 'VFR' }),
  ];

  expect(describeLanes(periods, 3.5).prevailing).toEqual(['21Z-02Z IFR', '02Z-18Z VFR']);
});

it.each([
  ['IFR', 'VFR', ['18Z-22Z IFR', '22Z-18Z VFR']],
  ['VFR', 'IFR', ['18Z-20Z VFR', '20Z-18Z IFR']],
])('shows the worse category while %s becomes %s', (before, after, expectedSegments) => {
  const periods = [
    buildTafPeriod('BASE', [0, 2], { category: before }),
    buildTafPeriod('BECMG', [2, 24], { category: after, transitionEnd: getTafTime(4) }),
  ];

  expect(describeLanes(periods).prevailing).toEqual(expectedSegments);
});

it('keeps temporary periods apart, with the worst where they overlap', () => {
  const periods = [
    buildTafPeriod('BASE', [0, 24], { category: 'VFR' }),
    buildTafPeriod('TEMPO', [1, 5], { category: 'MVFR' }),
    buildTafPeriod('PROB', [3, 4], { category: 'LIFR' }),
  ];

  expect(describeLanes(periods)).toEqual({
    prevailing: ['18Z-18Z VFR'],
    temporary: ['19Z-21Z MVFR', '21Z-22Z LIFR', '22Z-23Z MVFR'],
  });
});

it('shows a time without a period as Unknown', () => {
  const periods = [buildTafPeriod('BASE', [0, 6], { category: 'VFR' })];

  expect(describeLanes(periods).prevailing).toEqual(['18Z-00Z VFR', '00Z-18Z Unknown']);
});

it.each([{ validFrom: null }, { validTo: getTafTime(0) }])(
  'is incomplete when a period has %j',
  (overrides) => {
    const periods = [buildTafPeriod('BASE', [0, 24]), buildTafPeriod('TEMPO', [1, 4], overrides)];

    expect(isTafComplete(buildTaf({ periods }))).toBe(false);
  },
);

it.each([
  [0, false],
  [null, true],
])(
  'with an undecoded group at periodIndex %s, isTafComplete returns %s',
  (periodIndex, isComplete) => {
    const taf = buildTaf(buildReportText([['7000-TSRA', 'unknown', null, { periodIndex }]]));

    expect(isTafComplete(taf)).toBe(isComplete);
  },
);

it.each([
  [{}, 23.9, 'valid'],
  [{}, 24, 'expired'],
  [{ isCancelled: true }, 1, 'cancelled'],
  [{ isNil: true, validFrom: null, validTo: null }, 1, 'nil'],
  [{ validTo: null }, 1, 'noValidity'],
  [{ validFrom: getTafTime(30) }, 1, 'noValidity'],
])('a TAF with %j at hour %d is %s', (overrides, nowHour, expectedStatus) => {
  expect(getTafStatus(buildTaf(overrides), Date.parse(getTafTime(nowHour)))).toBe(expectedStatus);
});
