import { buildAlert, buildRectangle } from '@Dev/testing/alertFixtures';
import { createTheme } from '@Utils/theme';

import { computeAlertRelation, createAlertPolygons } from './alertGeometry';

const polygon = buildRectangle({ west: -95, south: 39, east: -94, north: 40 });
const EXACT_AREA = { polygon, toleranceM: 0, isPartial: false };

// A latitude difference of 0.001° is 111 m.
it.each([
  { name: 'just inside', position: { lat: 39.001 }, expected: 'includes' },
  { name: 'just outside', position: { lat: 38.999 }, expected: 'nearby' },
  { name: 'on the boundary', position: { lat: 40 }, expected: 'mayInclude' },
  {
    name: 'outside by less than accuracyM',
    position: { lat: 38.99, accuracyM: 2000 },
    expected: 'mayInclude',
  },
  {
    name: 'inside by less than accuracyM',
    position: { lat: 39.01, accuracyM: 2000 },
    expected: 'mayInclude',
  },
  {
    name: 'inside by more than accuracyM',
    position: { lat: 39.03, accuracyM: 2000 },
    expected: 'includes',
  },
  {
    name: 'outside with unknown accuracy',
    position: { lat: 38.97, accuracyM: null },
    expected: 'mayInclude',
  },
  {
    name: 'within toleranceM of the boundary',
    position: { lat: 38.999 },
    area: { toleranceM: 350 },
    expected: 'mayInclude',
  },
  {
    name: 'outside a partial area',
    position: { lat: 38.9 },
    area: { isPartial: true },
    expected: 'mayInclude',
  },
  {
    name: 'inside a partial area',
    position: { lat: 39.1 },
    area: { isPartial: true },
    expected: 'includes',
  },
])('returns $expected for a position $name', ({ position, area, expected }) => {
  expect(
    computeAlertRelation({ ...EXACT_AREA, ...area }, { lon: -94.5, accuracyM: 0, ...position }),
  ).toBe(expected);
});

it('returns mayInclude without geometry', () => {
  expect(computeAlertRelation(null, { lat: 39.5, lon: -94.5, accuracyM: 0 })).toBe('mayInclude');
});

it('excludes a hole and includes every part of a MultiPolygon', () => {
  const hole = buildRectangle({ west: -94.6, south: 39.4, east: -94.4, north: 39.6 });
  const island = buildRectangle({ west: -93, south: 39, east: -92, north: 40 });
  const coordinates = [[...polygon.coordinates, ...hole.coordinates], island.coordinates];
  const area = { ...EXACT_AREA, polygon: { type: 'MultiPolygon', coordinates } };

  expect(computeAlertRelation(area, { lat: 39.5, lon: -94.5, accuracyM: 0 })).toBe('nearby');
  expect(computeAlertRelation(area, { lat: 39.5, lon: -92.5, accuracyM: 0 })).toBe('includes');
});

describe('createAlertPolygons', () => {
  const { hues } = createTheme({ isDark: true, textScale: 1 });
  const createPolygon = (event) => createAlertPolygons([buildAlert({ event })], hues)[0];

  it('fills a warning and only outlines a watch', () => {
    expect(createPolygon('Tornado Warning').fillColor).not.toMatch(/00$/);
    expect(createPolygon('Tornado Watch').fillColor).toMatch(/00$/);
  });

  it('colors tornado, thunderstorm and flood warnings differently', () => {
    const events = ['Tornado Warning', 'Severe Thunderstorm Warning', 'Flash Flood Warning'];

    expect(new Set(events.map((event) => createPolygon(event).strokeColor)).size).toBe(3);
  });
});
