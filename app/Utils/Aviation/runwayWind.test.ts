import { buildWind, RUNWAYS } from '@Dev/testing/aviationFixtures';

import { computeRunwayWind } from './runwayWind';

it('selects the runway with the most headwind', () => {
  expect(computeRunwayWind(buildWind(270, 18, 30), RUNWAYS)).toMatchObject({
    runway: { id: '22' },
    steadyCrosswindKt: 14,
    maxCrosswindKt: 23,
  });
});

it('converts a magnetic runway heading to true north', () => {
  const ends = [{ designator: '36', headingDeg: 360, headingReference: 'magnetic' }];
  const runways = { magneticVariationDeg: 20, runways: [{ ends }] };

  expect(computeRunwayWind(buildWind(20, 30), runways).maxCrosswindKt).toBe(0);
});

it.each([
  [['36', '27W'], '36'],
  [['36W', '27W'], '27W'],
])('of the runways and water lanes %j, selects %s', (designators, expectedId) => {
  const ends = designators.map((designator) => ({
    designator,
    headingDeg: parseInt(designator) * 10,
    headingReference: 'true',
  }));

  expect(computeRunwayWind(buildWind(270, 20), { runways: [{ ends }] }).runway.id).toBe(expectedId);
});

it('uses the worst direction of a reported range', () => {
  const wind = { ...buildWind(220, 20), variableFromDeg: 190, variableToDeg: 280 };

  expect(computeRunwayWind(wind, RUNWAYS).maxCrosswindKt).toBe(17);
});

it('counts all of a variable wind as crosswind', () => {
  expect(computeRunwayWind(buildWind(null, 8, 18), RUNWAYS).maxCrosswindKt).toBe(18);
});

it.each([
  ['a calm', buildWind(0, 0), RUNWAYS],
  ['a missing wind', null, RUNWAYS],
  ['missing runways', buildWind(270, 18), null],
])('returns null for %s', (_, wind, runways) => {
  expect(computeRunwayWind(wind, runways)).toBeNull();
});
