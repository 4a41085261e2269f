import { HOUR_MS } from '@Constants/durations';

import { computeMoonState } from './moon';

// The expected times are those of the total solar eclipse of 2024 and a total lunar eclipse of 2025.
it.each([
  ['2024-04-04T12:00Z', 'waningCrescent', '2024-04-08T18:21Z'],
  ['2025-03-01T12:00Z', 'waxingCrescent', '2025-03-14T06:55Z'],
  ['2025-03-10T12:00Z', 'waxingGibbous', '2025-03-14T06:55Z'],
  ['2025-03-14T00:00Z', 'full', '2025-03-14T06:55Z'],
])('at %s, the moon is %s, and next full or new at %s', (time, expectedName, expectedTime) => {
  const { phaseName, nextFullOrNewMs } = computeMoonState(Date.parse(time));

  expect(phaseName).toBe(expectedName);
  expect(Math.abs(nextFullOrNewMs - Date.parse(expectedTime))).toBeLessThan(HOUR_MS);
});
