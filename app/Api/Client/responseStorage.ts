import { hashKey } from '@tanstack/react-query';
import * as z from 'zod/mini';

import type { KeyValueStorage } from '@Services/StorageService';
import { parseJson } from '@Utils/json';

import type { QueryIdentity } from './serverQuery';

const INDEX_KEY = 'responseIndex';

const indexSchema = z.array(
  z.object({ key: z.string(), resource: z.string(), grid: z.optional(z.string()) }),
);

type IndexEntry = z.infer<typeof indexSchema>[number];

/** Keeps one storage item per response, so that a screen reads only the data that it shows. */
export interface ResponseStorage {
  readResponse: (identity: QueryIdentity) => unknown;
  /** Evicts the least recently written responses of the resource beyond `maxCount`. */
  writeResponse: (identity: QueryIdentity, data: unknown, maxCount: number) => void;
  removeResponses: (shouldRemove: (entry: IndexEntry) => boolean) => void;
}

export function createResponseStorage(storage: KeyValueStorage): ResponseStorage {
  function readIndex(): IndexEntry[] {
    return indexSchema.safeParse(parseJson(storage.getItem(INDEX_KEY))).data ?? [];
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
    const key = hashKey([identity]);
    const index = [{ key, resource, grid }, ...readIndex().filter((entry) => entry.key !== key)];
    storage.setItem(INDEX_KEY, JSON.stringify(index));
    storage.setItem(key, JSON.stringify(data));

    const evictedEntries = index.filter((entry) => entry.resource === resource).slice(maxCount);
    removeResponses((entry) => evictedEntries.some((evicted) => evicted.key === entry.key));
  }

  return {
    readResponse: (identity) => parseJson(storage.getItem(hashKey([identity]))),
    writeResponse,
    removeResponses,
  };
}
