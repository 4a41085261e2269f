import { getTimes } from 'suncalc';

import { MINUTE_MS } from '@Constants/durations';
import { buildMetar, buildWind, RUNWAYS } from '@Dev/testing/aviationFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { getObservationRange, listExceededLimits, selectLimits } from './personalLimits';

const POSITION = { lat: 39.12, lon: -94.59 };
const DUSK = getTimes(new Date(TEST_TIME), POSITION.lat, POSITION.lon).dusk.getTime();
const BEFORE_DUSK = DUSK - MINUTE_MS;
const AFTER_DUSK = DUSK + MINUTE_MS;

describe('selectLimits', () => {
  const limits = { day: { ceiling: 1500, wind: 15, gust: 25 }, night: { ceiling: 3000, wind: 20 } };

  const stricterLimits = { ceiling: 3000, wind: 15, gust: 25 };

  it.each([
    ['the day limits before civil dusk', [BEFORE_DUSK, BEFORE_DUSK], limits.day],
    ['the night limits after civil dusk', [AFTER_DUSK, AFTER_DUSK], { ...limits.night, gust: 25 }],
    ['the stricter limits across dusk', [BEFORE_DUSK, AFTER_DUSK], stricterLimits],
  ])('returns %s', (_, [start, end], expectedLimits) => {
    expect(selectLimits(limits, POSITION, { start, end })).toEqual(expectedLimits);
  });

  it.each([
    [30, stricterLimits],
    [120, limits.day],
  ])('for a daytime observation %d minutes after dusk, returns %j', (minutes, expectedLimits) => {
    const range = getObservationRange(
      new Date(BEFORE_DUSK).toISOString(),
      DUSK + minutes * MINUTE_MS,
    );

    expect(selectLimits(limits, POSITION, range)).toEqual(expectedLimits);
  });

  it('returns the stricter limits without a position', () => {
    expect(selectLimits(limits, null, { start: TEST_TIME, end: TEST_TIME })).toEqual(
      stricterLimits,
    );
  });
});

describe('listExceededLimits', () => {
  const metar = buildMetar({ wind: buildWind(270, 18, 30) });

  it('accepts values that equal their limits', () => {
    const limits = { ceiling: 800, visibility: 4, wind: 18, gust: 30, crosswind: 23 };

    expect(listExceededLimits(metar, limits, RUNWAYS)).toEqual([]);
  });

  it('lists each value beyond its limit', () => {
    const limits = { ceiling: 900, visibility: 5, wind: 17, gust: 29, crosswind: 22 };

    expect(listExceededLimits(metar, limits, RUNWAYS)).toEqual(Object.keys(limits));
  });

  it('compares a steady wind with the gust limit', () => {
    expect(listExceededLimits({ ...metar, wind: buildWind(220, 30) }, { gust: 25 }, null)).toEqual([
      'gust',
    ]);
  });

  it('does not compare a visibility that is only a lower bound', () => {
    const visibility = { distanceSm: 6, bound: 'above' };

    expect(listExceededLimits({ ...metar, visibility }, { visibility: 8 }, null)).toEqual([]);
  });
});
