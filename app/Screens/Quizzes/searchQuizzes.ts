import type { Quiz } from '@Types/quiz';
import { foldText } from '@Utils/text';

// Folding thousands of prompts again on each keystroke would make typing lag.
const searchTexts = new WeakMap<Quiz, string>();

function getSearchText(quiz: Quiz): string {
  const searchText =
    searchTexts.get(quiz) ??
    foldText([quiz.title, ...quiz.questions.map(({ prompt }) => prompt)].join(' '));
  searchTexts.set(quiz, searchText);
  return searchText;
}

/** Returns the quizzes whose title or prompts contain every word of `query`. */
export function searchQuizzes(quizzes: Quiz[], query: string): Quiz[] {
  const words = foldText(query).split(' ').filter(Boolean);
  return quizzes.filter((quiz) => words.every((word) => getSearchText(quiz).includes(word)));
}
