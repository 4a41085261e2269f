import { screen } from '@testing-library/react-native';

import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildAlert, buildAlertsResponse, buildRectangle } from '@Dev/testing/alertFixtures';
import { renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { createLayout, dashboardStore } from '@Stores/dashboardStore';

import { Dashboard } from '../Dashboard';

async function renderDashboard(alerts, cardTypes = []) {
  const services = createSeededServices();
  seedStore(services, dashboardStore, createLayout(cardTypes));
  services.http.stubRoute('/alerts', () => buildAlertsResponse(alerts));
  services.http.stubRoute('/forecast', createUnavailableResponse);
  await renderScreen({ Dashboard }, { services, isTab: true });
}

it('shows the threats and the action although the Alerts card is hidden', async () => {
  await renderDashboard([buildAlert({ windGustKt: 60.8, hailSizeIn: 1 })]);

  expect(screen.getByTestId('alert-banner')).toHaveTextContent(
    /70 mph wind.*1 in hail.*Go indoors now/,
  );
});

it('replaces the Alerts card and names a second urgent warning', async () => {
  const tornado = buildAlert({ id: 'tornado', event: 'Tornado Warning', severity: 'Extreme' });

  await renderDashboard([buildAlert(), tornado], ['alerts']);

  expect(screen.getByTestId('alert-banner')).toHaveTextContent(
    /^Tornado Warning.*1 more alert: Severe Thunderstorm Warning/,
  );
});

it('precedes a failed forecast card that is ordered before the Alerts card', async () => {
  await renderDashboard([buildAlert()], ['current', 'alerts']);

  expect(screen.getByTestId('dashboard-scroll')).toHaveTextContent(
    /Severe Thunderstorm Warning.*Try again/,
  );
});

it('is absent for a nearby warning', async () => {
  const polygon = buildRectangle({ west: -95, south: 39, east: -94.6, north: 39.2 });

  await renderDashboard([buildAlert({ polygon })]);

  expect(screen.queryByTestId('alert-banner')).toBeNull();
});
