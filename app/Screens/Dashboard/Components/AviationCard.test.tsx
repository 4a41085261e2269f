import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildMetar, buildTaf, buildTafPeriod, getTafTime } from '@Dev/testing/aviationFixtures';
import { buildAviationResponse, createAviationServices } from '@Dev/testing/aviationServices';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { HARBOR } from '@Dev/testing/placeFixtures';
import { renderApp } from '@Dev/testing/renderApp';
import { renderScreen, restartScreen } from '@Dev/testing/renderScreen';
import { readStore, seedStore } from '@Dev/testing/seededServices';
import { Dashboard } from '@Screens/Dashboard/Dashboard';
import { aviationStore } from '@Stores/aviationStore';
import { createLayout, dashboardStore } from '@Stores/dashboardStore';
import { placesStore } from '@Stores/placesStore';

const THUNDERSTORM = { weather: [{ code: 'VCTS', description: 'Thunderstorm in the vicinity' }] };

const findCard = async () => within(await screen.findByTestId('aviation-card'));

function renderCard(services) {
  seedStore(services, dashboardStore, createLayout(['aviation']));
  return renderScreen({ Dashboard }, { services, isTab: true });
}

function removeNearbyStations(services) {
  services.http.stubRoute('/aviation/stations', () => buildAviationResponse({ stations: [] }));
}

it('shows the nearest station by default', async () => {
  await renderCard(createAviationServices());

  expect((await findCard()).getByText('Kansas City Intl · 12 min ago')).toBeOnTheScreen();
});

it.each([
  ['Thunderstorm in the vicinity', { metar: buildMetar(THUNDERSTORM) }, {}],
  [
    'Thunderstorms between 1 PM and 7 PM',
    { taf: buildTaf({ periods: [buildTafPeriod('BASE', [0, 6], THUNDERSTORM)] }) },
    {},
  ],
  ['This TAF doesn’t start until 7 PM.', { taf: buildTaf({ validFrom: getTafTime(6) }) }, {}],
  [/^TAFs were last checked 41 min ago/, {}, { tafFetchedAt: getTafTime(0) }],
  ['TAFs couldn’t be loaded from the provider.', { taf: null }, { tafFetchedAt: null }],
])('shows the caution %s', async (expectedText, stationOverrides, lookupOverrides) => {
  await renderCard(createAviationServices(stationOverrides, lookupOverrides));

  expect((await findCard()).getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['reno', 'KRNO', null],
  ['kjfk', 'KJFK', 'KJFK'],
])('for the submitted text %s with the match %s, chooses %s', async (text, icao, expectedId) => {
  const services = await renderCard(createAviationServices());
  const search = buildAviationResponse({ stations: [{ icao, weatherCodes: [] }] });
  await pressControl('Change station');
  services.http.stubRoute('/aviation/stations', () => search);
  const field = await screen.findByLabelText('Station ID or airport name');

  await fireEvent.changeText(field, text);
  await fireEvent(field, 'submitEditing');
  await advanceTime(1000);

  expect(readStore(services, aviationStore).dashboardStationId).toBe(expectedId);
});

it('persists the selected station', async () => {
  await renderCard(createAviationServices());
  await pressControl('Change station');
  await fireEvent.changeText(await screen.findByLabelText('Station ID or airport name'), 'jfk');
  await pressControl(/^KJFK/, 'radio');

  await restartScreen();

  expect((await findCard()).getByText('KJFK')).toBeOnTheScreen();
});

it('shows the empty state without a nearby station', async () => {
  const services = createAviationServices();
  removeNearbyStations(services);

  await renderCard(services);

  expect(await screen.findByText('No station is reporting near this place.')).toBeOnTheScreen();
});

it('does not store the advisories of the nearest station', async () => {
  const services = await renderCard(createAviationServices());
  await findCard();
  await advanceTime(1000);

  expect(services.http.getRequestUrls('/aviation/hazards')).toHaveLength(1);
  expect(services.storage.cache.getItem('responseIndex')).not.toMatch(/advisories/i);
});

it('evicts the cached nearest station when its place is deleted', async () => {
  const services = await renderApp(createAviationServices());
  await findCard();
  expect(services.storage.cache.getItem('responseIndex')).toContain('KMCI');

  await screen.unmount();
  seedStore(services, placesStore, { records: [HARBOR] });
  removeNearbyStations(services);
  await renderApp(services);

  expect(services.storage.cache.getItem('responseIndex')).not.toContain('KMCI');
});
