import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@Dev/fakes/createFakeServices';
import { pressControl } from '@Dev/testing/interactions';
import { renderApp } from '@Dev/testing/renderApp';
import { renderScreen, restartScreen } from '@Dev/testing/renderScreen';
import { PlaceSearch } from '@Screens/PlaceSearch/PlaceSearch';

import { FirstRun } from './FirstRun';

const renderFirstRun = (services) => renderScreen({ FirstRun, PlaceSearch }, { services });

async function requestLocation(locationState, renderRoot = renderFirstRun) {
  const services = await renderRoot(createFakeServices());
  Object.assign(services.location, locationState);
  await pressControl('I understand');
  await pressControl('Use my location');
  return services;
}

it('shows the notification disclaimer', async () => {
  await renderFirstRun(createFakeServices());

  expect(screen.getByText('No warning notifications')).toBeOnTheScreen();
});

it('shows the disclaimer only once', async () => {
  await renderFirstRun(createFakeServices());
  await pressControl('I understand');

  await restartScreen();

  expect(screen.getByText('Where should we look?')).toBeOnTheScreen();
});

it('sends only the grid point of an approximate position', async () => {
  const { http } = await requestLocation(
    {
      position: { lat: 40.7128, lon: -74.006, accuracyM: 3000 },
    },
    renderApp,
  );

  await screen.findByText('My location');
  expect(http.getRequestUrls('/forecast').map((url) => url.search)).toEqual(['?grid=40.7%2C-74.0']);
});

it('opens PlaceSearch when permission is denied', async () => {
  await requestLocation({ promptResult: 'denied' });

  expect(await screen.findByText(/Location is off for Echotop/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Town or postal code')).toBeOnTheScreen();
});

it('opens PlaceSearch when no position is available', async () => {
  await requestLocation({ position: null });

  expect(await screen.findByText(/couldn’t find its location/)).toBeOnTheScreen();
});

it('completes from PlaceSearch after the permission is granted', async () => {
  const { location } = await requestLocation({ promptResult: 'denied' }, renderApp);
  await screen.findByText(/Location is off for Echotop/);

  location.permission = 'granted';
  await pressControl('Use my location');

  expect(await screen.findByText('My location')).toBeOnTheScreen();
});
