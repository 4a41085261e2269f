import { type StoreApi, useStore as useZustandStore } from 'zustand';

import { useSession } from '@Contexts/SessionContext';

import type { StoreDefinition } from './storeDefinition';

/** Returns the store for writing. The component does not re-render when the state changes. */
export function useStore<State>(definition: StoreDefinition<State>): StoreApi<State> {
  return useSession().stores.getStore(definition);
}

export function useStoreState<State, Value>(
  definition: StoreDefinition<State>,
  selectValue: (state: State) => Value,
): Value {
  return useZustandStore(useStore(definition), selectValue);
}
