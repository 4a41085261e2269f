import type { Store } from '../Core/store';
import type { StoreDefinition } from '../Core/storeDefinition';
import { defineProgressStore, defineRoundStore } from './quizStores';

export type StoreGetter = <State extends object>(
  definition: StoreDefinition<State>,
) => Store<State>;

/** Removes every question other than `questionIds` from the progress and the unfinished round. */
export function retainStudyData(
  getStore: StoreGetter,
  quizId: string,
  questionIds: string[],
): void {
  const retainedIds = new Set(questionIds);
  const isRetained = ({ id }: { id: string }): boolean => retainedIds.has(id);

  const progressStore = getStore(defineProgressStore(quizId));
  const { records } = progressStore.getState();
  if (!records.every(isRetained)) progressStore.setState({ records: records.filter(isRetained) });

  const roundStore = getStore(defineRoundStore(quizId));
  const { items } = roundStore.getState();
  if (!items.every(isRetained)) roundStore.setState({ items: items.filter(isRetained) });
}

/** Removes the progress and the unfinished round. Returns a function that restores them. */
export function removeStudyData(getStore: StoreGetter, quizId: string): () => void {
  const stores = [getStore(defineProgressStore(quizId)), getStore(defineRoundStore(quizId))];
  const backups = stores.map((store) => ({ store, text: store.exportItem() }));
  stores.forEach((store) => store.removeState());
  return () => backups.forEach(({ store, text }) => store.importItem(text));
}
