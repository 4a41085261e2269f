import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { advanceTime, openFromMenu, pressControl } from '@Dev/testing/interactions';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderApp } from '@Dev/testing/renderApp';
import { createSeededServices } from '@Dev/testing/seededServices';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';

async function renderWithCurrentLocation() {
  const services = createSeededServices([
    { ...KANSAS_CITY, id: CURRENT_LOCATION_ID, name: 'My location', coordinates: null },
  ]);
  services.location.permission = 'granted';
  return renderApp(services);
}

async function returnToForeground({ system }) {
  await act(() => system.setForeground(false));
  await act(() => system.setForeground(true));
  await advanceTime(0);
}

function dumpStorage(...areas) {
  return areas.flatMap((area) => area.getKeys().map((key) => key + area.getItem(key))).join();
}

it('keeps only the latest position and its cached data', async () => {
  const services = await renderWithCurrentLocation();
  expect(dumpStorage(services.storage.cache)).toContain('39.1,-94.6');
  services.location.position = { lat: 40.7128, lon: -74.006, accuracyM: 50 };

  await returnToForeground(services);

  expect(dumpStorage(services.storage.cache)).toContain('40.7,-74.0');
  expect(dumpStorage(...Object.values(services.storage))).not.toContain('-94.');
});

it('keeps the position out of the storage that is backed up', async () => {
  const { storage } = await renderWithCurrentLocation();

  expect(dumpStorage(storage.location)).toContain('-94.');
  expect(dumpStorage(storage.userData)).not.toContain('-94.');
});

it('erases the position and its cached data with the place', async () => {
  const { storage } = await renderWithCurrentLocation();

  await openFromMenu('Places');
  await pressControl('Edit My location');
  await pressControl('Delete place');

  expect(dumpStorage(...Object.values(storage))).not.toContain('-94.');
});

it('follows the device while the app stays open', async () => {
  const { location, storage } = await renderWithCurrentLocation();
  location.position = { lat: 40.7128, lon: -74.006, accuracyM: 50 };

  await advanceTime(MINUTE_MS);

  expect(dumpStorage(storage.location)).toContain('40.7128');
});

it('does not read the position in the background', async () => {
  const { location, system } = await renderWithCurrentLocation();
  const getPosition = jest.spyOn(location, 'getPosition');

  await act(() => system.setForeground(false));
  await advanceTime(2 * MINUTE_MS);

  expect(getPosition).not.toHaveBeenCalled();
});

it('warns when the permission has been revoked', async () => {
  const services = await renderWithCurrentLocation();
  services.location.permission = 'denied';

  await returnToForeground(services);

  expect(screen.getByText(/isn’t sharing its location/)).toBeOnTheScreen();
});
