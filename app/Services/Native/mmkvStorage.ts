import type { MMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../StorageService';

/** The largest memory page size on iOS and Android. */
const PAGE_SIZE_BYTES = 16_384;

/** `clearAll` truncates the file to one page and leaves the bytes of that page readable. */
function eraseFile(mmkv: MMKV): void {
  mmkv.clearAll();
  try {
    mmkv.set('padding', ' '.repeat(PAGE_SIZE_BYTES));
  } catch {
    // A full disk rejects the padding, which must not prevent clearing the other storage areas.
  }
  mmkv.clearAll();
}

export function createMmkvStorage(mmkv: MMKV): KeyValueStorage {
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => {
      // MMKV appends a removal to its file, and only `trim` shrinks the file.
      if (mmkv.remove(key)) mmkv.trim();
    },
    getKeys: () => mmkv.getAllKeys(),
    clearItems: () => eraseFile(mmkv),
  };
}

/**
 * Rewrites the file on each change, so that it holds no earlier values: MMKV appends each write,
 * and `trim` skips a file of one page. A rewrite is not atomic, so the items must be reproducible.
 */
export function createOverwritingMmkvStorage(mmkv: MMKV): KeyValueStorage {
  const storage = createMmkvStorage(mmkv);

  function removeItem(removedKey: string): void {
    if (!mmkv.contains(removedKey)) return;
    const items = storage.getKeys().map((key) => ({ key, value: storage.getItem(key) }));
    eraseFile(mmkv);
    for (const { key, value } of items) {
      if (key !== removedKey && value !== null) mmkv.set(key, value);
    }
  }

  return {
    ...storage,
    removeItem,
    setItem: (key, value) => {
      removeItem(key);
      mmkv.set(key, value);
    },
  };
}
