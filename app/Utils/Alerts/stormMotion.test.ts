import { MINUTE_MS } from '@Constants/durations';
import { buildAlert } from '@Dev/testing/alertFixtures';

import { estimateAlertArrival, estimateArrival, extrapolatePosition } from './stormMotion';

const START = Date.parse('2027-05-14T18:00:00Z');
// On the equator, 30 kt is half a degree per hour.
const MOTION = {
  time: '2027-05-14T18:00:00Z',
  towardDeg: 90,
  speedKt: 30,
  positions: [{ lat: 0, lon: 0 }],
};
const PLACE = { lat: 0, lon: 0.2 };

it('rounds an arrival in 24 minutes down to 20', () => {
  expect(estimateArrival(MOTION, PLACE, START)).toBe(START + 20 * MINUTE_MS);
});

it('counts from the time of the motion', () => {
  expect(estimateArrival(MOTION, PLACE, START + 15 * MINUTE_MS)).toBe(START + 20 * MINUTE_MS);
});

it('uses the first part of a line that passes within 10 km', () => {
  const positions = [
    { lat: 0.5, lon: 0.3 },
    { lat: -0.5, lon: -0.1 },
  ];

  expect(estimateArrival({ ...MOTION, positions }, PLACE, START)).toBe(START + 5 * MINUTE_MS);
});

it('returns a past time while a line passes lengthwise', () => {
  const positions = [
    { lat: 0.05, lon: 0.3 },
    { lat: -0.05, lon: -0.2 },
  ];

  expect(estimateArrival({ ...MOTION, positions }, PLACE, START)).toBeLessThan(START);
});

it.each([
  { name: 'moves away', motion: { towardDeg: 270 } },
  { name: 'is nearly stationary', motion: { speedKt: 2 } },
  { name: 'passes 22 km to the side', place: { lat: 0.2 } },
  { name: 'has passed', place: { lon: 0.05 }, ageMinutes: 15 },
  { name: 'was reported 31 minutes ago', place: { lon: 0.4 }, ageMinutes: 31 },
  { name: 'is reported in the future', ageMinutes: -10 },
  { name: 'has no position', motion: { positions: [] } },
])('has no estimate for a storm that $name', ({ motion, place, ageMinutes = 0 }) => {
  const now = START + ageMinutes * MINUTE_MS;

  expect(estimateArrival({ ...MOTION, ...motion }, { ...PLACE, ...place }, now)).toBeUndefined();
});

it('has no estimate after the end of the alert', () => {
  const alert = buildAlert({ motion: MOTION, expires: '2027-05-14T18:15:00Z' });

  expect(estimateAlertArrival(alert, PLACE, START)).toBeUndefined();
});

it('extrapolates a position in the direction of travel', () => {
  expect(extrapolatePosition({ lat: 0, lon: 0 }, MOTION, 60 * MINUTE_MS)).toEqual({
    lat: expect.closeTo(0),
    lon: expect.closeTo(0.5),
  });
});
