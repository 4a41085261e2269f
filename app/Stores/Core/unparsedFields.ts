import type * as z from 'zod/mini';

/** Tests whether every value in `subset` is at the same path in `superset`. */
function isDeepSubset(subset: unknown, superset: unknown): boolean {
  if (typeof subset !== 'object' || subset === null) return subset === superset;
  if (typeof superset !== 'object' || superset === null) return false;
  return Object.entries(subset).every(([key, value]) =>
    isDeepSubset(value, Reflect.get(superset, key)),
  );
}

/** Returns a partial state for each record or field of `fields` that `schema` drops or changes. */
export function listUnparsedFields(fields: object, state: object, schema: z.ZodMiniType): object[] {
  if (isDeepSubset(fields, state)) return [];
  return Object.entries(fields)
    .flatMap(([name, value]) =>
      Array.isArray(value) ? value.map((record) => ({ [name]: [record] })) : [{ [name]: value }],
    )
    .filter((partialState) => !isDeepSubset(partialState, schema.parse(partialState)));
}

function getRecordId(record: unknown): unknown {
  return typeof record === 'object' && record !== null && 'id' in record ? record.id : undefined;
}

/** A record without an `id` matches an `original` that contains all of its values. */
export function isSameRecord(record: unknown, original: unknown): boolean {
  const id = getRecordId(record);
  return id === undefined ? isDeepSubset(record, original) : id === getRecordId(original);
}

/** Returns the records of every list in `state`. */
export function listRecords(state: object): unknown[] {
  return Object.values(state).filter(Array.isArray).flat();
}

function mergeRecords(records: unknown[], originals: unknown[]): unknown[] {
  const completedRecords = records.map((record) => {
    const original = originals.find((other) => isSameRecord(record, other));
    return original && typeof record === 'object' ? { ...original, ...record } : record;
  });
  const missingRecords = originals.filter(
    (original) => !records.some((record) => isSameRecord(record, original)),
  );
  return [...completedRecords, ...missingRecords];
}

/** Appends the missing records of `restored`, and takes its fields where `state` has the default. */
export function mergeRestoredFields<State extends object>(
  state: State,
  restored: State,
  defaults: State,
): State {
  const entries = Object.entries(state).map(([name, value]) => {
    const restoredValue: unknown = Reflect.get(restored, name);
    if (Array.isArray(value) && Array.isArray(restoredValue)) {
      return [name, mergeRecords(value, restoredValue)];
    }
    return [name, isDeepSubset(value, Reflect.get(defaults, name)) ? restoredValue : value];
  });
  return Object.fromEntries(entries);
}
