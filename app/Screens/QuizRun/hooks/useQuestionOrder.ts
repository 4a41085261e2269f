import { useStoreState } from '@Contexts/useStore';
import { quizIndexStore } from '@Stores/Learning/quizStores';

function shuffleItems<Item>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, sortKey: Math.random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

/** Applies the Shuffle setting. Choices keep their order, because "Both A and C" refers to it. */
export function useQuestionOrder(): <Item>(questions: Item[]) => Item[] {
  const isShuffled = useStoreState(quizIndexStore, (state) => state.isShuffled);
  return (questions) => (isShuffled ? shuffleItems(questions) : questions);
}
