import {
  buildMetar,
  buildTaf,
  buildTafPeriod,
  buildWind,
  getTafTime,
  VFR_CONDITIONS,
} from '@Dev/testing/aviationFixtures';
import {
  buildAdvisory,
  buildAircraftReport,
  buildGairmet,
  buildRoute,
  buildRouteStation,
  buildWinds,
} from '@Dev/testing/routeFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';
import { formatZuluTime } from '@Utils/Aviation/aviationFormat';

import { describeItem } from './describeItem';
import { computeFlight } from './flight';
import { listRouteItems } from './routeItems';

/** Departs `hour` hours after 1800Z, on a flight of 2 hours. */
function describeRoute(overrides, { hour = 1, day = {}, night = {}, isStale = false } = {}) {
  const route = buildRoute(overrides);
  const flight = computeFlight(route, 100, Date.parse(getTafTime(hour)));
  const items = listRouteItems(route, flight, { limits: { day, night }, isStale });
  return items.map((item) =>
    describeItem(item, { route, now: TEST_TIME, formatDeviceTime: formatZuluTime }),
  );
}

function listFindings(overrides, options) {
  return describeRoute(overrides, options)
    .flatMap(({ findings }) => findings)
    .map((text) => text.replace(/\s/g, ' '));
}

function overrideAirport(index, overrides) {
  const { airports } = buildRoute();
  Object.assign(airports[index], overrides);
  return { airports };
}

function buildCrossing(advisory, startNm, endNm) {
  return { advisory, crossings: [{ startNm, endNm }], corridorRanges: [{ startNm, endNm }] };
}

const buildChangingTaf = (hour, overrides) =>
  buildTaf({
    periods: [
      buildTafPeriod('BASE', [0, hour], VFR_CONDITIONS),
      buildTafPeriod('FM', [hour, 24], overrides),
    ],
  });

it('lists the items in the order flown', () => {
  const texts = describeRoute({
    nearbyStations: [buildRouteStation({ icao: 'KCOU', distanceNm: 150 })],
    advisories: [buildCrossing(buildAdvisory(), 0, 60)],
    aircraftReports: [buildAircraftReport()],
  });

  expect(texts.map(({ title }) => title)).toEqual([
    'KMKC · 1900Z',
    'Convective SIGMET 41C',
    'Winds at 5,500\u00a0ft',
    'Pilot report',
    'KCOU · 2030Z',
    'KSTL · 2100Z',
  ]);
});

