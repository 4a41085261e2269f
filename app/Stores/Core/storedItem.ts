/** The stored form of a state: `{ version, state, unparsedTexts? }` as JSON. */

import * as z from 'zod/mini';

import { parseJson } from '@Utils/json';

import type { StoreDefinition } from './storeDefinition';
import {
  isSameRecord,
  listRecords,
  listUnparsedFields,
  mergeRestoredFields,
} from './unparsedFields';

export interface StoredItem<State> {
  version: number;
  state: State;
  /** Stored items that do not parse, each holding one record or field, or a whole state. */
  unparsedTexts: string[];
}

const envelopeSchema = z.looseObject({
  version: z.number(),
  state: z.optional(z.looseObject({})),
  unparsedTexts: z.catch(z.array(z.string()), []),
});

/** Returns the fields of `text` in the current version, or undefined if that is not possible. */
function readFields(text: string, definition: StoreDefinition<object>): object | undefined {
  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  if (!envelope || envelope.version > definition.version) return undefined;
  if (envelope.version === definition.version) return envelope.state;
  try {
    // Version 1 of `widgetTravel` has its fields beside `version`.
    return definition.migrateState?.(envelope.state ?? envelope, envelope.version);
  } catch {
    return undefined;
  }
}

/** Never throws or loses data: what does not parse is returned in `unparsedTexts`. */
export function parseStoredItem<State extends object>(
  text: string | null,
  definition: StoreDefinition<State>,
): StoredItem<State> {
  const { area, schema, version } = definition;
  const fields = text === null ? {} : readFields(text, definition);
  let state = schema.parse(fields ?? {});
  // Retained values of the `location` area would be a position history.
  if (text === null || area !== 'userData') return { version, state, unparsedTexts: [] };

  const envelope = envelopeSchema.safeParse(parseJson(text)).data;
  const itemVersion = envelope?.version ?? version;
  if (!fields) return { version: itemVersion, state, unparsedTexts: [text] };

  const unparsedTexts = listUnparsedFields(fields, state, schema).map((unparsedState) =>
    JSON.stringify({ version, state: unparsedState }),
  );
  for (const unparsedText of envelope?.unparsedTexts ?? []) {
    const restored = parseStoredItem(unparsedText, definition);
    unparsedTexts.push(...restored.unparsedTexts);
    if (!restored.unparsedTexts.includes(unparsedText)) {
      state = mergeRestoredFields(state, restored.state, schema.parse({}));
    }
  }
  return { version: itemVersion, state, unparsedTexts };
}

/** Returns the record in `unparsedText` if it parses in part, such as without an unknown field. */
function findPartialRecord(unparsedText: string, definition: StoreDefinition<object>): unknown {
  return listRecords(definition.schema.parse(readFields(unparsedText, definition) ?? {}))[0];
}

/** Excludes partly parsed records, which are in the state. */
export function countMissingValues(
  { unparsedTexts }: StoredItem<object>,
  definition: StoreDefinition<object>,
): number {
  return unparsedTexts.filter((text) => findPartialRecord(text, definition) === undefined).length;
}

/** Drops the originals of partly parsed records that `state` deletes, so that they cannot return. */
export function replaceItemState<State extends object>(
  item: StoredItem<State>,
  state: State,
  definition: StoreDefinition<State>,
): StoredItem<State> {
  const unparsedTexts = item.unparsedTexts.filter((text) => {
    const original = findPartialRecord(text, definition);
    return (
      original === undefined || listRecords(state).some((record) => isSameRecord(record, original))
    );
  });
  return { version: item.version, state, unparsedTexts };
}

export function serializeStoredItem({ version, state, unparsedTexts }: StoredItem<object>): string {
  return JSON.stringify({ version, state, ...(unparsedTexts.length > 0 && { unparsedTexts }) });
}
