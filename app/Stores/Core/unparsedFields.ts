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

function getRecordKey(record: unknown): unknown {
  const hasId = typeof record === 'object' && record !== null && 'id' in record;
  return hasId ? record.id : JSON.stringify(record);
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
      const keys = new Set(value.map(getRecordKey));
      return [name, [...value, ...restoredValue.filter((other) => !keys.has(getRecordKey(other)))]];
    }
    return [name, isDeepSubset(value, Reflect.get(defaults, name)) ? restoredValue : value];
  });
  return Object.fromEntries(entries);
}
