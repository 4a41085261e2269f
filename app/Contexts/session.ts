import type { QueryClient } from '@tanstack/react-query';

import { type ApiClient, createApiClient } from '@Api/Client/client';
import { createQueryClient } from '@Api/Client/queryCache';
import { createResponseStorage, type ResponseStorage } from '@Api/Client/responseStorage';
import { i18n } from '@Locales/i18n';
import type { Services } from '@Services/Services';
import { getStore, type Store } from '@Stores/Core/store';
import type { StoreDefinition } from '@Stores/Core/storeDefinition';
import { showToast } from '@Utils/toast';

/** The in-memory state that `useRestartSession` discards. */
export interface Session {
  api: ApiClient;
  queryClient: QueryClient;
  responses: ResponseStorage;
  /** The store's `setState` shows a toast when a write to `userData` fails. */
  getStore: <State extends object>(definition: StoreDefinition<State>) => Store<State>;
  /** Clears `queryClient` and discards later writes, including those of pending requests. */
  closeSession: () => void;
}

export function createSession({ http, storage }: Pick<Services, 'http' | 'storage'>): Session {
  let isClosed = false;

  function getSessionStore<State extends object>(definition: StoreDefinition<State>): Store<State> {
    const store = getStore(storage, definition);
    return {
      ...store,
      setState: (update) => {
        if (isClosed) return false;
        const isSaved = store.setState(update);
        if (!isSaved && definition.area === 'userData') showToast(i18n.t('states.saveFailed'));
        return isSaved;
      },
    };
  }

  function setCacheItem(key: string, value: string): void {
    try {
      if (!isClosed) storage.cache.setItem(key, value);
    } catch {
      // The response remains in `queryClient`.
    }
  }

  const responses = createResponseStorage({ ...storage.cache, setItem: setCacheItem });
  const queryClient = createQueryClient(responses);
  return {
    api: createApiClient(http),
    queryClient,
    responses,
    getStore: getSessionStore,
    closeSession: () => {
      isClosed = true;
      queryClient.clear();
    },
  };
}
