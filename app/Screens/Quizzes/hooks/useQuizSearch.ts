import { useIsFocused } from '@react-navigation/native';

import { useQuizLibrary } from '@Hooks/Learning/useQuizLibrary';
import type { QuizLibrary } from '@Stores/Learning/quizLibrary';
import type { Question, QuizIndexEntry } from '@Types/quiz';
import { foldText } from '@Utils/text';

const foldedPrompts = new WeakMap<Question[], string>();

function getSearchText(entry: QuizIndexEntry, library: QuizLibrary): string {
  const questions = library.readQuestions(entry.id);
  const prompts =
    foldedPrompts.get(questions) ?? foldText(questions.map(({ prompt }) => prompt).join(' '));
  foldedPrompts.set(questions, prompts);
  return `${foldText(entry.title)} ${prompts}`;
}

/**
 * Returns the entries whose title or prompts contain every word of `query`. An empty `query` reads
 * no questions.
 */
export function useQuizSearch(entries: QuizIndexEntry[], query: string): QuizIndexEntry[] {
  const library = useQuizLibrary();
  // Renders again on return from the editor, because an edited prompt does not change `entries`.
  useIsFocused();
  const words = foldText(query).split(' ').filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter((entry) => {
    const searchText = getSearchText(entry, library);
    return words.every((word) => searchText.includes(word));
  });
}
