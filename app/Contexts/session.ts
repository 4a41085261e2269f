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
  /** Drops the queries and makes storage read-only, so that unfinished work writes nothing. */
  closeSession: () => void;
}

export function createSession({ http, storage }: Pick<Services, 'http' | 'storage'>): Session {
  let isClosed = false;

  /** After a failed write the value stays in memory, and the next write of its key includes it. */
  function guardWrites(area: KeyValueStorage, onError?: () => void): KeyValueStorage {
    return {
      ...area,
      setItem: (key, value) => {
        try {
          if (!isClosed) area.setItem(key, value);
        } catch {
          onError?.();
        }
      },
    };
  }

  const cache = guardWrites(storage.cache);
  const responses = createResponseStorage(cache);
  const queryClient = createQueryClient(responses);
  return {
    api: createApiClient(http),
    queryClient,
    responses,
    stores: createStoreRegistry({
      cache,
      location: guardWrites(storage.location),
      userData: guardWrites(storage.userData, () => showToast(i18n.t('states.saveFailed'))),
    }),
    closeSession: () => {
      isClosed = true;
      queryClient.clear();
    },
  };
}
