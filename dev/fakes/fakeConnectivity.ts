import { createStore } from 'zustand/vanilla';

import type { ConnectivityService } from '@Services/ConnectivityService';

export interface FakeConnectivity extends ConnectivityService {
  isOnline: () => boolean;
  setOnline: (isOnline: boolean) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const store = createStore<boolean>(() => true);
  return {
    isOnline: store.getState,
    setOnline: store.setState,
    subscribe: (listener) => {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}
