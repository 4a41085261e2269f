import { useMemo, useSyncExternalStore } from 'react';

import type { Store } from '@Stores/Core/store';
import type { StoreDefinition } from '@Stores/Core/storeDefinition';

import { useSession } from './SessionContext';

/** Returns the store for writing. The component does not re-render when the state changes. */
export function useStore<State extends object>(definition: StoreDefinition<State>): Store<State> {
  const { getStore } = useSession();
  return useMemo(() => getStore(definition), [getStore, definition]);
}

/** `selectValue` must return a primitive or a part of the state, not a new object. */
export function useStoreState<State extends object, Value>(
  definition: StoreDefinition<State>,
  selectValue: (state: State) => Value,
): Value {
  const { getState, subscribe } = useStore(definition);
  return useSyncExternalStore(subscribe, () => selectValue(getState()));
}
