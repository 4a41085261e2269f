import { parseChoiceLabel } from '@Utils/Learning/Quiz/choices';
import { foldText } from '@Utils/text';

/** A number is a choice index. A term is the prompt of a table without a prompt column. */
export type ColumnRole =
  number | 'prompt' | 'term' | 'distractor' | 'answer' | 'explanation' | 'title';

/** One entry per column. A column without a role is ignored. */
export type ColumnRoles = (ColumnRole | undefined)[];

/** Patterns for header names in lower case, without spaces and punctuation. */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['prompt', /^(?:questions?(?:text)?|prompt)$/],
  ['term', /^(?:q|term|front|word|code|abbreviation)$/],
  ['distractor', /^(?:(?:incorrect|wrong)(?:answer|choice|option)?|distractor)[a-j1-9]?$/],
  ['answer', /^(?:(?:correct|right)(?:answer|choice|option)?|answers?(?:key)?|key|solution)$/],
  ['answer', /^(?:definition|meaning|back)$/],
  ['explanation', /^(?:(?:answer)?explanations?|rationale|feedback|notes?)$/],
  ['title', /^quiztitle$/],
];
/** Punctuation, and notes such as "(optional)" or "- max 120 characters". */
const IGNORED_HEADER_TEXT_PATTERN = /\([^()]*\)| [-–—] \S+ .*|[^a-z\d#]/g;
const CHOICE_HEADER_PATTERN = /^(?:choice|option|answer)?([a-j1-9])$/;
const UNLABELED_CHOICE_HEADER_PATTERN = /^(?:choice|option)s?$/;

function findRole(key: string): ColumnRole | undefined {
  const choiceLabel = CHOICE_HEADER_PATTERN.exec(key)?.[1];
  if (choiceLabel) return parseChoiceLabel(choiceLabel);
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

function findRoles(headerNames: string[]): ColumnRoles {
  let choiceIndex = 0;
  const roles = headerNames.map((name) => {
    const key = foldText(name).replace(IGNORED_HEADER_TEXT_PATTERN, '');
    return UNLABELED_CHOICE_HEADER_PATTERN.test(key) ? choiceIndex++ : findRole(key);
  });
  if (roles.includes('prompt')) return roles;
  return roles.map((role) => (role === 'term' ? 'prompt' : role));
}

/** Returns null unless `cells` name a prompt column and a column of choices or answers. */
export function parseHeader(cells: string[]): ColumnRoles | null {
  const roles = findRoles(cells);
  const choiceCount = roles.filter((role) => typeof role === 'number').length;
  if (!roles.includes('prompt')) return null;
  if (roles.includes('answer') || choiceCount > 1) return roles;
  // In "Q, A", the A stands for the answer.
  return roles.includes(0) ? roles.map((role) => (role === 0 ? 'answer' : role)) : null;
}

/** Without a header, a row is a prompt, its choices, and the answer in the last filled cell. */
export function inferRoles(cells: string[]): ColumnRoles {
  const answerColumnIndex = cells.findLastIndex(Boolean);
  return cells.map((_, index) => {
    if (index === 0) return 'prompt';
    return index === answerColumnIndex ? 'answer' : index - 1;
  });
}
