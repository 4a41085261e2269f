import { getTimes } from 'suncalc';

import { MINUTE_MS } from '@Constants/durations';
import { buildMetar, buildWind, RUNWAYS } from '@Dev/testing/aviationFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { evaluateLimits, getObservationRange, selectLimits } from './personalLimits';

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

describe('evaluateLimits', () => {
  function evaluateMetar(overrides, limits, runways = RUNWAYS) {
    const metar = buildMetar({ wind: buildWind(270, 18, 30), ...overrides });
    return evaluateLimits(metar, { limits, runways });
  }

  it('accepts values that equal their limits', () => {
    const limits = { ceiling: 800, visibility: 4, wind: 18, gust: 30, crosswind: 23 };

    expect(evaluateMetar({}, limits)).toEqual({ exceededNames: [], uncheckedNames: [] });
  });

  it('lists each value beyond its limit', () => {
    const limits = { ceiling: 900, visibility: 5, wind: 17, gust: 29, crosswind: 22 };

    expect(evaluateMetar({}, limits).exceededNames).toEqual(Object.keys(limits));
  });

  it('compares a steady wind with the gust limit', () => {
    expect(evaluateMetar({ wind: buildWind(220, 30) }, { gust: 25 }).exceededNames).toEqual([
      'gust',
    ]);
  });

  it.each([
    [{ distanceSm: 6, bound: 'above' }, 6, []],
    [{ distanceSm: 6, bound: 'above' }, 7, ['visibility']],
    [{ distanceSm: 1, bound: 'below' }, 0.5, ['visibility']],
  ])('for %j and a limit of %d sm, lists %j as unchecked', (visibility, limit, expectedNames) => {
    expect(evaluateMetar({ visibility }, { visibility: limit })).toEqual({
      exceededNames: [],
      uncheckedNames: expectedNames,
    });
  });

  it.each([
    ['NSC', 5000, []],
    ['NSC', 5100, ['ceiling']],
    ['NCD', 5100, ['ceiling']],
    ['CLR', 12_000, []],
    ['CLR', 12_100, ['ceiling']],
    ['SKC', 20_000, []],
  ])('for %s and a limit of %d ft, lists %j as unchecked', (cover, ceiling, expectedNames) => {
    const overrides = { ceilingFt: null, cloudLayers: [{ cover }] };

    expect(evaluateMetar(overrides, { ceiling }).uncheckedNames).toEqual(expectedNames);
  });

  it('lists a visibility whose upper bound equals the limit', () => {
    const visibility = { distanceSm: 1, bound: 'below' };

    expect(evaluateMetar({ visibility }, { visibility: 1 }).exceededNames).toEqual(['visibility']);
  });

  it.each([
    [['ceiling'], { ceilingFt: null, isCeilingKnown: false }],
    [['ceiling'], { ceilingFt: 5000, isCeilingKnown: false }],
    [[], { ceilingFt: 300, isCeilingKnown: false }],
    [[], { ceilingFt: null }],
    [['visibility'], { visibility: null }],
    [['gust', 'crosswind'], { wind: null }],
    [[], { wind: buildWind(0, 0) }],
  ])('lists %j as unchecked for %j', (expectedNames, overrides) => {
    const limits = { ceiling: 500, visibility: 3, gust: 35, crosswind: 25 };

    expect(evaluateMetar(overrides, limits).uncheckedNames).toEqual(expectedNames);
  });

  it.each([
    [29, ['crosswind']],
    [30, []],
  ])(
    'without runways, compares a crosswind limit of %d kt with the peak wind',
    (crosswind, expectedNames) => {
      expect(evaluateMetar({}, { crosswind }, null).uncheckedNames).toEqual(expectedNames);
    },
  );
});
