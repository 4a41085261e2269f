import type { KeyValueStorage, StorageService } from '@Services/StorageService';

import type { StoreDefinition } from './storeDefinition';
import { parseStoredItem, serializeStoredItem, type StoredItem } from './storedItem';

export interface Store<State> {
  getState: () => State;
  /**
   * Merges `update` into the state. Returns false if the storage rejects the write; the change then
   * stays in memory, and the next write includes it.
   */
  setState: (update: Partial<State> | ((state: State) => Partial<State>)) => boolean;
  /** Removes the item from the storage, which restores the default state. */
  removeState: () => void;
  /** Counts the stored values that this release cannot parse. Every write preserves them. */
  getUnparsedCount: () => number;
  subscribe: (listener: () => void) => () => void;
}

const storesByArea = new WeakMap<KeyValueStorage, Map<string, unknown>>();

function createStore<State extends object>(
  area: KeyValueStorage,
  definition: StoreDefinition<State>,
): Store<State> {
  const { key, version } = definition;
  const listeners = new Set<() => void>();
  let cache: { text: string | null; item: StoredItem<State> } | undefined;

  /** Reads the storage on every call and caches only the parsing, so no write can be lost. */
  function readItem(): NonNullable<typeof cache> {
    const text = area.getItem(key);
    if (cache?.text !== text) cache = { text, item: parseStoredItem(text, definition) };
    return cache;
  }

  function writeState(state: State): boolean {
    const { text: storedText, item: storedItem } = readItem();
    const item = { ...storedItem, state, version };
    const text = serializeStoredItem(item);
    if (text === storedText && text === serializeStoredItem(storedItem)) return true;
    try {
      if (storedText !== null && storedItem.version !== version && definition.area === 'userData') {
        area.setItem(`${key}.backup.v${storedItem.version}`, storedText);
      }
      area.setItem(key, text);
      cache = { text, item };
      return true;
    } catch {
      cache = { text: storedText, item: { ...storedItem, state } };
      return false;
    } finally {
      listeners.forEach((listener) => listener());
    }
  }

  return {
    getState: () => readItem().item.state,
    setState: (update) => {
      const { state } = readItem().item;
      return writeState({ ...state, ...(typeof update === 'function' ? update(state) : update) });
    },
    removeState: () => {
      area.removeItem(key);
      cache = undefined;
      listeners.forEach((listener) => listener());
    },
    getUnparsedCount: () => readItem().item.unparsedTexts.length,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns the instance that the app, the widget activity and the widget task share. */
export function getStore<State extends object>(
  storage: StorageService,
  definition: StoreDefinition<State>,
): Store<State> {
  const area = storage[definition.area];
  const stores = storesByArea.get(area) ?? new Map<string, unknown>();
  storesByArea.set(area, stores);
  if (!stores.has(definition.key)) stores.set(definition.key, createStore(area, definition));
  return stores.get(definition.key) as Store<State>;
}

/** Empties every area, including keys that no store declares and changes that are not saved. */
export function clearStorage(storage: StorageService): void {
  for (const area of Object.values(storage)) {
    area.clearItems();
    storesByArea.delete(area);
  }
}
