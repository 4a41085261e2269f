import { buildHour } from '@Dev/testing/forecastFixtures';

import { findMostSignificantHour, selectNearestHours } from './labelHours';

const LABEL_STEP = 4;

it.each([
  ['a storm between labels at the nearer one', [0, 0, 0, 95, 0, 0, 0, 0], [undefined, 95]],
  ['a storm after the last label', [0, 0, 0, 0, 0, 0, 0, 95], [undefined, 95]],
  ['freezing rain before rain', [63, 66, 0, 0, 0, 0, 0, 0], [66, undefined]],
])('selects %s', (_, weatherCodes, expectedCodes) => {
  const hours = weatherCodes.map((weatherCode, index) => buildHour(index, { weatherCode }));

  const codes = [0, 4].map(
    (index) => findMostSignificantHour(selectNearestHours(hours, index, LABEL_STEP))?.weatherCode,
  );

  expect(codes).toEqual(expectedCodes);
});
