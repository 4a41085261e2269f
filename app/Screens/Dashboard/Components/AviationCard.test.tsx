import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildMetar, buildTaf, buildTafPeriod, getTafTime } from '@Dev/testing/aviationFixtures';
import { buildAviationResponse, createAviationServices } from '@Dev/testing/aviationServices';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { HARBOR } from '@Dev/testing/placeFixtures';
import { renderApp, restartApp } from '@Dev/testing/renderApp';
import { readStore, seedStore } from '@Dev/testing/seededServices';
import { aviationStore } from '@Stores/aviationStore';
import { placesStore } from '@Stores/placesStore';

const THUNDERSTORM = { weather: [{ code: 'VCTS', description: 'Thunderstorm in the vicinity' }] };

const findCard = async () => within(await screen.findByTestId('aviation-card'));

function removeNearbyStations(services) {
  services.http.stubRoute('/aviation/stations', () => buildAviationResponse({ stations: [] }));
}

it('shows the nearest station by default', async () => {
  await renderApp(createAviationServices());

  expect((await findCard()).getByText('Kansas City Intl · 12 min ago')).toBeOnTheScreen();
});

it.each([
  ['Thunderstorm in the vicinity', { metar: buildMetar(THUNDERSTORM) }, {}],
  [
    'Thunderstorms between Fri 1800Z and Sat 0000Z',
    { taf: buildTaf({ periods: [buildTafPeriod('BASE', [0, 6], THUNDERSTORM)] }) },
    {},
  ],
  ['This TAF doesn’t start until Sat 0000Z.', { taf: buildTaf({ validFrom: getTafTime(6) }) }, {}],
  [/^TAFs were last checked 41 min ago/, {}, { tafFetchedAt: getTafTime(0) }],
  ['TAFs couldn’t be loaded from the provider.', { taf: null }, { tafFetchedAt: null }],
])('shows the caution %s', async (expectedText, stationOverrides, lookupOverrides) => {
  await renderApp(createAviationServices(stationOverrides, lookupOverrides));

  expect((await findCard()).getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['reno', 'KRNO', null],
  ['kjfk', 'KJFK', 'KJFK'],
])('for the submitted text %s with the match %s, chooses %s', async (text, icao, expectedId) => {
  const services = await renderApp(createAviationServices());
  const search = buildAviationResponse({ stations: [{ icao, weatherCodes: [] }] });
  await pressControl('Change station');
  services.http.stubRoute('/aviation/stations', () => search);
  const field = await screen.findByLabelText('Station ID or airport name');

  await fireEvent.changeText(field, text);
  await fireEvent(field, 'submitEditing');
  await advanceTime(1000);

  expect(readStore(services, aviationStore).dashboardStationId).toBe(expectedId);
});

it('keeps a chosen station after a restart', async () => {
  const services = await renderApp(createAviationServices());
  await pressControl('Change station');
  await fireEvent.changeText(await screen.findByLabelText('Station ID or airport name'), 'jfk');
  await pressControl(/^KJFK/, 'radio');

  await restartApp(services);

  expect((await findCard()).getByText('KJFK')).toBeOnTheScreen();
});

it('says when no station is near', async () => {
  const services = createAviationServices();
  removeNearbyStations(services);

  await renderApp(services);

  expect(await screen.findByText('No station is reporting near this place.')).toBeOnTheScreen();
});

it('removes the stored nearest station with its place', async () => {
  const services = await renderApp(createAviationServices());
  await findCard();
  expect(services.storage.cache.getItem('responseIndex')).toContain('KMCI');

  seedStore(services, placesStore, { records: [HARBOR] });
  removeNearbyStations(services);
  await restartApp(services);

  expect(services.storage.cache.getItem('responseIndex')).not.toContain('KMCI');
});
