import { useSyncExternalStore } from 'react';

import { useServices } from '@Contexts/ServicesContext';

import type { StoreDefinition } from './storeDefinition';
import { readUncachedState, subscribeToUncachedStores } from './uncachedStore';

/** Re-renders after each `updateUncachedState`, whichever session or task calls it. */
export function useUncachedState<State>(definition: StoreDefinition<State>): State {
  const { storage } = useServices();
  useSyncExternalStore(subscribeToUncachedStores, () =>
    storage[definition.area].getItem(definition.key),
  );
  return readUncachedState(storage, definition);
}
