import { hashKey } from '@tanstack/react-query';
import * as z from 'zod/mini';

import type { KeyValueStorage } from '@Services/StorageService';
import { parseJson } from '@Utils/json';

import type { QueryIdentity } from './serverQuery';
import { getStoredResourceSchema } from './storedResources';

const INDEX_KEY = 'responseIndex';

/** Replaces `grid` in the key of a response for a grid point that the device has left. */
const LAST_LOCATION_GRID = 'last-location';

const indexSchema = z.array(
  z.object({ key: z.string(), resource: z.string(), grid: z.optional(z.string()) }),
);

type IndexEntry = z.infer<typeof indexSchema>[number];

/** Keeps one storage item per response, so that a screen reads only the data that it shows. */
export interface ResponseStorage {
  /** Adds the defaults of absent fields. Returns undefined if the item does not match its schema. */
  readResponse: (identity: QueryIdentity) => unknown;
  /** Returns the last-location response that substitutes for the one with `key`. */
  readLastLocationResponse: (key: string) => unknown;
  /**
   * Removes the last-location response that `data` replaces, and evicts the least recently written
   * responses of the resource beyond `maxCount`.
   */
  writeResponse: (identity: QueryIdentity, data: unknown, maxCount: number) => void;
  /** Copies the responses of `fromGrid` that `toGrid` lacks, as last-location responses. */
  carryOverResponses: (fromGrid: string, toGrid: string) => void;
  removeResponses: (shouldRemove: (entry: IndexEntry) => boolean) => void;
}

export const getResponseKey = (identity: QueryIdentity): string => hashKey([identity]);

const parseIdentity = (key: string): QueryIdentity => JSON.parse(key)[0];

function getLastLocationIdentity(key: string): QueryIdentity {
  return { ...parseIdentity(key), grid: LAST_LOCATION_GRID };
}

/** Equal for responses that differ only by location. `stationId` is the nearest station's. */
function getLocationIndependentKey({ key }: IndexEntry): string {
  return getResponseKey({ ...parseIdentity(key), grid: undefined, stationId: undefined });
}

function hasEquivalentEntry(entries: IndexEntry[], entry: IndexEntry): boolean {
  return entries.map(getLocationIndependentKey).includes(getLocationIndependentKey(entry));
}

export function isLastLocationEntry({ key }: IndexEntry): boolean {
  return parseIdentity(key).grid === LAST_LOCATION_GRID;
}

export function createResponseStorage(storage: KeyValueStorage): ResponseStorage {
  function readIndex(): IndexEntry[] {
    return indexSchema.safeParse(parseJson(storage.getItem(INDEX_KEY))).data ?? [];
  }

  /** Returns the new index. */
  function writeItem(entry: IndexEntry, text: string): IndexEntry[] {
    const index = [entry, ...readIndex().filter(({ key }) => key !== entry.key)];
    storage.setItem(INDEX_KEY, JSON.stringify(index));
    storage.setItem(entry.key, text);
    return index;
  }

  function readResponse(identity: QueryIdentity): unknown {
    const schema = getStoredResourceSchema(identity.resource);
    const text = storage.getItem(getResponseKey(identity));
    return text === null ? undefined : schema.safeParse(parseJson(text)).data;
  }

  function removeResponses(shouldRemove: (entry: IndexEntry) => boolean): void {
    const index = readIndex();
    const removedEntries = index.filter(shouldRemove);
    if (removedEntries.length === 0) return;
    storage.setItem(INDEX_KEY, JSON.stringify(index.filter((entry) => !shouldRemove(entry))));
    removedEntries.forEach((entry) => storage.removeItem(entry.key));
  }

  function writeResponse(identity: QueryIdentity, data: unknown, maxCount: number): void {
    const { resource, grid } = identity;
    const newEntry = { key: getResponseKey(identity), resource, grid };
    const index = writeItem(newEntry, JSON.stringify(data));
    const resourceEntries = index.filter((entry) => entry.resource === resource);
    const replacedEntries = resourceEntries.filter(
      (entry) =>
        entry.grid === grid && isLastLocationEntry(entry) && hasEquivalentEntry([newEntry], entry),
    );
    const evictedEntries = resourceEntries
      .filter((entry) => !replacedEntries.includes(entry))
      .slice(maxCount);
    const removedKeys = [...replacedEntries, ...evictedEntries].map(({ key }) => key);
    // Parsing the index costs more than most responses, so it is read again only for a removal.
    if (removedKeys.length > 0) removeResponses(({ key }) => removedKeys.includes(key));
  }

  function carryOverResponses(fromGrid: string, toGrid: string): void {
    const index = readIndex();
    const targetEntries = index.filter(({ grid }) => grid === toGrid);
    // Only a place from search results has `elevationM`.
    const sourceEntries = index.filter(
      ({ grid, key }) => grid === fromGrid && parseIdentity(key).elevationM === undefined,
    );
    for (const entry of sourceEntries) {
      const text = storage.getItem(entry.key);
      if (text === null || hasEquivalentEntry(targetEntries, entry)) continue;
      const key = getResponseKey(getLastLocationIdentity(entry.key));
      writeItem({ ...entry, key, grid: toGrid }, text);
      targetEntries.push(entry);
    }
  }

  return {
    readResponse,
    readLastLocationResponse: (key) => readResponse(getLastLocationIdentity(key)),
    writeResponse,
    carryOverResponses,
    removeResponses,
  };
}
