import { MINUTE_MS } from '@Constants/durations';
import { REQUEST_TIMEOUT_MS } from '@Constants/limits';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import { HARBOR, KANSAS_CITY } from '@Dev/testing/placeFixtures';
import {
  createAndroidDevice,
  FIXED_WIDGET,
  TRAVEL_WIDGET,
  WIDGET_SIZE,
} from '@Dev/testing/widgetDevice';
import { getStore } from '@Stores/Core/store';
import { placesStore, removePlace } from '@Stores/placesStore';
import { widgetsStore } from '@Stores/widgetsStore';

const readConfigs = ({ storage }) => getStore(storage, widgetsStore).getState().configs;

function deleteKansasCity({ storage }) {
  getStore(storage, placesStore).setState((state) => removePlace(state, KANSAS_CITY.id));
}

it('calls no location API for a fixed widget', async () => {
  const device = createAndroidDevice(FIXED_WIDGET);
  const spies = Object.keys(device.location)
    .filter((name) => typeof device.location[name] === 'function')
    .map((name) => jest.spyOn(device.location, name));

  await device.runTask('WIDGET_UPDATE');

  expect(device.getWidgetLabel()).toContain('Kansas City. 84°');
  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

it('sends one request per distinct grid point', async () => {
  const device = createAndroidDevice(
    FIXED_WIDGET,
    { ...FIXED_WIDGET, kind: 'daily' },
    { ...FIXED_WIDGET, placeId: HARBOR.id },
    TRAVEL_WIDGET,
  );
  device.location.position = { ...KANSAS_CITY.coordinates, accuracyM: 20 };

  await Promise.all([1, 2, 3, 4].map((widgetId) => device.runTask('WIDGET_UPDATE', widgetId)));

  const grids = device.http.getRequestUrls('/forecast').map((url) => url.searchParams.get('grid'));
  expect(grids).toEqual(['39.1,-94.6', '42.1,-124.3']);
  expect(device.getWidgetLabel(4)).toContain('Near you. 84°');
});

it('does not repeat a failed request for the next widget', async () => {
  const device = createAndroidDevice(FIXED_WIDGET, FIXED_WIDGET);
  device.connectivity.setOnline(false);

  await device.runTask('WIDGET_UPDATE', 1);
  await device.runTask('WIDGET_UPDATE', 2);

  expect(device.http.getRequestUrls('/forecast')).toHaveLength(1);
  expect(device.getWidgetLabel(2)).toBe('Kansas City. No data yet – connect to load');
});

it('finishes with the last data when the request times out', async () => {
  const device = createAndroidDevice(FIXED_WIDGET);
  await device.runTask('WIDGET_UPDATE');
  device.http.stubRoute('/forecast', () => new Promise(() => undefined));
  jest.advanceTimersByTime(30 * MINUTE_MS);

  await Promise.all([
    device.runTask('WIDGET_UPDATE'),
    jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS),
  ]);

  expect(device.http.getRequestUrls('/forecast')).toHaveLength(2);
  expect(device.getWidgetLabel()).toContain('Updated 1:41\u00a0PM');
});

it('draws a new widget from stored data without a request', async () => {
  const device = createAndroidDevice(FIXED_WIDGET);
  await device.runTask('WIDGET_UPDATE');
  device.widget.installedWidgets.push({ ...WIDGET_SIZE, widgetId: 2, kind: 'current' });

  await device.runTask('WIDGET_ADDED', 2);

  expect(device.getWidgetLabel(2)).toContain('Kansas City. 84°');
  expect(device.http.getRequestUrls('/forecast')).toHaveLength(1);
});

it('removes the config of a removed widget', async () => {
  const device = createAndroidDevice(FIXED_WIDGET, TRAVEL_WIDGET);
  device.widget.installedWidgets.shift();

  await device.runTask('WIDGET_DELETED', 1);

  expect(readConfigs(device)).toEqual([{ ...TRAVEL_WIDGET, widgetId: 2 }]);
});

it('shows Choose a place after its place is deleted', async () => {
  const device = createAndroidDevice(FIXED_WIDGET);
  deleteKansasCity(device);

  await device.runTask('WIDGET_UPDATE');

  expect(device.getWidgetLabel()).toBe('Echotop. Choose a place');
  expect(device.http.requests).toEqual([]);
});

it('assigns the first place to a widget that was added before any place existed', async () => {
  const device = createAndroidDevice({ ...FIXED_WIDGET, placeId: null });

  await device.runTask('WIDGET_UPDATE');

  expect(device.getWidgetLabel()).toContain('Kansas City. 84°');
});

it('does not store the forecast of a place that is deleted during the request', async () => {
  const device = createAndroidDevice(FIXED_WIDGET);
  device.http.stubRoute('/forecast', () => {
    deleteKansasCity(device);
    return buildForecast();
  });

  await device.runTask('WIDGET_UPDATE');

  expect(device.storage.cache.getKeys()).toEqual([]);
});

it.each([
  ['current', 'echotop://current?placeId=1'],
  ['hourly', 'echotop://forecast?placeId=1'],
  ['daily', 'echotop://forecast?placeId=1'],
])('links the %s widget to %s', async (kind, expectedUrl) => {
  const device = createAndroidDevice({ ...FIXED_WIDGET, kind });

  await device.runTask('WIDGET_UPDATE');

  expect(device.widget.viewsByWidgetId.get(1).url).toBe(expectedUrl);
});
