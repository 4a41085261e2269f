import { thinReports } from './stormReports';

const BOUNDS = { west: -97, south: 36, east: -92, north: 42 };

it('thins 1,000 reports to 60 markers', () => {
  const reports = Array.from({ length: 1000 }, (_, index) => ({
    lat: 36 + (index % 40) * 0.15,
    lon: -97 + Math.floor(index / 40) * 0.2,
  }));

  expect(thinReports(reports, BOUNDS, 7)).toHaveLength(60);
});

it.each([
  [7, ['tornado']],
  [10, ['tornado', 'hail']],
])('keeps the first of two close reports until they fit, at zoom %d', (zoom, expectedIds) => {
  const reports = [
    { id: 'tornado', lat: 39, lon: -95 },
    { id: 'hail', lat: 39.1, lon: -95 },
  ];

  expect(thinReports(reports, BOUNDS, zoom).map(({ id }) => id)).toEqual(expectedIds);
});

it('omits a report outside the bounds', () => {
  expect(thinReports([{ lat: 39, lon: -80 }], BOUNDS, 7)).toEqual([]);
});
