/**
 * Store access without a copy in memory. On Android the app, the widget configuration activity and
 * the widget task share one JavaScript runtime but no session, so a cached copy would overwrite the
 * others' writes. Each update here is one synchronous read and write.
 */

import type { StorageService } from '@Services/StorageService';

import type { StoreDefinition } from './storeDefinition';
import { readStoredState } from './storedState';
import { createStoreRegistry } from './storeRegistry';

const listeners = new Set<() => void>();

export function subscribeToUncachedStores(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function readUncachedState<State>(
  storage: StorageService,
  definition: StoreDefinition<State>,
): State {
  return readStoredState(storage[definition.area], definition);
}

/** Throws if the storage rejects the write. */
export function updateUncachedState<State>(
  storage: StorageService,
  definition: StoreDefinition<State>,
  getNextState: (state: State) => State,
): void {
  const store = createStoreRegistry(storage).getStore(definition);
  const nextState = getNextState(store.getState());
  if (JSON.stringify(nextState) === JSON.stringify(store.getState())) return;
  store.setState(nextState, true);
  listeners.forEach((listener) => listener());
}
