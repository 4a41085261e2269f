import { HOUR_MS } from '@Constants/durations';

import { findClosestApproach } from './closestApproach';

const START = Date.parse('2027-09-01T00:00:00Z');
const buildTrack = (startLon, endLon) => [
  { time: '2027-09-01T00:00:00Z', lat: 20, lon: startLon },
  { time: '2027-09-02T00:00:00Z', lat: 20, lon: endLon },
];

it.each([
  ['between two forecast points', buildTrack(-70, -76), -73],
  ['across the antimeridian', buildTrack(-177, 177), 180],
])('finds an approach %s', (_, track, lon) => {
  expect(findClosestApproach(track, { lat: 21, lon }, START)).toEqual({
    distanceM: expect.closeTo(111_195, -2),
    time: START + 12 * HOUR_MS,
    phase: 'ahead',
  });
});

it('ignores the part of the track that has passed', () => {
  const now = START + 18 * HOUR_MS;

  expect(findClosestApproach(buildTrack(-70, -76), { lat: 21, lon: -73 }, now)).toMatchObject({
    time: now,
    phase: 'now',
  });
});

it('marks a storm that is still approaching when the forecast ends', () => {
  const approach = findClosestApproach(buildTrack(-70, -76), { lat: 21, lon: -80 }, START);

  expect(approach.phase).toBe('trackEnd');
});
