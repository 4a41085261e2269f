import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage, StorageService } from '@Services/StorageService';

import type { StoreDefinition } from './storeDefinition';
import { readStoredState } from './storedState';

export interface StoreRegistry {
  /** Reads the store from storage on first use, so unused stores cost nothing at start-up. */
  getStore: <State>(definition: StoreDefinition<State>) => StoreApi<State>;
}

function createPersistedStore<State>(
  definition: StoreDefinition<State>,
  storage: KeyValueStorage,
): StoreApi<State> {
  const { key, version, schema } = definition;
  return createStore<State>()(
    persist(() => schema.parse({}), {
      name: key,
      version,
      storage: {
        getItem: () => ({ version, state: readStoredState(storage, definition) }),
        setItem: (_, value) => storage.setItem(key, JSON.stringify(value)),
        removeItem: storage.removeItem,
      },
    }),
  );
}

export function createStoreRegistry(storage: StorageService): StoreRegistry {
  const stores = new Map<string, unknown>();
  return {
    getStore: <State>(definition: StoreDefinition<State>) => {
      if (!stores.has(definition.key)) {
        stores.set(definition.key, createPersistedStore(definition, storage[definition.area]));
      }
      return stores.get(definition.key) as StoreApi<State>;
    },
  };
}
