import {
  buildMetar,
  buildReportText,
  buildTaf,
  buildTafPeriod,
  getTafTime,
} from '@Dev/testing/aviationFixtures';

import { formatZuluHour } from './aviationFormat';
import { findWorstHazard, listForecastHazards, listObservedWeather } from './aviationHazards';

const buildWeather = (code) => ({ weather: [{ code, description: code }] });

function describeHazards(overrides, nowHour = 0) {
  return listForecastHazards(buildTaf(overrides), Date.parse(getTafTime(nowHour))).map(
    ({ code, start, end }) => `${code} ${formatZuluHour(start)}-${formatZuluHour(end)}`,
  );
}

it.each([
  ['VCTS', true],
  ['-FZDZ', true],
  ['+FC', true],
  ['SHRAGR', true],
  ['-RA', false],
  ['SGRA', false],
])('classifies %s with isHazard %s', (code, isHazard) => {
  expect(listObservedWeather(buildMetar(buildWeather(code)))).toEqual([
    { description: code, isHazard },
  ]);
});

it('lists observed wind shear as a hazard', () => {
  const metar = buildMetar(buildReportText([['WS R27', 'wind_shear', 'Wind shear on runway 27']]));

  expect(listObservedWeather(metar)).toEqual([
    { description: 'Wind shear on runway 27', isHazard: true },
  ]);
});

it.each([
  [0, ['TS 19Z-04Z']],
  [3, ['TS 02Z-04Z']],
  [10, []],
])('at hour %d, spans the remaining periods of a hazard', (nowHour, expectedHazards) => {
  const periods = [
    buildTafPeriod('BASE', [0, 24]),
    buildTafPeriod('TEMPO', [1, 3], buildWeather('TSRA')),
    buildTafPeriod('PROB', [8, 10], buildWeather('-TSRA')),
  ];

  expect(describeHazards({ periods }, nowHour)).toEqual(expectedHazards);
});

it('keeps a hazard until the BECMG transition that removes it is complete', () => {
  const periods = [
    buildTafPeriod('BASE', [0, 2], buildWeather('FZRA')),
    buildTafPeriod('BECMG', [2, 24], { transitionEnd: getTafTime(4) }),
  ];

  expect(describeHazards({ periods })).toEqual(['FZ 18Z-22Z']);
});

it('finds forecast wind shear in the groups of a period', () => {
  const reportText = buildReportText([
    ['WS020/24045KT', 'wind_shear', 'Wind shear', { periodIndex: 1 }],
  ]);

  expect(describeHazards(reportText)).toEqual(['WS 19Z-22Z']);
});

it.each([
  [['FZFG', '-TSRA'], 'TS'],
  [['-RA', 'WS'], 'WS'],
  [['SGRA', 'BR'], undefined],
])('finds the worst hazard of %j', (weatherCodes, expectedCode) => {
  expect(findWorstHazard(weatherCodes)).toBe(expectedCode);
});

it('extends wind shear over every part of a split TEMPO period', () => {
  const taf = buildTaf({
    ...buildReportText([['WS020/24045KT', 'wind_shear', 'Wind shear', { periodIndex: 1 }]]),
    periods: [
      buildTafPeriod('BASE', [0, 24]),
      buildTafPeriod('TEMPO', [1, 3]),
      buildTafPeriod('TEMPO', [3, 6], { continuedPeriodIndex: 1 }),
    ],
  });

  const [hazard] = listForecastHazards(taf, Date.parse(getTafTime(0)));

  expect(hazard.end).toBe(Date.parse(getTafTime(6)));
});
