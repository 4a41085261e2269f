import type { KeyValueStorage, StorageService } from '@Services/StorageService';

function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: (key, value) => void items.set(key, value),
    removeItem: (key) => void items.delete(key),
    getKeys: () => [...items.keys()],
    clearItems: () => items.clear(),
  };
}

export function createFakeStorage(): StorageService {
  return {
    userData: createMemoryStorage(),
    location: createMemoryStorage(),
    cache: createMemoryStorage(),
  };
}
