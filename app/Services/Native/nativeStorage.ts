import { Directory, Paths } from 'expo-file-system';
import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { KeyValueStorage, StorageService } from '../StorageService';

// MMKV appends each write to its file. `trim` rewrites the file without the earlier values.
function adaptMmkv(mmkv: MMKV, { trimsOnWrite = false } = {}): KeyValueStorage {
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => {
      mmkv.set(key, value);
      if (trimsOnWrite) mmkv.trim();
    },
    removeItem: (key) => {
      if (mmkv.remove(key)) mmkv.trim();
    },
    getKeys: () => mmkv.getAllKeys(),
    clearItems: () => mmkv.clearAll(),
  };
}

export function createNativeStorage(): StorageService {
  // Both systems exclude the cache directory from cloud backups.
  const path = decodeURIComponent(new URL(new Directory(Paths.cache, 'mmkv').uri).pathname);
  return {
    userData: adaptMmkv(createMMKV({ id: 'user-data', recoveryStrategy: 'recover-on-error' })),
    location: adaptMmkv(createMMKV({ id: 'location', path }), { trimsOnWrite: true }),
    cache: adaptMmkv(createMMKV({ id: 'cache', path })),
  };
}
