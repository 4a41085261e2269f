import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@Dev/fakes/createFakeServices';
import { pressControl } from '@Dev/testing/interactions';
import { renderApp, restartApp } from '@Dev/testing/renderApp';

async function requestLocation(locationState) {
  const services = await renderApp(createFakeServices());
  Object.assign(services.location, locationState);
  await pressControl('I understand');
  await pressControl('Use my location');
  return services;
}

it('says that Echotop sends no warning notifications', async () => {
  await renderApp(createFakeServices());

  expect(screen.getByText('No warning notifications')).toBeOnTheScreen();
});

it('shows the disclaimer only once', async () => {
  const services = await renderApp(createFakeServices());
  await pressControl('I understand');

  await restartApp(services);

  expect(screen.getByText('Where should we look?')).toBeOnTheScreen();
});

it('sends only the grid point of an approximate position', async () => {
  const { http } = await requestLocation({
    position: { lat: 40.7128, lon: -74.006, accuracyM: 3000 },
  });

  await screen.findByText('My location');
  expect(http.getRequestUrls('/forecast').map((url) => url.search)).toEqual(['?grid=40.7%2C-74.0']);
});

it('opens the search when permission is denied', async () => {
  await requestLocation({ promptResult: 'denied' });

  expect(await screen.findByText(/Location is off for Echotop/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Town or postal code')).toBeOnTheScreen();
});

it('opens the search when no position is available', async () => {
  await requestLocation({ position: null });

  expect(await screen.findByText(/couldn’t find its location/)).toBeOnTheScreen();
});

it('uses the location from the search after it is allowed in the system settings', async () => {
  const { location } = await requestLocation({ promptResult: 'denied' });
  await screen.findByText(/Location is off for Echotop/);

  location.permission = 'granted';
  await pressControl('Use my location');

  expect(await screen.findByText('My location')).toBeOnTheScreen();
});
