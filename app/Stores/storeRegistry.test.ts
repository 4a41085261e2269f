import * as z from 'zod/mini';

import { createFakeStorage } from '@Dev/fakes/fakeStorage';
import { HARBOR } from '@Dev/testing/placeFixtures';

import { placesStore } from './placesStore';
import { settingsStore } from './settingsStore';
import { createStoreRegistry } from './storeRegistry';

function openStore(definition, storedText) {
  const storage = createFakeStorage();
  storage.userData.setItem(definition.key, storedText);
  return { store: createStoreRegistry(storage).getStore(definition), userData: storage.userData };
}

const serializeState = (state) => JSON.stringify({ version: 1, state });

it('keeps the valid records of a partly invalid list', () => {
  const { store } = openStore(placesStore, serializeState({ records: [{ id: 7 }, HARBOR] }));

  expect(store.getState().records).toEqual([HARBOR]);
});

it('keeps the valid fields beside an invalid one', () => {
  const { store } = openStore(settingsStore, serializeState({ outlookDays: 6, theme: 'dark' }));

  expect(store.getState()).toMatchObject({ outlookDays: 5, theme: 'dark' });
});

it.each(['{"version":1,"sta', serializeState({ records: [{ id: 7 }] })])(
  'keeps the unreadable text %s under a backup key',
  (storedText) => {
    const { store, userData } = openStore(placesStore, storedText);

    store.setState({ records: [HARBOR] });

    expect(userData.getItem('places.backup.0')).toBe(storedText);
  },
);

it('makes no backup of readable text', () => {
  const { userData } = openStore(placesStore, serializeState({ records: [HARBOR] }));

  expect(userData.getKeys()).toEqual(['places']);
});

it('migrates the state of an earlier version', () => {
  const definition = {
    key: 'counter',
    area: 'userData',
    version: 2,
    schema: z.object({ count: z.catch(z.number(), 0) }),
    migrateState: ({ total }) => ({ count: total }),
  };

  expect(openStore(definition, serializeState({ total: 3 })).store.getState()).toEqual({
    count: 3,
  });
});
