import { buildCell } from '@Dev/testing/localRadarFixtures';

import {
  formatCellHail,
  formatCellRotation,
  formatCellTitle,
  formatOffset,
} from './stormCellFormat';

const UNITS = { precipitation: 'in', distance: 'mi' };

it.each([
  [{}, 'Strong rotation · hail to 2.5 in'],
  [{ hasTornadoSignature: true, hail: null }, 'Tornado signature'],
  [{ rotation: null, hail: { sizeIn: 4, sizeBound: 'above' } }, 'Hail over 4 in'],
  [{ rotation: { strength: 'future_value' }, hail: null }, 'Rotation'],
  [{ rotation: { strength: 'weak' }, hail: { sizeIn: 0 }, isSignificant: false }, 'Storm cell'],
])('titles %j as %j', (overrides, expectedTitle) => {
  expect(formatCellTitle(buildCell(overrides), UNITS)).toBe(expectedTitle);
});

it('formats missing attributes as unknown', () => {
  const cell = buildCell({ hail: null, rotation: null });

  expect([formatCellHail(cell, UNITS), formatCellRotation(cell)]).toEqual(['Unknown', 'Unknown']);
});

it('formats the distance and direction from the origin', () => {
  expect(formatOffset(buildCell(), { lat: 39.1, lon: -94.58 }, UNITS)).toBe('19 mi west');
});
