import { formatTestTime } from '@Dev/testing/alertFixtures';
import { buildSiteProduct, KEAX, KTLX, KTWX } from '@Dev/testing/localRadarFixtures';

import { findSiteLimitation } from './siteLimitation';

function findLimitation({ ageMinutes = 2, failure = null, tiltIndex = 0, ...overrides }) {
  const data = { fetchedAt: formatTestTime(0), frames: [{ time: formatTestTime(-ageMinutes) }] };
  return findSiteLimitation({
    layer: { site: KEAX, product: buildSiteProduct('velocity'), tiltIndex },
    sites: [KEAX, KTWX, KTLX],
    center: KEAX,
    framesQuery: { data, failure },
    ...overrides,
  });
}

it('finds none for a recent scan near the site', () => {
  expect(findLimitation({})).toBeUndefined();
});

it.each([{ ageMinutes: 31 }, { failure: 'notFound' }])('returns the next site for %j', (state) => {
  expect(findLimitation(state)).toEqual({ kind: 'down', alternative: KTWX });
});

it('returns no site that is down or out of range', () => {
  const sites = [KEAX, { ...KTWX, status: 'down' }, KTLX];

  expect(findLimitation({ ageMinutes: 31, sites })).toEqual({ kind: 'down' });
});

it('distinguishes an unused tilt from an outage', () => {
  expect(findLimitation({ failure: 'notFound', tiltIndex: 1 })).toEqual({ kind: 'tiltUnused' });
});

it.each([
  [-97.2, 'distant'],
  [-98, 'outOfRange'],
])('classifies a center at longitude %f as %s', (lon, kind) => {
  expect(findLimitation({ center: { lat: 38.8, lon } })).toEqual({ kind, alternative: KTWX });
});
