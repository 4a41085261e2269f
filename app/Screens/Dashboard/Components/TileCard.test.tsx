import { screen } from '@testing-library/react-native';

import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildAirQuality } from '@Dev/testing/forecastFixtures';
import { pressControl } from '@Dev/testing/interactions';
import { getRequestedRoute, renderScreen } from '@Dev/testing/renderScreen';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { createLayout, dashboardStore } from '@Stores/dashboardStore';

import { Dashboard } from '../Dashboard';

async function renderTiles(airQuality, alerts = []) {
  const services = createSeededServices();
  seedStore(services, dashboardStore, createLayout(['airQuality', 'wind']));
  services.http.stubRoute('/alerts', () => buildAlertsResponse(alerts));
  if (airQuality) services.http.stubRoute('/air-quality', () => airQuality);
  await renderScreen({ Dashboard }, { services, isTab: true });
}

it.each([
  [42, 'us', '42 Good, US AQI · Estimate. Little or no air pollution.'],
  [
    42,
    'european',
    '42 Moderate, European AQI · Estimate. Mostly fine particles. Fine for most people.',
  ],
  [null, 'us', '—. No estimate for this hour.'],
])('describes the index %s on the %s scale', async (index, scale, expectedText) => {
  await renderTiles(buildAirQuality(index, { scale }));

  expect(screen.getByLabelText(`Air quality, ${expectedText}`)).toBeOnTheScreen();
});

it('ranks an air quality alert above a good estimate', async () => {
  await renderTiles(buildAirQuality(), [
    buildAlert({ event: 'Air Quality Alert', severity: 'Unknown' }),
  ]);

  expect(screen.getByText(/^Follow the Air Quality Alert/)).toBeOnTheScreen();
});

it('confines an air quality failure to its tile', async () => {
  await renderTiles(undefined);

  expect(screen.getByLabelText(/^Air quality, —/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Wind.*14 mph/)).toBeOnTheScreen();
  expect(screen.getByText('Updated 1:41 PM')).toBeOnTheScreen();
});

it('opens the chart of a pressed tile', async () => {
  await renderTiles(buildAirQuality());

  await pressControl(/^Wind/);

  expect(getRequestedRoute()).toEqual({ name: 'Forecast', params: { view: 'wind' } });
});
