import { screen } from '@testing-library/react-native';

import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { HARBOR } from '@Dev/testing/placeFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices } from '@Dev/testing/seededServices';

import { AlertDetail } from './AlertDetail';

const PARAMS = { alertId: 'warning', bbox: '-97,37,-92,41' };

async function renderAlertDetail(mapHandler) {
  const services = createSeededServices([HARBOR]);
  services.http.stubRoute('/alerts', () => buildAlertsResponse());
  services.http.stubRoute('/alerts/map', mapHandler);
  await renderScreen({ AlertDetail }, { services, params: PARAMS });
}

it('shows a map alert outside the selected place', async () => {
  await renderAlertDetail(() => buildAlertsResponse([buildAlert()]));

  expect(await screen.findByText('Go indoors now.')).toBeOnTheScreen();
  expect(screen.queryByText(/this place|Nearby|no longer/)).toBeNull();
});

it('does not report a failed request as an ended alert', async () => {
  await renderAlertDetail(createUnavailableResponse);

  expect(await screen.findByText('No data yet – connect to load')).toBeOnTheScreen();
});

it('reports an alert that the map no longer has', async () => {
  await renderAlertDetail(() => buildAlertsResponse());

  expect(await screen.findByText('This alert is no longer active.')).toBeOnTheScreen();
});
