/** Replaces react-native-nitro-modules in a test, with fakes of the native objects of MMKV. */

import type { Configuration, MMKV } from 'react-native-mmkv';

const DEFAULT_DIRECTORY = '/mock/document/mmkv';

/** The items of each MMKV file, by path. They outlive the instances, as files outlive a process. */
export const mmkvFiles = new Map<string, Map<string, string>>();

/** Call before a storage is created. Empties every file. */
export function resetMmkv(): void {
  // While this variable is set, react-native-mmkv skips its native module and persists nothing.
  delete process.env.JEST_WORKER_ID;
  mmkvFiles.forEach((items) => items.clear());
}

function createMMKV({ id, path = DEFAULT_DIRECTORY }: Configuration): Partial<MMKV> {
  const filePath = `${path.replace(/\/$/, '')}/${id}`;
  const items = mmkvFiles.get(filePath) ?? new Map<string, string>();
  mmkvFiles.set(filePath, items);
  return {
    contains: (key) => items.has(key),
    getString: (key) => items.get(key),
    getAllKeys: () => [...items.keys()],
    set: (key, value) => void items.set(key, String(value)),
    remove: (key) => items.delete(key),
    clearAll: () => items.clear(),
    trim: () => undefined,
  };
}

const HYBRID_OBJECTS = {
  MMKVFactory: { createMMKV, initializeMMKV: (): void => undefined },
  MMKVPlatformContext: {
    getBaseDirectory: (): string => DEFAULT_DIRECTORY,
    getAppGroupDirectory: (): undefined => undefined,
  },
};

export const NitroModules = {
  createHybridObject: (name: keyof typeof HYBRID_OBJECTS): object => HYBRID_OBJECTS[name],
};
