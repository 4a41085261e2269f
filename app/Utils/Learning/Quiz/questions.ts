import type { Flashcard, Question, QuestionContent } from '@Types/quiz';
import { foldText } from '@Utils/text';

export const QUESTION_KINDS = ['choices', 'flashcard'] as const;

export type QuestionKind = (typeof QUESTION_KINDS)[number];

export function isFlashcard(question: QuestionContent): question is Flashcard {
  return 'answer' in question;
}

export function getQuestionKind(question: QuestionContent | undefined): QuestionKind {
  return question && isFlashcard(question) ? 'flashcard' : 'choices';
}

export function getAnswerText(question: QuestionContent): string {
  return isFlashcard(question) ? question.answer : (question.choices[question.answerIndex] ?? '');
}

/** Returns the choices, or the answer of a flashcard. */
export function listAnswerTexts(question: QuestionContent): string[] {
  return isFlashcard(question) ? [question.answer] : question.choices;
}

/** Returns the questions whose prompt and answers contain every word of `query`. */
export function searchQuestions(questions: Question[], query: string): Question[] {
  if (query === '') return questions;
  const words = foldText(query).split(' ');
  return questions.filter((question) => {
    const text = foldText([question.prompt, ...listAnswerTexts(question)].join(' '));
    return words.every((word) => text.includes(word));
  });
}

/** Ignores empty choices, case and surrounding spaces. */
export function hasIdenticalChoices(choices: string[]): boolean {
  const keys = choices.map((choice) => choice.trim().toLowerCase()).filter(Boolean);
  return new Set(keys).size < keys.length;
}

function serializeQuestion(question: Question): string {
  return JSON.stringify([
    question.id,
    question.prompt,
    getAnswerText(question),
    listAnswerTexts(question),
  ]);
}

/** Ignores the order and the explanations, which do not affect a score. */
export function haveSameQuestions(first: Question[], second: Question[]): boolean {
  if (first.length !== second.length) return false;
  const firstKeys = new Set(first.map(serializeQuestion));
  return second.every((question) => firstKeys.has(serializeQuestion(question)));
}

/** Returns the IDs of the questions that are in both lists with the same answer. */
export function listUnchangedAnswerIds(previous: Question[], current: Question[]): string[] {
  const previousAnswers = new Map(
    previous.map((question) => [question.id, getAnswerText(question)]),
  );
  return current
    .filter((question) => previousAnswers.get(question.id) === getAnswerText(question))
    .map(({ id }) => id);
}
