import type { AppDataService } from '@Services/AppDataService';

import { version } from '../../package.json';

export interface FakeAppData extends AppDataService {
  cachedImageUrls: string[];
  temporaryFileNames: string[];
}

export function createFakeAppData(): FakeAppData {
  const fake: FakeAppData = {
    cachedImageUrls: [],
    temporaryFileNames: [],
    getVersion: () => version,
    clearImageCache: async () => void (fake.cachedImageUrls = []),
    deleteTemporaryFiles: async () => void (fake.temporaryFileNames = []),
  };
  return fake;
}
