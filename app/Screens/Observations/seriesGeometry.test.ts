import { buildObservationSeries } from '@Dev/testing/observationFixtures';
import { createTheme } from '@Utils/theme';

import { FIELDS, selectSpan } from './entries';
import { computeSeriesGeometry } from './seriesGeometry';

const REPORT = { gustKt: 24, rows: { wind: { value: 14 } } };
const SPAN = selectSpan(buildObservationSeries([REPORT, { raw: null }, REPORT]), 24);

function computeGeometry(field, textScale = 1) {
  return computeSeriesGeometry(
    { span: SPAN, field },
    {
      width: 326,
      units: { temp: 'C', distance: 'km', pressure: 'hPa' },
      theme: createTheme({ textScale }),
    },
  );
}

it.each(FIELDS)('gives a constant %s series distinct axis labels', (field) => {
  const labels = computeGeometry(field).valueTicks.map(({ label }) => label);

  expect(labels.length).toBeGreaterThan(1);
  expect(new Set(labels).size).toBe(labels.length);
});

it('has a tick above the highest value', () => {
  const { points, valueTicks } = computeGeometry('wind');

  expect(valueTicks.at(-1).position).toBeLessThan(points[0].y);
});

it('includes gusts in the wind axis', () => {
  const { gustPoints, valueTicks } = computeGeometry('wind');

  expect(valueTicks.at(-1).position).toBeLessThan(gustPoints[0].y);
});

it('places a missing value below zero', () => {
  const { points, valueTicks } = computeGeometry('wind');

  expect(points[1].y).toBeGreaterThan(valueTicks[0].position);
});

it.each([
  [1, ['Fri', '06Z', '12Z', '18Z']],
  [2, ['Fri', '12Z']],
])('spaces the time labels for text scale %d', (textScale, expected) => {
  expect(computeGeometry('wind', textScale).timeTicks.map(({ label }) => label)).toEqual(expected);
});