describe('airports', () => {
  const storm = {
    wind: buildWind(270, 18, 30),
    weather: [{ code: 'TSRA', description: 'Thunderstorm' }],
  };

  it('compares the departure’s forecast with personal limits', () => {
    const route = overrideAirport(0, { taf: buildChangingTaf(1, storm) });

    expect(listFindings(route, { day: { ceiling: 2500, crosswind: 12 } })).toEqual([
      'Thunderstorms',
      'Ceiling 800 ft; your limit is 2,500 ft',
      'Crosswind 23 kt; your limit is 12 kt',
    ]);
  });

  it.each([
    [1, []],
    [2, ['IFR conditions']],
  ])('uses the destination’s forecast at the arrival after hour %d', (hour, expectedFindings) => {
    expect(listFindings(overrideAirport(1, { taf: buildChangingTaf(4) }), { hour })).toEqual(
      expectedFindings,
    );
  });

  it('reports conditions that start shortly after the estimated arrival', () => {
    expect(listFindings(overrideAirport(1, { taf: buildChangingTaf(3.25, storm) }))).toEqual([
      'From 2115Z: Thunderstorms',
      'From 2115Z: IFR conditions',
    ]);
  });

  it.each([
    [5500, 305, ['Ceiling 5,000 ft MSL: too low for your altitude']],
    [4600, 305, ['Ceiling 5,000 ft MSL: too low for your altitude']],
    [4500, 305, []],
    [5500, 610, []],
    [24_000, 305, []],
  ])(
    'compares %d ft with a ceiling above an elevation of %d m',
    (altitudeFt, elevationM, expectedFindings) => {
      const taf = buildChangingTaf(1, { ...VFR_CONDITIONS, ceilingFt: 4000 });
      const winds = buildWinds({ freezingLevelFt: null });
      const route = { ...overrideAirport(1, { taf, elevationM }), altitudeFt, winds };

      expect(listFindings(route)).toEqual(expectedFindings);
    },
  );

  it.each([
    ['Cumulonimbus', []],
    ['Thunderstorms', storm.weather],
  ])('reports a CB layer once, as %s', (expectedFinding, weather) => {
    const cloudLayers = [{ cover: 'SCT', baseFt: 4000, cloudType: 'CB' }];
    const taf = buildChangingTaf(1, { ...VFR_CONDITIONS, cloudLayers, weather });

    expect(listFindings(overrideAirport(1, { taf }))).toEqual([expectedFinding]);
  });

  it('includes temporary conditions', () => {
    const periods = [
      buildTafPeriod('BASE', [0, 24], VFR_CONDITIONS),
      buildTafPeriod('TEMPO', [1, 2]),
    ];

    expect(listFindings(overrideAirport(0, { taf: buildTaf({ periods }) }))).toEqual([
      'IFR conditions (at times)',
    ]);
  });

  it.each([
    [1, ['IFR conditions (observed)']],
    [3, []],
  ])('includes a METAR only while it is current, at hour %d', (hour, expectedFindings) => {
    expect(listFindings(overrideAirport(0, { metar: buildMetar() }), { hour })).toEqual(
      expectedFindings,
    );
  });

  it.each([
    ['No TAF available', null],
    ['No forecast: the TAF ends at 2000Z', buildTaf({ validTo: getTafTime(2) })],
    ['No forecast: the TAF was cancelled', buildTaf({ isCancelled: true })],
    [
      'No forecast: the TAF doesn’t cover this time',
      buildTaf({ periods: [buildTafPeriod('BASE', [6, 24])] }),
    ],
  ])('reports %s', (expectedFinding, taf) => {
    expect(listFindings(overrideAirport(1, { taf }))).toEqual([expectedFinding]);
  });

  it('does not report a limit as both exceeded and unchecked', () => {
    const visibility = { ...VFR_CONDITIONS.visibility, distanceSm: 6 };
    const periods = [
      buildTafPeriod('BASE', [0, 24], {
        ...VFR_CONDITIONS,
        visibility: { ...visibility, bound: 'above' },
      }),
      buildTafPeriod('TEMPO', [1, 2], { ...VFR_CONDITIONS, visibility }),
    ];
    const overrides = overrideAirport(0, { taf: buildTaf({ periods }) });

    expect(listFindings(overrides, { day: { visibility: 8 } })).toEqual([
      'Visibility 6 sm (at times); your limit is 8 sm',
    ]);
  });

  it('reports a crosswind limit that cannot be checked', () => {
    expect(listFindings(overrideAirport(1, { runways: null }), { day: { crosswind: 12 } })).toEqual(
      ['Not checked against your crosswind limit'],
    );
  });

  it.each([
    ['orange', 'VFR with a finding', {}],
    [
      'gray',
      'a time that only a VFR TEMPO period covers',
      { taf: buildTaf({ periods: [buildTafPeriod('TEMPO', [0, 24], VFR_CONDITIONS)] }) },
    ],
  ])('uses the hue %s for %s', (expectedHue, _, overrides) => {
    const texts = describeRoute(overrideAirport(1, overrides), { day: { gust: 20 } });

    expect(texts.at(-1).hue).toBe(expectedHue);
  });

  it('applies the night limits to an arrival after dark', () => {
    expect(listFindings({}, { hour: 6, night: { gust: 20 } })).toEqual([
      'Gust 24 kt; your limit is 20 kt',
      'Arrival after dark',
    ]);
  });
});

describe('advisories', () => {
  const convection = { advisories: [buildCrossing(buildAdvisory(), 0, 60)] };

  it('counts a SIGMET that ends shortly before the flight reaches it', () => {
    expect(listFindings(convection, { hour: 3 })).toEqual(['Severe thunderstorms · first 60 nm']);
  });

  it('still lists a SIGMET for a much later departure', () => {
    expect(describeRoute(convection, { hour: 5 })[1]).toMatchObject({
      findings: [],
      details: expect.arrayContaining(['Ends before you get there, but may be reissued']),
    });
  });

  it.each([
    [0, []],
    [180, ['Moderate icing · last 20 nm']],
  ])('matches a G-AIRMET by the time at mile %d', (startNm, expectedFindings) => {
    const advisories = [buildCrossing(buildGairmet(6), startNm, startNm + 20)];

    expect(listFindings({ advisories }, { hour: 2 })).toEqual(expectedFindings);
  });

  it('merges both adjacent snapshots of a G-AIRMET into one finding', () => {
    const advisories = [
      buildCrossing(buildGairmet(0), 20, 60),
      buildCrossing(buildGairmet(3), 50, 90),
    ];

    expect(listFindings({ advisories })).toEqual(['Moderate icing · miles 20 to 90']);
  });
});

it.each([
  ['Turbulence: moderate', { aircraftReports: [buildAircraftReport()] }],
  ['At or below freezing at your altitude', { winds: buildWinds({ freezingLevelFt: 5000 }) }],
  [/^The wind is too strong/, { winds: buildWinds({ directionDeg: 90, speedKt: 110 }) }],
  [/^No wind forecast/, { winds: [] }],
  [
    'TAFs couldn’t be loaded',
    { sources: [{ name: 'tafs', state: 'unavailable', coveredUntil: null }] },
  ],
  [
    'G-AIRMETs cover only until 2000Z',
    { sources: [{ name: 'gairmets', state: 'current', coveredUntil: getTafTime(2) }] },
  ],
  [/^AIRMETs outside the contiguous US/, { isInGairmetArea: false }],
  [/3 not shown$/, { omittedAircraftReportCount: 3 }],
])('reports %s', (expectedFinding, overrides) => {
  expect(listFindings(overrides)).toEqual([expect.stringMatching(expectedFinding)]);
});
