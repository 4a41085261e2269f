import { buildSiteProduct, KEAX, KTLX, KTWX } from '@Dev/testing/localRadarFixtures';

import { buildSiteLayer, searchSites, selectDefaultSite } from './siteSelection';

it.each(['ktlx', ' TLX ', 'oklahoma  city, ok', 'OK'])('finds a site by %j', (text) => {
  expect(searchSites([KEAX, KTWX, KTLX], text)).toEqual([KTLX]);
});

it.each([
  ['velocity', 'KEAX-colorBlind-1'],
  ['reflectivity', 'KEAX-reflectivity-1'],
  ['echoTops', 'KEAX-echoTops-0'],
])('applies only the options that %s supports', (productId, expectedId) => {
  const options = { tiltIndex: 1, hasColorBlindPalette: true };

  expect(buildSiteLayer(KEAX, buildSiteProduct(productId), options).id).toBe(expectedId);
});

it('selects a site that is down when no working site is in range', () => {
  expect(selectDefaultSite([KTLX, { ...KEAX, status: 'down' }], KEAX).id).toBe('KEAX');
});
