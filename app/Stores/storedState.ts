import * as z from 'zod/mini';

import type { KeyValueStorage } from '@Services/StorageService';
import { parseJson } from '@Utils/json';

import type { StoreDefinition } from './storeDefinition';

const envelopeSchema = z.object({ version: z.number(), state: z.looseObject({}) });

/** Tests whether every value in `subset` is at the same path in `superset`. */
function isDeepSubset(subset: unknown, superset: unknown): boolean {
  if (typeof subset !== 'object' || subset === null) return subset === superset;
  if (typeof superset !== 'object' || superset === null) return false;
  return Object.entries(subset).every(([key, value]) =>
    isDeepSubset(value, Reflect.get(superset, key)),
  );
}

function saveBackup(storage: KeyValueStorage, key: string, text: string): void {
  const backupKeys = storage.getKeys().filter((other) => other.startsWith(`${key}.backup.`));
  if (backupKeys.every((backupKey) => storage.getItem(backupKey) !== text)) {
    storage.setItem(`${key}.backup.${backupKeys.length}`, text);
  }
}

/** Returns the valid part of the stored state. Text that is not fully readable is backed up. */
export function readStoredState<State>(
  storage: KeyValueStorage,
  { key, version, schema, migrateState }: StoreDefinition<State>,
): State {
  const text = storage.getItem(key);
  if (text === null) return schema.parse({});

  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  const storedState =
    envelope && envelope.version < version && migrateState
      ? migrateState(envelope.state, envelope.version)
      : envelope?.state;
  const state = schema.parse(storedState ?? {});
  if (!isDeepSubset(storedState, state)) saveBackup(storage, key, text);
  return state;
}
