import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '@Api/client';
import { createQueryClient } from '@Api/queryCache';
import { createResponseStorage, type ResponseStorage } from '@Api/responseStorage';
import { i18n } from '@Locales/i18n';
import type { Services } from '@Services/Services';
import type { KeyValueStorage } from '@Services/StorageService';
import { createStoreRegistry, type StoreRegistry } from '@Stores/storeRegistry';
import { showToast } from '@Utils/toast';

/** All state that the app holds in memory on top of the device services. */
export interface Session {
  api: ApiClient;
  queryClient: QueryClient;
  responses: ResponseStorage;
  stores: StoreRegistry;
}

/** After a failed write the value stays in memory, and the next write of its key includes it. */
function catchWriteErrors(storage: KeyValueStorage, onError?: () => void): KeyValueStorage {
  return {
    ...storage,
    setItem: (key, value) => {
      try {
        storage.setItem(key, value);
      } catch {
        onError?.();
      }
    },
  };
}

export function createSession({ http, storage }: Pick<Services, 'http' | 'storage'>): Session {
  const cache = catchWriteErrors(storage.cache);
  const responses = createResponseStorage(cache);
  return {
    api: createApiClient(http),
    queryClient: createQueryClient(responses),
    responses,
    stores: createStoreRegistry({
      cache,
      location: catchWriteErrors(storage.location),
      userData: catchWriteErrors(storage.userData, () => showToast(i18n.t('states.saveFailed'))),
    }),
  };
}
