import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@Constants/durations';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import { openDeepLink } from '@Dev/testing/interactions';
import { renderApp, restartApp } from '@Dev/testing/renderApp';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { TEST_TIME } from '@Dev/testing/testTime';
import { aviationStore } from '@Stores/aviationStore';
import { observationsStore } from '@Stores/observationsStore';

const PORTAL_PAGE = '<!DOCTYPE html><title>Sign in to Wi-Fi</title>';
const SOURCE_FIELDS = { source: 'Proxy', fetchedAt: new Date(TEST_TIME).toISOString() };
const LINK_PATHS = [
  'forecast',
  'radar',
  'aviation',
  'current',
  'alerts',
  'observations',
  'products',
  'resources',
  'places',
];

it.each([
  ['a captive portal page', PORTAL_PAGE],
  ['JSON of the wrong shape', JSON.stringify(SOURCE_FIELDS)],
])('renders each screen and stores nothing when every response is %s', async (_, body) => {
  const services = createSeededServices();
  seedStore(services, aviationStore, { lookupIds: ['KMCI'] });
  seedStore(services, observationsStore, { stationId: 'KMCI' });
  services.http.fetch = async () => new Response(body);
  await renderApp(services);
  expect(await screen.findAllByText('No data yet – connect to load')).not.toHaveLength(0);

  for (const path of LINK_PATHS) {
    await openDeepLink(services, path);
    expect(screen.queryByText(/Something went wrong|No active alerts/)).toBeNull();
  }

  expect(services.storage.cache.getItem('responseIndex')).toBeNull();
});

it.each([
  ['a captive portal page', () => new Response(PORTAL_PAGE)],
  ['a portal page with status 511', () => new Response(PORTAL_PAGE, { status: 511 })],
  ['JSON null', () => null],
  ['a forecast without `current`', () => buildForecast({ current: null })],
  ['a forecast with an invalid time', () => buildForecast({ hourly: [{ time: 'soon' }] })],
])('keeps the stored forecast across restarts after %s', async (_, createResponse) => {
  const services = await renderApp();
  services.http.stubRoute('/forecast', createResponse);
  jest.setSystemTime(TEST_TIME + HOUR_MS);
  await restartApp(services);

  await restartApp(services);

  expect(screen.getByText('84°')).toBeOnTheScreen();
  expect(await screen.findAllByText('Offline')).not.toHaveLength(0);
});
