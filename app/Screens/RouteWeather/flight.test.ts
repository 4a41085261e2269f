import { MINUTE_MS } from '@Constants/durations';
import { buildRoute, buildWinds } from '@Dev/testing/routeFixtures';
import { TEST_TIME } from '@Dev/testing/testTime';

import { computeFlight } from './flight';
import { solveWindTriangle } from './windTriangle';

it('solves course 090 at 120 kt with wind 030 at 20 kt', () => {
  const { headingDeg, groundSpeedKt } = solveWindTriangle(90, 120, {
    directionDeg: 30,
    speedKt: 20,
  });

  expect(headingDeg).toBeCloseTo(81.7, 1);
  expect(groundSpeedKt).toBeCloseTo(108.7, 1);
});

it.each([
  ['crosswind', 360],
  ['headwind', 90],
])('has no solution for a %s above the airspeed', (_, directionDeg) => {
  expect(solveWindTriangle(90, 50, { directionDeg, speedKt: 60 })).toBeNull();
});

it.each([
  ['a tailwind of 25 kt', buildWinds({ speedKt: 25 }), 96],
  ['a headwind of 20 kt', buildWinds({ directionDeg: 90, speedKt: 20 }), 150],
  ['no wind forecast', [], 120],
])('times 200 nm at 100 kt with %s', (_, winds, expectedMinutes) => {
  const flight = computeFlight(buildRoute({ winds }), 100, TEST_TIME);

  expect(flight.getTime(200)).toBe(TEST_TIME + expectedMinutes * MINUTE_MS);
});
