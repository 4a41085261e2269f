import { computeMaxCrosswindKt, computeWindComponents } from '@Utils/Aviation/runwayWind';

import {
  computeCloudBaseAglFt,
  computeDensityAltitudeFt,
  computePressureAltitudeFt,
} from './formulas';
import { convertValue, QUANTITY_UNITS } from './unitConversion';

it.each([
  [30, 10, 17.3],
  [-90, -20, 0],
  [180, 0, -20],
  [10 - 340, 10, 17.3],
])('resolves a 20 kt wind at %d° to the runway', (relativeDeg, crosswindKt, headwindKt) => {
  expect(computeWindComponents(relativeDeg, 20)).toEqual({
    crosswindKt: expect.closeTo(crosswindKt, 1),
    headwindKt: expect.closeTo(headwindKt, 1),
  });
});

it.each([
  [-30, 10, 10],
  [10, 60, 17.3],
  [60, 120, 20],
  [-120, -60, 20],
  [330, 10, 10],
  [260, 10, 20],
])('finds the largest crosswind of 20 kt from %d° to %d°', (fromDeg, toDeg, expectedKt) => {
  expect(computeMaxCrosswindKt(fromDeg, toDeg, 20)).toBeCloseTo(expectedKt, 1);
});

it.each([
  [29.92, 5000],
  [29.0, 5863],
  [30.5, 4469],
])('computes the pressure altitude of a 5,000 ft field at %d inHg', (altimeterInHg, expectedFt) => {
  expect(computePressureAltitudeFt(5000, altimeterInHg)).toBeCloseTo(expectedFt, -1);
});

it.each([
  [0, 15, 0],
  [5000, 30, 7958],
  [0, -10, -2970],
])('computes the density altitude at %d ft and %d °C', (altitudeFt, tempC, expectedFt) => {
  expect(computeDensityAltitudeFt(altitudeFt, tempC)).toBeCloseTo(expectedFt, 0);
});

it('raises the cloud base by 1,000 ft per 2.5 °C of spread', () => {
  expect(computeCloudBaseAglFt(20, 15)).toBe(2000);
});

it.each([
  ['temperature', -40, -40],
  ['temperature', 100, 212],
  ['speed', 100, 115.08],
  ['distance', 1, 1.15],
  ['altitude', 1000, 304.8],
  ['pressure', 29.92, 1013.21],
  ['precipitation', 1, 25.4],
])('converts a %s of %d from its first unit to its second', (quantity, value, expectedValue) => {
  const [source, target] = QUANTITY_UNITS[quantity];

  expect(convertValue(value, source, target)).toBeCloseTo(expectedValue, 2);
});
