import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import type {
  AviationReport,
  ReportGroup,
  ReportWind,
  StationRunways,
  TafPeriod,
} from '@Types/aviation';

import { TEST_TIME } from './testTime';

type GroupRow = [string, ReportGroup['kind'], string | null, Partial<ReportGroup>?];

/** 1800Z on the day of TEST_TIME. */
const TAF_START = TEST_TIME - (TEST_TIME % HOUR_MS);

const WIND_TEXT = 'Wind from 220° true at 14 kt, gusting to 24 kt';
const VISIBILITY_TEXT = 'Visibility 4 statute miles';
const CLOUD_TEXT = 'Overcast at 800 ft';

const IFR_CONDITIONS = {
  wind: {
    description: WIND_TEXT,
    directionDeg: 220,
    speedKt: 14,
    gustKt: 24,
    isVariable: false,
    isMagnetic: false,
    variableFromDeg: null,
    variableToDeg: null,
  },
  visibility: {
    description: VISIBILITY_TEXT,
    distanceSm: 4,
    distanceM: 6437,
    unit: 'sm',
    bound: null,
  },
  weather: [],
  cloudLayers: [
    { description: CLOUD_TEXT, cover: 'OVC', baseFt: 800, topFt: null, cloudType: null },
  ],
  ceilingFt: 800,
  isCeilingKnown: true,
  visSm: 4,
  category: 'IFR',
  categoryReason: 'ceiling',
  ceilingCategory: 'IFR',
  visibilityCategory: 'MVFR',
} satisfies Partial<TafPeriod>;

export const VFR_CONDITIONS = {
  visibility: { ...IFR_CONDITIONS.visibility, distanceSm: 10, distanceM: 16_093 },
  cloudLayers: [],
  ceilingFt: null,
  visSm: 10,
  category: 'VFR',
  ceilingCategory: 'VFR',
  visibilityCategory: 'VFR',
} satisfies Partial<TafPeriod>;

/** Runways 01/19 and 04/22, with true headings of 013° and 039°. */
export const RUNWAYS: StationRunways = {
  source: 'NOAA Aviation Weather Center',
  fetchedAt: new Date(TEST_TIME).toISOString(),
  stationId: 'KMCI',
  lat: 39.3,
  lon: -94.73,
  elevationM: 313,
  magneticVariationDeg: 2,
  runways: [buildRunway('01/19', 13), buildRunway('04/22', 39)],
};

function buildRunway(id: string, headingDeg: number): StationRunways['runways'][number] {
  const ends = id.split('/').map((designator, index) => ({
    designator,
    headingDeg: headingDeg + 180 * index,
    headingReference: 'true' as const,
  }));
  return { id, lengthFt: null, widthFt: null, ends };
}

export function buildWind(
  directionDeg: number | null,
  speedKt: number,
  gustKt: number | null = null,
): ReportWind {
  return {
    ...IFR_CONDITIONS.wind,
    directionDeg,
    speedKt,
    gustKt,
    isVariable: directionDeg === null,
  };
}

/** Each row is the text, kind, decoded text and further fields of one group. */
export function buildReportText(rows: GroupRow[]): Pick<AviationReport, 'raw' | 'groups'> {
  return {
    raw: rows.map(([text]) => text).join(' '),
    groups: rows.map(([text, kind, decodedText, overrides]) => ({
      text,
      kind,
      decodedText,
      section: 'body',
      periodIndex: null,
      ...overrides,
    })),
  };
}

/** An IFR report from KMCI, 12 minutes old. */
export function buildMetar(overrides: Partial<AviationReport> = {}): AviationReport {
  return {
    ...IFR_CONDITIONS,
    ...buildReportText([
      ['METAR', 'report_type', 'Routine weather observation'],
      ['KMCI', 'station', 'Station KMCI'],
      ['141829Z', 'time', 'Observed at 18:29 UTC on the 14th'],
      ['22014G24KT', 'wind', WIND_TEXT],
      ['4SM', 'visibility', VISIBILITY_TEXT],
      ['OVC008', 'cloud', CLOUD_TEXT],
      ['24/22', 'temperature', 'Temperature 24 °C, dew point 22 °C'],
      ['RMK', 'remark', 'Remarks follow', { section: 'remarks' }],
      ['WSHFT 1815', 'wind', 'Wind shift at 18:15 UTC', { section: 'remarks' }],
      ['XYZ', 'unknown', null, { section: 'remarks' }],
    ]),
    id: 'metar',
    type: 'METAR',
    stationIcao: 'KMCI',
    observedAt: new Date(TEST_TIME - 12 * MINUTE_MS).toISOString(),
    isCorrection: false,
    isAmendment: false,
    isAutomated: false,
    isNil: false,
    isCancelled: false,
    isUrgent: false,
    tempC: 24,
    dewPointC: 22,
    validationErrors: [],
    preciseTempC: null,
    preciseDewPointC: null,
    altimeter: null,
    seaLevelPressureHpa: null,
    validFrom: null,
    validTo: null,
    periods: [],
    altitudeFt: null,
    aircraft: null,
    ...overrides,
  };
}

export function getTafTime(hourOffset: number): string {
  return new Date(TAF_START + hourOffset * HOUR_MS).toISOString();
}

/** The hours are offsets from 1800Z. */
export function buildTafPeriod(
  changeIndicator: TafPeriod['changeIndicator'],
  [startHour, endHour]: [number, number],
  overrides: Partial<TafPeriod> = {},
): TafPeriod {
  return {
    ...IFR_CONDITIONS,
    changeIndicator,
    validFrom: getTafTime(startHour),
    validTo: getTafTime(endHour),
    transitionEnd: null,
    continuedPeriodIndex: null,
    probabilityPct: null,
    ...overrides,
  };
}

/** IFR for 24 hours from 1800Z, and temporarily LIFR from 1900Z to 2200Z. */
export function buildTaf(overrides: Partial<AviationReport> = {}): AviationReport {
  const tempo = { section: 'trend', periodIndex: 1 } as const;
  return buildMetar({
    ...buildReportText([
      ['TAF', 'report_type', 'Terminal aerodrome forecast'],
      ['KMCI', 'station', 'Station KMCI'],
      ['1418/1518', 'validity', 'Valid for 24 hours', { periodIndex: 0 }],
      ['22014G24KT', 'wind', WIND_TEXT, { periodIndex: 0 }],
      ['4SM', 'visibility', VISIBILITY_TEXT, { periodIndex: 0 }],
      ['OVC008', 'cloud', CLOUD_TEXT, { periodIndex: 0 }],
      ['TEMPO 1419/1422', 'change', 'Temporarily', tempo],
      ['1/2SM', 'visibility', 'Visibility 1/2 statute mile', tempo],
    ]),
    id: 'taf',
    type: 'TAF',
    observedAt: getTafTime(-0.5),
    validFrom: getTafTime(0),
    validTo: getTafTime(24),
    periods: [
      buildTafPeriod('BASE', [0, 24]),
      buildTafPeriod('TEMPO', [1, 4], { category: 'LIFR', visibilityCategory: 'LIFR' }),
    ],
    ...overrides,
  });
}
