import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@Dev/fakes/createFakeServices';
import { advanceTime, pressControl } from '@Dev/testing/interactions';
import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { renderApp } from '@Dev/testing/renderApp';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { widgetsStore } from '@Stores/widgetsStore';

async function openLink({ launch }, url) {
  await act(() => launch.openLink(url));
  await advanceTime(0);
}

it('opens initialUrl', async () => {
  const services = createSeededServices();
  services.launch.initialUrl = 'echotop://forecast';

  await renderApp(services);

  expect(screen.getByRole('tab', { name: 'Forecast' })).toBeSelected();
});

it('selects the placeId of a link', async () => {
  const services = await renderApp(createSeededServices([KANSAS_CITY, HARBOR]));

  await openLink(services, `echotop://forecast?placeId=${HARBOR.id}`);

  expect(screen.getByLabelText('Harbor, change place')).toBeOnTheScreen();
});

it('shows a toast for an unknown placeId', async () => {
  const services = await renderApp();

  await openLink(services, 'echotop://current?placeId=404');

  expect(screen.getByText('That place is no longer saved.')).toBeOnTheScreen();
});

describe('a link to the current location when that place is not saved', () => {
  function createLinkedServices(
    configs = [{ widgetId: 1, kind: 'daily', mode: 'travel', placeId: null }],
  ) {
    const services = createSeededServices([HARBOR]);
    seedStore(services, widgetsStore, { configs });
    services.location.permission = 'granted';
    services.launch.initialUrl = 'echotop://forecast?placeId=current-location';
    return services;
  }

  it('adds and selects the place', async () => {
    await renderApp(createLinkedServices());

    expect(await screen.findByLabelText('My location, change place')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Forecast' })).toBeSelected();
  });

  it('opens PlaceSearch when the position is unavailable', async () => {
    const services = createLinkedServices();
    services.location.position = null;

    await renderApp(services);

    expect(await screen.findByLabelText('Town or postal code')).toBeOnTheScreen();
  });

  it('keeps the selected place without a travel widget', async () => {
    await renderApp(createLinkedServices([]));

    expect(screen.getByText('That place is no longer saved.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Harbor, change place')).toBeOnTheScreen();
  });
});

it('pops the stack and closes the sheet for a link to a tab', async () => {
  const services = await renderApp();
  await pressControl('Settings');
  await pressControl(/Clear cache/);

  await openLink(services, 'echotop://forecast');

  expect(screen.getByRole('tab', { name: 'Forecast' })).toBeSelected();
});

it('opens the same link twice', async () => {
  const services = await renderApp();
  await openLink(services, 'echotop://forecast');
  await pressControl('Dashboard', 'tab');

  await openLink(services, 'echotop://forecast');

  expect(screen.getByRole('tab', { name: 'Forecast' })).toBeSelected();
});

it('keeps a deferred link when an unknown URL follows it', async () => {
  const services = createFakeServices();
  services.launch.initialUrl = 'echotop://forecast';
  await renderApp(services);

  await openLink(services, 'echotop://unknown');
  await pressControl('I understand');
  await pressControl('Use my location');

  expect(await screen.findByRole('tab', { name: 'Forecast' })).toBeSelected();
});

it('defers a link until first run is complete', async () => {
  const services = createFakeServices();
  services.launch.initialUrl = 'echotop://forecast';
  await renderApp(services);

  await pressControl('I understand');
  await pressControl('Use my location');

  expect(await screen.findByRole('tab', { name: 'Forecast' })).toBeSelected();
});

it.each([
  ['Radar', 'tab', { selected: true }],
  ['Aviation', 'tab', { selected: true }],
  ['Alerts', 'heading', {}],
])('opens %s from its quick action', async (name, role, expectedState) => {
  const services = await renderApp();

  await openLink(services, services.launch.quickActions.find(({ title }) => title === name).url);

  expect(screen.getByRole(role, { name, ...expectedState })).toBeOnTheScreen();
});
