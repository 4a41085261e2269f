import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { MINUTE_MS } from '@Constants/durations';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import {
  advanceTime,
  openDeepLink,
  openFromMenu,
  pressControl,
  REQUEST_CHAIN_DURATION_MS,
} from '@Dev/testing/interactions';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderApp, restartApp } from '@Dev/testing/renderApp';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';
import { CURRENT_LOCATION_ID } from '@Stores/placesStore';

import { useCurrentLocationUpdates } from './useCurrentLocationUpdates';

function createCurrentLocationServices() {
  const services = createSeededServices([
    {
      ...KANSAS_CITY,
      id: CURRENT_LOCATION_ID,
      name: 'My location',
      coordinates: null,
      elevationM: null,
    },
  ]);
  services.location.permission = 'granted';
  return services;
}

const renderWithCurrentLocation = () => renderApp(createCurrentLocationServices());

function HookScreen() {
  useCurrentLocationUpdates();
  return <View />;
}

const renderHookScreen = () =>
  renderScreen({ About: HookScreen }, { services: createCurrentLocationServices() });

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
  const { storage } = await renderHookScreen();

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
  const { location, storage } = await renderHookScreen();
  location.position = { lat: 40.7128, lon: -74.006, accuracyM: 50 };

  await advanceTime(MINUTE_MS);

  expect(dumpStorage(storage.location)).toContain('40.7128');
});

it('does not read the position in the background', async () => {
  const { location, system } = await renderHookScreen();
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

describe('after an offline move to another grid point', () => {
  async function moveOffline(alerts) {
    const services = createCurrentLocationServices();
    services.http.stubRoute('/alerts', () => buildAlertsResponse(alerts));
    await renderApp(services);
    await advanceTime(REQUEST_CHAIN_DURATION_MS);
    await act(() => services.connectivity.setOnline(false));
    services.location.position = { lat: 40.7128, lon: -74.006, accuracyM: 50 };
    await returnToForeground(services);
    return services;
  }

  it('marks the stored forecast and alerts, also after a restart', async () => {
    await restartApp(await moveOffline([buildAlert()]));

    expect(screen.getByText('84°')).toBeOnTheScreen();
    expect(screen.getAllByText('From your last location')).not.toHaveLength(0);
    expect(screen.getByText('These alerts are from your last location.')).toBeOnTheScreen();
  });

  it('labels an alert whose `localArea` excludes the position as "May include"', async () => {
    await openDeepLink(await moveOffline([buildAlert()]), 'alerts');

    expect(screen.getByText(/^May include this place/)).toBeOnTheScreen();
  });

  it('reports an empty alert list as unchecked', async () => {
    await openDeepLink(await moveOffline([]), 'alerts');

    expect(screen.getByText('Alerts could not be checked.')).toBeOnTheScreen();
  });

  it('removes the last-location responses when their replacements arrive', async () => {
    const { connectivity, storage } = await moveOffline([]);

    await act(() => connectivity.setOnline(true));
    await advanceTime(REQUEST_CHAIN_DURATION_MS);

    expect(dumpStorage(storage.cache)).not.toMatch(/last-location|-94\./);
  });
});
