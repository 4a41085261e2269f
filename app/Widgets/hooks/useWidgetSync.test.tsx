import { act, renderHook } from '@testing-library/react-native';

import { AppProviders } from '@Contexts/AppProviders';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { advanceTime } from '@Dev/testing/interactions';
import { HARBOR, KANSAS_CITY, UTQIAGVIK } from '@Dev/testing/placeFixtures';
import { renderApp } from '@Dev/testing/renderApp';
import { createSeededServices, seedStore } from '@Dev/testing/seededServices';
import { FIXED_WIDGET, TRAVEL_WIDGET } from '@Dev/testing/widgetDevice';
import { placesStore } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';
import { widgetsStore } from '@Stores/widgetsStore';

import { useWidgetSync } from './useWidgetSync';

const SYNC_DELAY_MS = 1000;

const readSnapshot = ({ widget }) => JSON.parse(widget.snapshotText);

async function renderSynchronizer(options) {
  const services = createSeededServices([KANSAS_CITY, HARBOR, UTQIAGVIK]);
  seedStore(services, widgetsStore, { configs: [{ ...options, widgetId: 1 }] });
  services.http.stubRoute('/alerts', () => buildAlertsResponse([buildAlert()]));
  await renderHook(useWidgetSync, {
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime(SYNC_DELAY_MS);

  async function setState(definition, state) {
    await act(() => seedStore(services, definition, state));
    await advanceTime(SYNC_DELAY_MS);
  }
  return { ...services, setState };
}

it('writes a fetched forecast into a snapshot of less than 8 KB', async () => {
  const services = await renderApp();

  await advanceTime(SYNC_DELAY_MS);

  expect(readSnapshot(services).places).toMatchObject([
    { grid: '39.1,-94.6', elevationM: 300, forecast: { current: { tempC: 29 } } },
  ]);
  expect(services.widget.snapshotText.length).toBeLessThan(8000);
});

it('includes only the first place and the places of widgets, without exact coordinates', async () => {
  const device = await renderSynchronizer({ ...FIXED_WIDGET, placeId: HARBOR.id });

  expect(readSnapshot(device).places.map(({ name }) => name)).toEqual(['Kansas City', 'Harbor']);
  expect(device.widget.snapshotText).not.toContain(String(HARBOR.coordinates.lat));
});

it('fetches the forecast of a widget that has none, once', async () => {
  const device = await renderSynchronizer(FIXED_WIDGET);

  await device.setState(settingsStore, { theme: 'dark' });

  expect(readSnapshot(device).places[0].forecast.current.tempC).toBe(29);
  expect(device.http.getRequestUrls('/forecast')).toHaveLength(1);
});

it('fetches the alerts of a widget that has none, once', async () => {
  const device = await renderSynchronizer(FIXED_WIDGET);

  await device.setState(settingsStore, { theme: 'dark' });

  expect(readSnapshot(device).places[0].cellAlerts.alerts).toHaveLength(1);
  expect(device.http.getRequestUrls('/alerts')).toHaveLength(1);
});

it('rewrites the snapshot after a unit changes', async () => {
  const device = await renderSynchronizer(FIXED_WIDGET);

  await device.setState(settingsStore, { units: { temp: 'C' } });

  expect(readSnapshot(device).units).toEqual({ temp: 'C', wind: 'mph', time: 'h12' });
});

it('removes a deleted place and the forecast file of its grid point', async () => {
  const device = await renderSynchronizer(FIXED_WIDGET);

  await device.setState(placesStore, { records: [HARBOR] });

  expect(device.widget.snapshotText).not.toContain('Kansas City');
  expect(device.widget.retainedFileNames).toEqual([
    'forecast_42.1_-124.3_0.json',
    'alerts_42.1_-124.3.json',
  ]);
});

it('passes on a permission that was granted in the system settings', async () => {
  const device = await renderSynchronizer(TRAVEL_WIDGET);
  await act(() => device.system.setForeground(false));
  expect(readSnapshot(device).isLocationAllowed).toBe(false);
  Object.assign(device.location, { permission: 'granted', backgroundPermission: 'granted' });

  await act(() => device.system.setForeground(true));
  await advanceTime(SYNC_DELAY_MS);

  expect(readSnapshot(device).isLocationAllowed).toBe(true);
});
