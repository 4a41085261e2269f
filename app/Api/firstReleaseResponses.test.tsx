import { screen } from '@testing-library/react-native';

import responses from '@Dev/testing/firstReleaseResponses.json';
import { openDeepLink } from '@Dev/testing/interactions';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderApp } from '@Dev/testing/renderApp';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { aviationStore } from '@Stores/aviationStore';

import { createResponseStorage } from './Client/responseStorage';

/** `responses` are those of the dev server at commit 9f9034b, with each list cut to one item. */
function createUpgradedServices() {
  const services = createSeededServices([{ ...KANSAS_CITY, elevationM: null }]);
  seedStore(services, aviationStore, { lookupIds: ['KMCI'] });
  for (const { identity, body } of responses) {
    const key = JSON.stringify([identity], Object.keys(identity).sort());
    services.storage.cache.setItem(key, JSON.stringify(body));
  }
  services.connectivity.setOnline(false);
  return services;
}

function readResponse(identity) {
  return createResponseStorage(createUpgradedServices().storage.cache).readResponse(identity);
}

it.each(responses)('parses the stored $identity.resource whole', ({ identity, body }) => {
  expect(readResponse(identity)).toMatchObject(body);
});

it('adds the default of a field that the stored response lacks', () => {
  const { stations } = readResponse({ resource: 'station', version: 1, stationId: 'KMCI' });

  expect(stations[0].taf).toMatchObject({
    validationErrors: [],
    periods: [{ continuedPeriodIndex: null }],
  });
});

it.each([
  ['dashboard', /Feels like/],
  ['alerts', responses[1].body.alerts[0].event],
  ['aviation', /Kansas City Intl/],
  ['resources', /KID77/],
])('shows the stored data on %s offline', async (linkPath, expectedText) => {
  jest.setSystemTime(Date.parse(responses[0].body.fetchedAt));
  const services = await renderApp(createUpgradedServices());

  await openDeepLink(services, linkPath);

  expect(screen.getAllByText(expectedText)).not.toHaveLength(0);
});
