import type { KeyValueStorage, StorageService } from '@Services/StorageService';

import type { StoreDefinition } from './storeDefinition';
import {
  countMissingValues,
  parseStoredItem,
  replaceItemState,
  serializeStoredItem,
  type StoredItem,
} from './storedItem';

export interface Store<State> {
  getState: () => State;
  /**
   * Merges `update` into the state. Returns false if the storage rejects the write; the change then
   * stays in memory, and the next write includes it.
   */
  setState: (update: Partial<State> | ((state: State) => Partial<State>)) => boolean;
  /** Returns the stored form of the state and of the unparsed values. */
  exportItem: () => string;
  /** Replaces the item with `text`, a stored form of any version. Fails like `setState`. */
  importItem: (text: string) => boolean;
  /** Removes the item and its backups, which restores the default state. */
  removeState: () => void;
  /** Counts the stored values that do not parse and are not in the state. `setState` keeps them. */
  getUnparsedCount: () => number;
  subscribe: (listener: () => void) => () => void;
}

const storesByArea = new WeakMap<KeyValueStorage, Map<string, unknown>>();

function createStore<State extends object>(
  area: KeyValueStorage,
  definition: StoreDefinition<State>,
): Store<State> {
  const { key, version } = definition;
  const backupPrefix = `${key}.backup.v`;
  const listeners = new Set<() => void>();
  let cache: { text: string | null; item: StoredItem<State>; unparsedCount?: number } | undefined;

  /** Reads the storage on every call and caches only the parsing, so no write can be lost. */
  function readItem(): NonNullable<typeof cache> {
    const text = area.getItem(key);
    if (cache?.text !== text) cache = { text, item: parseStoredItem(text, definition) };
    return cache;
  }

  function writeItem(item: StoredItem<State>): boolean {
    const { text: storedText, item: storedItem } = readItem();
    const text = serializeStoredItem({ ...item, version });
    if (text === storedText && text === serializeStoredItem(storedItem)) return true;
    try {
      if (storedText !== null && storedItem.version !== version && definition.area === 'userData') {
        area.setItem(`${backupPrefix}${storedItem.version}`, storedText);
      }
      area.setItem(key, text);
      cache = { text, item: { ...item, version } };
      return true;
    } catch {
      cache = { text: storedText, item: { ...item, version: storedItem.version } };
      return false;
    } finally {
      listeners.forEach((listener) => listener());
    }
  }

  return {
    getState: () => readItem().item.state,
    setState: (update) => {
      const { item } = readItem();
      const changes = typeof update === 'function' ? update(item.state) : update;
      return writeItem(replaceItemState(item, { ...item.state, ...changes }, definition));
    },
    exportItem: () => serializeStoredItem({ ...readItem().item, version }),
    importItem: (text) => writeItem(parseStoredItem(text, definition)),
    removeState: () => {
      const backupKeys = area.getKeys().filter((other) => other.startsWith(backupPrefix));
      for (const removedKey of [...backupKeys, key]) area.removeItem(removedKey);
      cache = undefined;
      listeners.forEach((listener) => listener());
    },
    getUnparsedCount: () => {
      const entry = readItem();
      entry.unparsedCount ??= countMissingValues(entry.item, definition);
      return entry.unparsedCount;
    },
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
