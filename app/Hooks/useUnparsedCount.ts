import { useSession } from '@Contexts/SessionContext';
import type { StoreDefinition } from '@Stores/Core/storeDefinition';

/** Sums `getUnparsedCount` over `definitions`. No write changes it, so there is no subscription. */
export function useUnparsedCount(definitions: StoreDefinition<object>[]): number {
  const { getStore } = useSession();
  return definitions.reduce((sum, definition) => sum + getStore(definition).getUnparsedCount(), 0);
}
