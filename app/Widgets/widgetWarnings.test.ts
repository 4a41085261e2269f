import { MINUTE_MS } from '@Constants/durations';
import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { createAndroidDevice, FIXED_WIDGET, TRAVEL_WIDGET } from '@Dev/testing/widgetDevice';

import { summarizeAlerts } from './widgetWarnings';

async function createWarnedDevice(...widgets) {
  const device = createAndroidDevice(...widgets);
  device.http.stubRoute('/alerts', () => buildAlertsResponse([buildAlert()]));
  await device.runTask('WIDGET_UPDATE');
  return device;
}

async function runUpdateWithoutAlerts(device) {
  device.http.stubRoute('/alerts', createUnavailableResponse);
  jest.advanceTimersByTime(30 * MINUTE_MS);
  await device.runTask('WIDGET_UPDATE');
}

it('ranks an emergency first and omits a watch', () => {
  const response = buildAlertsResponse([
    buildAlert({ event: 'Tornado Watch', isImmediate: false }),
    buildAlert(),
    buildAlert({ event: 'Flash Flood Warning', damageThreat: 'catastrophic' }),
  ]);

  expect(summarizeAlerts(response).warnings.map(({ title }) => title)).toEqual([
    'Flash Flood Emergency',
    'Severe Thunderstorm Warning',
  ]);
});

it.each([FIXED_WIDGET, TRAVEL_WIDGET])(
  'keeps a warning in a $mode widget until it ends',
  async (widget) => {
    const device = await createWarnedDevice(widget);

    await runUpdateWithoutAlerts(device);
    expect(device.getWidgetLabel()).toContain('Severe Thunderstorm Warning. Until 2:41');

    await runUpdateWithoutAlerts(device);
    expect(device.getWidgetLabel()).not.toMatch(/warning|alert/i);
  },
);

it('drops the warning of a grid point that a travel widget has left', async () => {
  const device = await createWarnedDevice(TRAVEL_WIDGET);
  device.location.position = { lat: 42, lon: -71, accuracyM: 20 };

  await runUpdateWithoutAlerts(device);

  expect(device.getWidgetLabel()).not.toContain('Warning');
});

it('discards the alerts check of a grid point that a travel widget has left', async () => {
  const device = await createWarnedDevice(TRAVEL_WIDGET);
  device.location.position = { lat: 42, lon: -71, accuracyM: 20 };

  await runUpdateWithoutAlerts(device);

  expect(device.getWidgetLabel()).toContain('Alerts not checked');
});

it('discards the alert coverage of a grid point that a travel widget has left', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  device.http.stubRoute('/alerts', () => buildAlertsResponse([], { isInCoverageArea: false }));
  await device.runTask('WIDGET_UPDATE');
  expect(device.getWidgetLabel()).toContain('Alerts not offered');
  device.location.position = { lat: 42, lon: -71, accuracyM: 20 };

  await runUpdateWithoutAlerts(device);

  expect(device.getWidgetLabel()).toContain('Alerts not checked');
});

it('shows a warning when the forecast fails', async () => {
  const device = createAndroidDevice(FIXED_WIDGET);
  device.http.stubRoute('/forecast', createUnavailableResponse);
  device.http.stubRoute('/alerts', () => buildAlertsResponse([buildAlert()]));

  await device.runTask('WIDGET_UPDATE');

  expect(device.getWidgetLabel()).toContain('Severe Thunderstorm Warning');
});

it('requests the alerts of a grid point once', async () => {
  const { http } = await createWarnedDevice(FIXED_WIDGET, { ...FIXED_WIDGET, kind: 'daily' });

  expect(http.getRequestUrls('/alerts').map(({ searchParams }) => [...searchParams])).toEqual([
    [['grid', '39.1,-94.6']],
  ]);
});

it('opens Alerts from a widget that shows a warning', async () => {
  const { widget } = await createWarnedDevice(FIXED_WIDGET);

  expect(widget.viewsByWidgetId.get(1).url).toBe(
    `echotop://alerts?placeId=${FIXED_WIDGET.placeId}`,
  );
});
