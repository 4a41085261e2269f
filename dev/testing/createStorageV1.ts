import { createFakeStorage } from '@Dev/fakes/fakeStorage';
import type { StorageService } from '@Services/StorageService';

import fixture from './storageV1.json';

/** `storageV1.json` is the output of commit 9f9034b. Never edit it: add a migration instead. */
export function createStorageV1(): StorageService {
  const storage = createFakeStorage();
  for (const area of ['userData', 'location', 'cache'] as const) {
    for (const [key, item] of Object.entries(fixture[area])) {
      storage[area].setItem(key, JSON.stringify(item));
    }
  }
  return storage;
}
