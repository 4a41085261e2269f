import Constants from 'expo-constants';
import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { AppDataService } from '../AppDataService';

/** The open stores, and the copies of bundled fonts that expo-asset has loaded. */
const RETAINED_ENTRY_PATTERN = /^(mmkv$|ExponentAsset-)/;

async function deleteTemporaryFiles(): Promise<void> {
  const entries = Paths.cache.list().filter(({ name }) => !RETAINED_ENTRY_PATTERN.test(name));
  // The directory also holds entries that the system owns and refuses to delete.
  await Promise.allSettled(entries.map(async (entry) => entry.delete()));
}

export function createNativeAppData(): AppDataService {
  return {
    getVersion: () => Constants.expoConfig?.version ?? '',
    clearImageCache: async () => {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
    deleteTemporaryFiles,
  };
}
