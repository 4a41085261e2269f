import * as z from 'zod/mini';

import type { StorageService } from '@Services/StorageService';

import { getStore } from '../Core/store';
import { createRecordListSchema, type StoreDefinition } from '../Core/storeDefinition';
import { defineQuestionsStore, quizIndexStore, quizMetadataSchema } from './quizStores';

const schema = z.object({
  // The questions are copied unvalidated, so that their own store retains those that do not parse.
  quizzes: createRecordListSchema(
    z.extend(quizMetadataSchema, { questions: z.array(z.unknown()) }),
  ),
  isShuffled: z.catch(z.boolean(), false),
});

/** The single item in which release 1.0.0 stored every quiz. */
export const legacyQuizzesStore: StoreDefinition<z.infer<typeof schema>> = {
  key: 'quizzes',
  area: 'userData',
  version: 1,
  schema,
};

/**
 * Copies each legacy quiz to its own store and to the index, and deletes the originals only after
 * every write has succeeded. An existing copy is never overwritten, so a repeated call is safe.
 * After a rejected write, the stores hold the copies in memory.
 */
export function migrateLegacyQuizzes(storage: StorageService): void {
  const legacyStore = getStore(storage, legacyQuizzesStore);
  const { quizzes, isShuffled } = legacyStore.getState();
  if (quizzes.length === 0 && !isShuffled) return;

  const storedKeys = new Set(storage.userData.getKeys());
  let areQuestionsSaved = true;
  const copiedEntries = quizzes.map(({ questions, ...metadata }) => {
    const definition = defineQuestionsStore(metadata.id);
    const store = getStore(storage, definition);
    if (!storedKeys.has(definition.key)) {
      const isSaved = store.importItem(JSON.stringify({ version: 1, state: { questions } }));
      areQuestionsSaved &&= isSaved;
    }
    const questionCount = store.getState().questions.length;
    return { ...metadata, questionCount, unparsedCount: store.getUnparsedCount() };
  });

  const isIndexSaved = getStore(storage, quizIndexStore).setState((index) => {
    const indexedIds = new Set(index.entries.map(({ id }) => id));
    return {
      entries: [...index.entries, ...copiedEntries.filter(({ id }) => !indexedIds.has(id))],
      isShuffled: index.isShuffled || isShuffled,
    };
  });
  if (!areQuestionsSaved || !isIndexSaved) return;

  if (legacyStore.getUnparsedCount() === 0) legacyStore.removeState();
  else legacyStore.setState({ quizzes: [], isShuffled: false });
}
