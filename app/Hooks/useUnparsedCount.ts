import { useSession } from '@Contexts/SessionContext';
import type { StoreDefinition } from '@Stores/Core/storeDefinition';
import { sumNumbers } from '@Utils/numbers';

/** Sums `getUnparsedCount` over `definitions`. No write changes it, so there is no subscription. */
export function useUnparsedCount(definitions: StoreDefinition<object>[]): number {
  const { getStore } = useSession();
  return sumNumbers(definitions.map((definition) => getStore(definition).getUnparsedCount()));
}
