import { parseChoiceLabel } from '../choices';
import { foldText } from '../text';

/** A number is the index of the choice that the column holds. */
export type ColumnRole = number | 'prompt' | 'distractor' | 'answer' | 'explanation' | 'title';

/** One entry per column. A column without a role is ignored. */
export type ColumnRoles = (ColumnRole | undefined)[];

/** Patterns for header names in lower case, without spaces and punctuation. */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['prompt', /^(?:questions?(?:text)?|prompt|q|term|front)$/],
  ['distractor', /^(?:(?:incorrect|wrong)(?:answer|choice|option)?|distractor)[a-j1-9]?$/],
  ['answer', /^(?:(?:correct|right)(?:answer|choice|option)?|answers?(?:key)?|key|solution)$/],
  ['answer', /^(?:definition|meaning|back)$/],
  ['explanation', /^(?:explanations?|rationale|feedback|notes?)$/],
  ['title', /^quiztitle$/],
];
const CHOICE_HEADER_PATTERN = /^(?:choice|option|answer)?([a-j1-9])$/;

function findRole(headerName: string): ColumnRole | undefined {
  const key = foldText(headerName).replace(/\([^()]*\)|[^a-z\d#]/g, '');
  const choiceLabel = CHOICE_HEADER_PATTERN.exec(key)?.[1];
  if (choiceLabel) return parseChoiceLabel(choiceLabel);
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

/** Returns null unless `cells` name a prompt column and a column of choices or answers. */
export function parseHeader(cells: string[]): ColumnRoles | null {
  const roles = cells.map(findRole);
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
