import { MINUTE_MS } from '@Constants/durations';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import {
  createAndroidDevice,
  FIXED_WIDGET,
  NEW_YORK_POSITION,
  TRAVEL_WIDGET,
  WIDGET_SIZE,
} from '@Dev/testing/widgetDevice';
import { getStore } from '@Stores/Core/store';
import { upsertConfig, widgetsStore } from '@Stores/widgetsStore';

import { syncWidgets } from './syncWidgets';

const LOCATION_OFF = 'Location off – tap to choose a place';
const DENVER_POSITION = { lat: 39.7392, lon: -104.9903, accuracyM: 20 };

async function runLaterUpdate(device, elapsedMs = 30 * MINUTE_MS) {
  jest.advanceTimersByTime(elapsedMs);
  await device.runTask('WIDGET_UPDATE');
}

async function switchToFixedPlace(device) {
  getStore(device.storage, widgetsStore).setState((state) =>
    upsertConfig(state, { ...FIXED_WIDGET, widgetId: 1 }),
  );
  await syncWidgets(device);
}

it('acceptance 8: denied background location shows Location off and sends nothing', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  device.location.backgroundPermission = 'denied';
  const getPosition = jest.spyOn(device.location, 'getPosition');

  await device.runTask('WIDGET_ADDED');
  await runLaterUpdate(device);

  expect(device.getWidgetLabel()).toContain(LOCATION_OFF);
  expect(device.widget.viewsByWidgetId.get(1).url).toBe('echotop://widgets');
  expect(getPosition).not.toHaveBeenCalled();
  expect(device.http.requests).toEqual([]);
});

it('acceptance 9: a refresh at 40.7128, -74.0060 requests 40.7,-74.0', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);

  await device.runTask('WIDGET_UPDATE');

  expect(device.http.requests.map(({ url }) => decodeURIComponent(url))).toEqual([
    'https://api.test/forecast?grid=40.7,-74.0',
    'https://api.test/alerts?grid=40.7,-74.0',
  ]);
  expect(device.getWidgetLabel()).toContain('Near you. 84°, Partly cloudy');
});

it('stores the rounded point only, outside the storage that is backed up', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);

  await device.runTask('WIDGET_UPDATE');

  expect(device.dumpStorage()).toContain('40.7,-74.0');
  expect(device.dumpStorage()).not.toMatch(/40\.71|74\.006/);
  device.storage.location.clearItems();
  expect(device.dumpStorage()).not.toContain('40.7');
});

it('overwrites the earlier grid point', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  await device.runTask('WIDGET_UPDATE');
  device.location.position = DENVER_POSITION;

  await runLaterUpdate(device);

  expect(device.dumpStorage()).toContain('39.7,-105.0');
  expect(device.dumpStorage()).not.toContain('40.7');
});

it.each(['WIDGET_ADDED', 'WIDGET_RESIZED', 'WIDGET_CLICK'])(
  'reads no position on %s',
  async (action) => {
    const device = createAndroidDevice(TRAVEL_WIDGET);
    const getPosition = jest.spyOn(device.location, 'getPosition');

    await device.runTask(action);

    expect(getPosition).not.toHaveBeenCalled();
    expect(device.getWidgetLabel()).toContain('Waiting for the first update');
  },
);

it.each(['WIDGET_ADDED', 'WIDGET_RESIZED'])(
  'reads no position on a WIDGET_UPDATE that directly follows %s',
  async (action) => {
    const device = createAndroidDevice(TRAVEL_WIDGET);
    device.widget.installedWidgets.push({ ...WIDGET_SIZE, widgetId: 2, kind: 'daily' });
    const getPosition = jest.spyOn(device.location, 'getPosition');

    await device.runTask(action, 2);
    await device.runTask('WIDGET_UPDATE', 2);

    expect(getPosition).not.toHaveBeenCalled();
  },
);

it('reads the position at most once in 15 minutes', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  const getPosition = jest.spyOn(device.location, 'getPosition');
  await device.runTask('WIDGET_UPDATE');

  await runLaterUpdate(device, 14 * MINUTE_MS);
  expect(getPosition).toHaveBeenCalledTimes(1);

  await runLaterUpdate(device, MINUTE_MS);
  expect(getPosition).toHaveBeenCalledTimes(2);
});

it('labels the hours in the time zone of the grid point', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  device.http.stubRoute('/forecast', () => buildForecast({ timeZone: 'America/New_York' }));

  await device.runTask('WIDGET_UPDATE');

  expect(device.getWidgetLabel()).toContain('Updated 1:41\u00a0PM. 3\u00a0PM');
});

it('links to My location although that place is not saved', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);

  await device.runTask('WIDGET_UPDATE');

  expect(device.widget.viewsByWidgetId.get(1).url).toBe(
    'echotop://forecast?placeId=current-location',
  );
});

it('keeps the last data after the permission is revoked', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  await device.runTask('WIDGET_UPDATE');
  device.location.backgroundPermission = 'denied';

  await runLaterUpdate(device);

  expect(device.getWidgetLabel()).toContain(`${LOCATION_OFF}. 84°`);
  expect(device.http.getRequestUrls('/forecast')).toHaveLength(1);
});

it('shows Last location from a restored permission until the next refresh', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  await device.runTask('WIDGET_UPDATE');
  device.location.backgroundPermission = 'denied';
  await runLaterUpdate(device);
  device.location.backgroundPermission = 'granted';

  await syncWidgets(device);

  expect(device.getWidgetLabel()).toMatch(/^Last location/);
});

it.each([
  ['position', (device) => (device.location.position = null)],
  ['request', (device) => device.connectivity.setOnline(false)],
])('labels the last data as Last location after a failed %s', async (_, injectFailure) => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  await device.runTask('WIDGET_UPDATE');
  injectFailure(device);

  await runLaterUpdate(device);

  expect(device.getWidgetLabel()).toMatch(/^Last location\. 84°.*Updated 1:41\u00a0PM/);
});

it('erases the grid point on a switch to a fixed place', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  await device.runTask('WIDGET_UPDATE');

  await switchToFixedPlace(device);

  expect(device.storage.location.getKeys()).toEqual([]);
});

it('erases the grid point with the last travel widget', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  await device.runTask('WIDGET_UPDATE');
  device.widget.installedWidgets = [];

  await device.runTask('WIDGET_DELETED');

  expect(device.storage.location.getKeys()).toEqual([]);
});

it('discards a position that arrives after travel mode is turned off', async () => {
  const device = createAndroidDevice(TRAVEL_WIDGET);
  device.location.getPosition = () => switchToFixedPlace(device).then(() => NEW_YORK_POSITION);

  await device.runTask('WIDGET_UPDATE');

  expect(device.storage.location.getKeys()).toEqual([]);
  expect(device.http.requests).toEqual([]);
});
