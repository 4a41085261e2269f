import { formatTestTime } from '@Dev/testing/alertFixtures';
import { buildForecast, buildHour } from '@Dev/testing/forecastFixtures';
import { buildNowcast, buildQuarterHours } from '@Dev/testing/nowcastFixtures';

import { buildNextHour } from './nextHour';
import { formatDetail, formatHeadline } from './nextHourFormat';

const TIME_FORMAT = { timeZone: 'America/Chicago', hourCycle: 'h12' } as const;
const DRY = buildNowcast(() => 0);

const createShower =
  (start, end, rate = 4) =>
  (minutes) =>
    minutes >= start && minutes <= end ? rate : 0;

function buildOutlook(nowcast, overrides = {}) {
  const position = { lat: 39.1, lon: -94.6 };
  const now = Date.parse(formatTestTime(0));
  return buildNextHour({ nowcast, forecast: undefined, position, now, ...overrides });
}

const getHeadline = (nowcast, overrides?) =>
  formatHeadline(buildOutlook(nowcast, overrides)).replace(/\s/g, ' ');

function buildModel(amountsMm, precipType: 'rain' | 'freezing' = 'rain') {
  const hourly = [13, 14].map((hourIndex) => buildHour(hourIndex, { precipType }));
  return { forecast: buildForecast({ hourly, quarterHourly: buildQuarterHours(amountsMm) }) };
}

describe('radar headline', () => {
  it.each([
    ['Dry for the next hour', () => 0],
    ['Light rain in about 12 min', createShower(12, 40, 0.5)],
    ['Heavy rain in about 19 min', createShower(20, 40, 20)],
    ['Rain in 15–30 min', createShower(22, 40)],
    ['Rain in 55–70 min', createShower(60, 80)],
    ['Rain stopping in about 8 min', createShower(-4, 6)],
    ['Rain stopping in 35–50 min', createShower(-4, 38)],
    ['Rain for the next hour', (minutes) => (minutes === 30 ? 0 : 4)],
    ['A little rain possible in the next hour', createShower(10, 50, 0.2)],
    ['A little rain possible in the next hour', createShower(10, 10)],
    ['Heavy rain in about 5 min', createShower(6, 6, 30)],
    ['Rain now, heavy in about 9 min', (minutes) => (minutes < 10 ? 1 : 20)],
    ['Rain now', (minutes) => (minutes < 20 ? 4 : null)],
  ])('is "%s"', (expectedHeadline, getRate) => {
    expect(getHeadline(buildNowcast(getRate))).toBe(expectedHeadline);
  });

  it('has a lower threshold for snow', () => {
    expect(getHeadline(buildNowcast(() => 0.2, 'snow'))).toBe('Light snow for the next hour');
  });

  it('does not name an unknown type', () => {
    expect(getHeadline(buildNowcast(() => 4, null))).toBe('Precipitation for the next hour');
  });

  it('takes freezing rain from the model', () => {
    expect(
      getHeadline(
        buildNowcast(() => 1),
        buildModel([], 'freezing'),
      ),
    ).toMatch(/^Freezing rain/);
  });

  it('counts from the clock', () => {
    const now = Date.parse(formatTestTime(7));

    expect(getHeadline(buildNowcast(createShower(12, 40, 0.5)), { now })).toMatch(/about 5 min/);
  });

  it('uses the part of the cell that contains the position', () => {
    const parts = [...DRY.parts];
    parts[18] = buildNowcast(() => 4).parts[0];

    const headline = getHeadline({ ...DRY, parts }, { position: { lat: 39.135, lon: -94.565 } });

    expect(headline).toBe('Rain for the next hour');
  });
});

describe('radar detail', () => {
  it.each([
    ['Easing after 2:05 PM', (minutes) => (minutes < 22 ? 20 : 1)],
    ['Heavier from 2:05 PM', (minutes) => (minutes < 22 ? 1 : 4)],
    ['More from 2:20 PM', (minutes) => (minutes < 10 || minutes >= 40 ? 1 : 0)],
    ['Until about 2:15 PM', createShower(10, 30, 1)],
  ])('is "%s"', (expectedDetail, getRate) => {
    const detail = formatDetail(buildOutlook(buildNowcast(getRate)), TIME_FORMAT);

    expect(detail?.replace(/\s/g, ' ')).toBe(expectedDetail);
  });

  it('omits a decrease in the last minutes of the series', () => {
    const outlook = buildOutlook(buildNowcast((minutes) => (minutes <= 56 ? 20 : 6)));

    expect(formatDetail(outlook, TIME_FORMAT)).toBeUndefined();
  });
});

describe('model fallback', () => {
  const FALLBACK_CASES = [
    ['unavailable', undefined],
    ['delayed', { ...DRY, analysisTime: formatTestTime(-16) }],
    ['noCoverage', { ...DRY, isInCoverageArea: false, parts: [] }],
    ['noCoverage', buildNowcast(() => null)],
    ['shortRange', buildNowcast((minutes) => (minutes < 40 ? 0 : null))],
  ] as const;

  it.each(FALLBACK_CASES)('has the reason %s', (reason, nowcast) => {
    expect(buildOutlook(nowcast)).toMatchObject({ source: 'model', reason });
  });

  it.each(FALLBACK_CASES)('is not dry for the reason %s without model data', (_, nowcast) => {
    expect(getHeadline(nowcast)).toBe('The next hour could not be checked');
  });

  it.each([
    ['Dry for the next hour', [0, 0, 0, 0, 0]],
    ['Rain in 5–20 min', [0, 1, 1, 1, 1]],
    ['Rain stopping in 20–35 min', [1, 1, 0, 0, 0]],
    ['The next hour could not be checked', [0, 0, null, 0, 0]],
  ])('has the headline "%s"', (expectedHeadline, amountsMm) => {
    expect(getHeadline(undefined, buildModel(amountsMm))).toBe(expectedHeadline);
  });

  it('applies when the model has freezing rain that the radar does not see', () => {
    expect(buildOutlook(DRY, buildModel([0.1, 0.1], 'freezing'))).toMatchObject({
      reason: 'freezing',
    });
  });
});
