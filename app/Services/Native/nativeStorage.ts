import { Directory, Paths } from 'expo-file-system';
import { createMMKV } from 'react-native-mmkv';

import type { StorageService } from '../StorageService';
import { createMmkvStorage, createOverwritingMmkvStorage } from './mmkvStorage';

export function createNativeStorage(): StorageService {
  // Both systems exclude the cache directory from cloud backups.
  const path = decodeURIComponent(new URL(new Directory(Paths.cache, 'mmkv').uri).pathname);
  return {
    userData: createMmkvStorage(
      createMMKV({ id: 'user-data', recoveryStrategy: 'recover-on-error' }),
    ),
    location: createOverwritingMmkvStorage(createMMKV({ id: 'location', path })),
    cache: createMmkvStorage(createMMKV({ id: 'cache', path })),
  };
}
