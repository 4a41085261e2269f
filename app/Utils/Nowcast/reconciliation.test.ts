import { formatTestTime } from '@Dev/testing/alertFixtures';
import { buildDay, buildForecast, buildHour } from '@Dev/testing/forecastFixtures';
import { buildNowcast, buildQuarterHours } from '@Dev/testing/nowcastFixtures';
import { summarizeHours } from '@Utils/Forecast/forecastSummary';
import { formatCondition } from '@Utils/Forecast/weatherConditions';

import { buildNextHour } from './nextHour';
import { reconcileForecast, refineHours } from './reconciliation';

const TIME_FORMAT = { timeZone: 'America/Chicago', hourCycle: 'h12' } as const;

const buildRadarHour = (getRate) =>
  buildNextHour({
    nowcast: buildNowcast(getRate),
    forecast: undefined,
    position: { lat: 39.1, lon: -94.6 },
    now: Date.parse(formatTestTime(0)),
  });

describe('reconcileForecast', () => {
  it.each([
    [0, 20, 'Heavy rain'],
    [0, 0, 'Clear'],
    [63, 0, 'Overcast'],
    [63, null, 'Rain'],
    [95, 0, 'Storms nearby'],
    [95, 4, 'Thunderstorm'],
    [56, 0, 'Freezing drizzle'],
  ])('converts code %d at a radar rate of %s to %s', (weatherCode, rate, expectedCondition) => {
    const forecast = buildForecast({ current: { ...buildForecast().current, weatherCode } });

    const { current } = reconcileForecast(
      forecast,
      buildRadarHour(() => rate),
    );

    expect(formatCondition(current.weatherCode)).toBe(expectedCondition);
  });

  it('adds arriving rain to the dry hour that contains it', () => {
    const nextHour = buildRadarHour((minutes) => (minutes >= 30 ? 6 : 0));

    const { hourly } = reconcileForecast(buildForecast(), nextHour);

    expect(hourly.slice(13, 15)).toMatchObject([
      { precipType: 'none' },
      { precipType: 'rain', weatherCode: 63, precipMm: expect.closeTo(3.15) },
    ]);
  });

  it.each([
    ['none', null],
    ['rain', 'none'],
  ])(
    'after radar rain to the end of an hour of type %s, the next type is %p',
    (precipType, expectedType) => {
      const forecast = buildForecast({ hourly: [buildHour(14, { precipType }), buildHour(15)] });

      const { hourly } = reconcileForecast(
        forecast,
        buildRadarHour(() => 20),
      );

      expect(hourly[1].precipType).toBe(expectedType);
    },
  );

  it.each([
    [{ precipType: 'rain', weatherCode: 63 }, 'none'],
    [{ precipType: 'rain', weatherCode: 95 }, 'rain'],
    [{ precipType: 'freezing', weatherCode: 56 }, 'freezing'],
  ])('under a dry radar, gives the current hour %j the type %s', (values, expectedType) => {
    const forecast = buildForecast({ hourly: [buildHour(13, values)] });

    const { hourly } = reconcileForecast(
      forecast,
      buildRadarHour(() => 0),
    );

    expect(hourly[0].precipType).toBe(expectedType);
  });

  it.each([
    [0, 'Heavy rain'],
    [95, 'Thunderstorm'],
  ])("converts today's code %d under heavy rain to %s", (weatherCode, expectedCondition) => {
    const forecast = buildForecast({ daily: [buildDay(0, { weatherCode })] });

    const { daily } = reconcileForecast(
      forecast,
      buildRadarHour(() => 20),
    );

    expect(formatCondition(daily[0].weatherCode)).toBe(expectedCondition);
  });

  describe.each(['hourly', 'daily'])('%s chance', (series) => {
    const buildChanceForecast = (precipProbPct) =>
      buildForecast({
        hourly: [buildHour(13, { precipProbPct })],
        daily: [buildDay(0, { precipProbPct })],
      });

    it.each([
      [20, -4, 100],
      [20, 10, null],
      [80, 10, 80],
    ])(
      'converts %d with radar rain from minute %d to %p',
      (chancePct, startMinute, expectedPct) => {
        const nextHour = buildRadarHour((minutes) => (minutes >= startMinute ? 4 : 0));

        const forecast = reconcileForecast(buildChanceForecast(chancePct), nextHour);

        expect(forecast[series][0].precipProbPct).toBe(expectedPct);
      },
    );

    it('is unchanged when the minutes come from the model', () => {
      const { minutes } = buildRadarHour(() => 4);
      const nextHour = { source: 'model', reason: 'noCoverage', minutes } as const;

      const forecast = reconcileForecast(buildChanceForecast(20), nextHour);

      expect(forecast[series][0].precipProbPct).toBe(20);
    });
  });

  it('replaces the 15-minute amounts that end within the hour', () => {
    const forecast = buildForecast({ quarterHourly: buildQuarterHours([3, 3, 3, 3, 3]) });

    const { quarterHourly } = reconcileForecast(
      forecast,
      buildRadarHour(() => 4),
    );

    expect(quarterHourly.map(({ precipMm }) => precipMm)).toEqual([1, 1, 1, 1, 3]);
  });
});

describe('refineHours', () => {
  it.each([
    [
      'Rain from 1:55 PM, dry by 2:15 PM',
      [],
      (minutes) => (minutes >= 12 && minutes <= 30 ? 4 : 0),
    ],
    ['Rain now, dry by 1:55 PM', [], (minutes) => (minutes <= 10 ? 4 : 0)],
    ['Rain from 2:45 PM, dry by 4 PM', [13, 14, 15], () => 0],
    ['Rain from 1:55 PM', [], (minutes) => (minutes >= 12 ? 20 : 0)],
    ['Rain now, more possible later', [], (minutes) => (minutes < 20 ? 4 : null)],
    ['Rain now, dry by 4 PM', [14, 15], () => 4],
    ['Mostly dry for the next 4 hours', [], () => 0.2],
    ['Rain now, dry by 2 PM', [13], () => null],
  ])('makes the summary "%s"', (expectedSummary, wetHourIndexes: number[], getRate) => {
    const hours = [13, 14, 15, 16].map((index) =>
      buildHour(index, { precipType: wetHourIndexes.includes(index) ? 'rain' : 'none' }),
    );

    const summary = summarizeHours(refineHours(hours, buildRadarHour(getRate)), TIME_FORMAT, 4);

    expect(summary.replace(/\s/g, ' ')).toBe(expectedSummary);
  });
});
