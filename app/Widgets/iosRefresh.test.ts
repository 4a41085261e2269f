/** Runs `syncWidgets` with the real adapters and libraries. Only the native modules are faked. */

import { File } from 'expo-file-system';

import { APP_GROUP_FILES, APP_GROUP_ID } from '@Constants/widgets';
import { buildAlert, buildAlertsResponse } from '@Dev/testing/alertFixtures';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import { nativeLocation } from '@Dev/testing/nativeExpoModules';
import { resetMmkv } from '@Dev/testing/nativeMmkv';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { seedStore } from '@Dev/testing/seededServices';
import { FIXED_WIDGET, TRAVEL_WIDGET } from '@Dev/testing/widgetDevice';
import { createNativeHttp } from '@Services/Native/nativeHttp';
import { createNativeLocation } from '@Services/Native/nativeLocation';
import { createNativeStorage } from '@Services/Native/nativeStorage';
import { createNativeSystem } from '@Services/Native/nativeSystem';
import { createNativeWidget } from '@Services/Native/nativeWidget';
import { placesStore } from '@Stores/placesStore';
import { widgetsStore } from '@Stores/widgetsStore';

import { syncWidgets } from './syncWidgets';

jest.mock('expo', () => jest.requireActual('@Dev/testing/nativeExpoModules').createExpoMock());
jest.mock('react-native-nitro-modules', () => jest.requireActual('@Dev/testing/nativeMmkv'));

const CONTAINER_URI = 'file:///mock/app-group/';
const reloadWidget = jest.fn();

const getSharedFile = (name) => new File(CONTAINER_URI, APP_GROUP_FILES.directory, name);
const readSnapshot = () => JSON.parse(getSharedFile(APP_GROUP_FILES.snapshot).textSync());

async function createSyncedServices(options) {
  const services = {
    clock: { getTime: Date.now },
    http: createNativeHttp(),
    location: createNativeLocation(),
    storage: createNativeStorage(),
    system: createNativeSystem(),
    widget: createNativeWidget(),
  };
  await services.widget.clearData();
  reloadWidget.mockClear();
  seedStore(services, placesStore, { records: [KANSAS_CITY] });
  seedStore(services, widgetsStore, { configs: [{ ...options, widgetId: 1 }] });
  await syncWidgets(services);
  return services;
}

beforeAll(() => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.test';
  globalThis.expo.modules.ExtensionStorage = { reloadWidget };
  const { appleSharedContainers } = jest.requireActual(
    '../../node_modules/expo-file-system/mocks/FileSystem',
  );
  appleSharedContainers[APP_GROUP_ID] = CONTAINER_URI;
});

beforeEach(resetMmkv);

it('writes the snapshot to the App Group', async () => {
  await createSyncedServices(FIXED_WIDGET);

  expect(readSnapshot()).toMatchObject({
    apiUrl: 'https://api.test',
    configs: [FIXED_WIDGET],
    places: [{ name: 'Kansas City', grid: '39.1,-94.6' }],
  });
});

it('reloads the timelines once for an unchanged snapshot', async () => {
  const services = await createSyncedServices(FIXED_WIDGET);

  await syncWidgets(services);

  expect(reloadWidget).toHaveBeenCalledTimes(1);
});

it('allows a travel widget with When In Use access', async () => {
  nativeLocation.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  await createSyncedServices(TRAVEL_WIDGET);

  expect(readSnapshot().isLocationAllowed).toBe(true);
});

it('reads the responses that the travel extension wrote', async () => {
  const { widget } = await createSyncedServices(TRAVEL_WIDGET);
  const forecast = buildForecast();
  const alerts = buildAlertsResponse([buildAlert()]);

  getSharedFile(APP_GROUP_FILES.travelForecast).writeSync(JSON.stringify(forecast));
  getSharedFile(APP_GROUP_FILES.travelAlerts).writeSync(JSON.stringify(alerts));

  expect(widget.readTravelResponses()).toEqual({ forecast, alerts, isOutdated: false });
});

it('deletes the travel state after a switch to a fixed place', async () => {
  const services = await createSyncedServices(TRAVEL_WIDGET);
  const stateFile = getSharedFile(APP_GROUP_FILES.travelState);
  stateFile.writeSync('{}');

  seedStore(services, widgetsStore, { configs: [{ ...FIXED_WIDGET, widgetId: 1 }] });
  await syncWidgets(services);

  expect(stateFile.exists).toBe(false);
});
