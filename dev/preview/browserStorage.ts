import type { KeyValueStorage, StorageService } from '@Services/StorageService';

function createArea(area: keyof StorageService): KeyValueStorage {
  const prefix = `${area}:`;
  const storage: KeyValueStorage = {
    getItem: (key) => localStorage.getItem(prefix + key),
    setItem: (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: (key) => localStorage.removeItem(prefix + key),
    getKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    clearItems: () => storage.getKeys().forEach(storage.removeItem),
  };
  return storage;
}

/** Backed by `localStorage`, so that a page reload simulates a restart. */
export function createBrowserStorage(): StorageService {
  return {
    userData: createArea('userData'),
    location: createArea('location'),
    cache: createArea('cache'),
  };
}
