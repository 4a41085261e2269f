import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { buildNowcast } from '@Dev/testing/nowcastFixtures';
import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, readStore } from '@Dev/testing/seededServices';
import { PlaceEditor } from '@Screens/PlaceEditor/PlaceEditor';
import { PlaceSearch } from '@Screens/PlaceSearch/PlaceSearch';
import { placesStore } from '@Stores/placesStore';

import { Places } from './Places';

const AUSTIN = {
  id: 'austin',
  name: 'Austin',
  lat: 30.27,
  lon: -97.74,
  region: 'Texas',
  elevationM: 149,
  timeZone: 'America/Chicago',
};

const MAXIMUM_PLACES = [
  KANSAS_CITY,
  ...Array.from({ length: 19 }, (_, index) => ({ ...HARBOR, id: `harbor-${index}` })),
];

const getSavedNames = (services) =>
  readStore(services, placesStore).records.map(({ name }) => name);

async function openPlaces(records = [KANSAS_CITY, HARBOR]) {
  const services = createSeededServices(records);
  services.http.stubRoute('/places', () => ({
    source: 'GeoNames',
    fetchedAt: new Date(),
    places: [AUSTIN],
  }));
  return renderScreen({ Places, PlaceEditor, PlaceSearch }, { services });
}

async function searchPlaces(text) {
  await pressControl('Add a place');
  await fireEvent.changeText(screen.getByLabelText('Town or postal code'), text);
  await advanceTime(300);
}

async function editName(name) {
  await pressControl('Edit Kansas City');
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
}

it('shows the temperature, local time and condition of a place', async () => {
  await openPlaces();

  expect(
    await screen.findByRole('button', { name: /Harbor.*84°.*11:41 AM PDT · Partly cloudy/ }),
  ).toBeOnTheScreen();
});

it("shows the radar's rain instead of the model's dry condition", async () => {
  const services = createSeededServices();
  services.http.stubRoute('/nowcast', () => buildNowcast(() => 20));

  await renderScreen({ Places }, { services });

  expect(screen.getByTestId('place-row')).toHaveTextContent(/Heavy rain/);
});

it('saves a search result once', async () => {
  const services = await openPlaces([{ ...HARBOR, id: 'austin', name: 'Home' }]);

  await searchPlaces('Austin');
  await pressControl(/Austin/);

  expect(getSavedNames(services)).toEqual(['Home']);
});

it('closes the search after adding the current location', async () => {
  await openPlaces();
  await pressControl('Add a place');

  await pressControl('Use my location');

  expect(await screen.findByRole('button', { name: 'Edit My location' })).toBeOnTheScreen();
});

it('renders the limit instead of offering a 21st place', async () => {
  await openPlaces(MAXIMUM_PLACES);

  expect(screen.getByText(/up to 20 places/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a place' })).toBeNull();
});

it('does not restore a deleted place as the 21st', async () => {
  const services = await openPlaces(MAXIMUM_PLACES);
  await pressControl('Edit Kansas City');
  await pressControl('Delete place');
  await searchPlaces('Austin');
  await pressControl(/Austin/);

  await pressControl('Undo');

  expect(getSavedNames(services)).toEqual([...Array(19).fill('Harbor'), 'Austin']);
});

it('renders a notice that a place has no data when its forecast fails', async () => {
  const services = createSeededServices();
  services.connectivity.setOnline(false);

  await renderScreen({ Places }, { services });

  expect(screen.getByTestId('place-row')).toHaveTextContent(/No data yet – connect to load/);
});

it('refuses search text over 100 characters without a request', async () => {
  const { http } = await openPlaces();

  await searchPlaces('x'.repeat(101));

  expect(screen.getByText('Use at most 100 characters.')).toBeOnTheScreen();
  expect(http.getRequestUrls('/places')).toEqual([]);
});

it.each([
  ['  Home ', 'Home'],
  ['🌧'.repeat(40), '🌧'.repeat(40)],
])('renames a place to %j', async (name, expectedName) => {
  const services = await openPlaces();

  await editName(name);
  await pressControl('Save');

  expect(getSavedNames(services)).toEqual([expectedName, 'Harbor']);
});

it.each(['  ', 'x'.repeat(41)])('rejects the name %j', async (name) => {
  const services = await openPlaces();

  await editName(name);
  await pressControl('Save');

  expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
  expect(getSavedNames(services)).toContain('Kansas City');
});

it('asks before discarding an edited name', async () => {
  await openPlaces();

  await editName('Home');
  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('reports a failed save', async () => {
  const { storage } = await openPlaces();
  jest.spyOn(storage.userData, 'setItem').mockImplementation(() => {
    throw new Error('No space left on device');
  });

  await editName('Home');
  await pressControl('Save');

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
});

it('restores a deleted place at its index on undo', async () => {
  const services = await openPlaces();
  await pressControl('Edit Kansas City');
  await pressControl('Delete place');
  expect(getSavedNames(services)).toEqual(['Harbor']);

  await pressControl('Undo');

  expect(getSavedNames(services)).toEqual(['Kansas City', 'Harbor']);
});

it('keeps the order of two deleted places when the earlier deletion is undone first', async () => {
  const services = await openPlaces();
  for (const name of ['Kansas City', 'Harbor']) {
    await pressControl(`Edit ${name}`);
    await pressControl('Delete place');
  }

  await userEvent.press(screen.getAllByRole('button', { name: 'Undo' })[0]);
  await pressControl('Undo');

  expect(getSavedNames(services)).toEqual(['Kansas City', 'Harbor']);
});

it('reorders places with an accessibility action', async () => {
  const services = await openPlaces();

  await fireEvent(screen.getByLabelText('Reorder Harbor'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });

  expect(getSavedNames(services)).toEqual(['Harbor', 'Kansas City']);
});

it.each([
  ['Severe Thunderstorm Warning', () => buildAlertsResponse([buildAlert()])],
  ['Alerts not offered here', () => buildAlertsResponse([], { isInCoverageArea: false })],
  ['Alerts not checked', () => Promise.reject(new Error('Unreachable'))],
])('shows "%s" on the row of a place', async (expectedText, getAlerts) => {
  const services = createSeededServices();
  services.http.stubRoute('/alerts', getAlerts);

  await renderScreen({ Places }, { services });

  expect(await screen.findByTestId('place-row')).toHaveTextContent(expectedText, { exact: false });
});
