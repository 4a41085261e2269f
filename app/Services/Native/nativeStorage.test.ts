import { createResponseStorage } from '@Api/Client/responseStorage';
import { createForecastQuery } from '@Api/Forecast/forecastQuery';
import { buildForecast } from '@Dev/testing/forecastFixtures';
import { mmkvFiles, resetMmkv } from '@Dev/testing/nativeMmkv';
import { KANSAS_CITY } from '@Dev/testing/placeFixtures';
import { clearStorage, getStore } from '@Stores/Core/store';
import { placesStore } from '@Stores/placesStore';
import { positionStore } from '@Stores/positionStore';

import { createNativeStorage } from './nativeStorage';

jest.mock('react-native-nitro-modules', () => jest.requireActual('@Dev/testing/nativeMmkv'));

const POSITION = { lat: 40.7128, lon: -74.006, accuracyM: 20 };

function createPopulatedStorage() {
  const storage = createNativeStorage();
  getStore(storage, placesStore).setState({ records: [KANSAS_CITY] });
  getStore(storage, positionStore).setState({ position: POSITION });
  return storage;
}

beforeEach(resetMmkv);

it('restores the stores after a restart', () => {
  createPopulatedStorage();

  const storage = createNativeStorage();

  expect(getStore(storage, placesStore).getState().records).toEqual([KANSAS_CITY]);
  expect(getStore(storage, positionStore).getState().position).toEqual(POSITION);
});

it('restores a cached response after a restart', () => {
  const { identity } = createForecastQuery({ ...POSITION, elevationM: null, timeZone: null });
  const forecast = buildForecast();
  createResponseStorage(createNativeStorage().cache).writeResponse(identity, forecast, 1);

  const responses = createResponseStorage(createNativeStorage().cache);

  expect(responses.readResponse(identity)).toMatchObject(forecast);
});

it('keeps the position and the responses out of the backed-up directory', () => {
  createPopulatedStorage();

  const keysByPath = [...mmkvFiles].map(([path, items]) => [path, [...items.keys()]]);

  expect(Object.fromEntries(keysByPath)).toEqual({
    '/mock/document/mmkv/user-data': [placesStore.key],
    '/mock/cache/mmkv/location': [positionStore.key],
    '/mock/cache/mmkv/cache': [],
  });
});

it('empties every file in clearStorage', () => {
  clearStorage(createPopulatedStorage());

  expect([...mmkvFiles.values()].map((items) => items.size)).toEqual([0, 0, 0]);
});
