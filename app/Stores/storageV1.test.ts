import { createStorageV1 } from '@Dev/testing/createStorageV1';
import { readStoredQuizzes } from '@Dev/testing/quizStorage';
import fixture from '@Dev/testing/storageV1.json';

import { aiUsageStore } from './aiUsageStore';
import { aviationStore } from './aviationStore';
import { getStore } from './Core/store';
import { dashboardStore } from './dashboardStore';
import { migrateLegacyQuizzes } from './Learning/legacyQuizzes';
import { quizIndexStore } from './Learning/quizStores';
import { observationsStore } from './observationsStore';
import { pinnedProductsStore } from './pinnedProductsStore';
import { placesStore } from './placesStore';
import { positionStore } from './positionStore';
import { radarStore } from './radarStore';
import { settingsStore } from './settingsStore';
import { widgetsStore } from './widgetsStore';
import { widgetTravelStore } from './widgetTravelStore';

const STORED_ITEMS = { ...fixture.userData, ...fixture.location };

describe.each([
  aiUsageStore,
  aviationStore,
  dashboardStore,
  observationsStore,
  pinnedProductsStore,
  placesStore,
  positionStore,
  radarStore,
  settingsStore,
  widgetsStore,
])('$key', (definition) => {
  const openStore = () => getStore<object>(createStorageV1(), definition);

  it('returns every stored value', () => {
    expect(openStore().getState()).toMatchObject(STORED_ITEMS[definition.key].state);
  });

  it('has no unparsed value', () => {
    expect(openStore().getUnparsedCount()).toBe(0);
  });
});

it('returns every value of `widgetTravel`', () => {
  const state = getStore(createStorageV1(), widgetTravelStore).getState();

  expect({ version: 1, ...state }).toMatchObject(STORED_ITEMS.widgetTravel);
});

it('migrates every value of `quizzes`', () => {
  const storage = createStorageV1();

  migrateLegacyQuizzes(storage);

  const { isShuffled } = getStore(storage, quizIndexStore).getState();
  expect({ quizzes: readStoredQuizzes(storage), isShuffled }).toEqual(STORED_ITEMS.quizzes.state);
});

it("returns a place whose name exceeds the editor's limit", () => {
  const records = [{ ...STORED_ITEMS.places.state.records[0], name: 'x'.repeat(500) }];

  expect(placesStore.schema.parse({ records }).records).toMatchObject(records);
});
