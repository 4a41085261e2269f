import { foldText } from '../text';

export type ColumnRole = 'prompt' | 'choice' | 'distractor' | 'answer' | 'explanation' | 'title';

/** One entry per column. A column without a role is ignored. */
export type ColumnRoles = (ColumnRole | undefined)[];

/** Patterns for header names in lower case, without spaces and punctuation. */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['prompt', /^(?:questions?(?:text)?|prompt|q|term|front)$/],
  ['choice', /^(?:choice|option|answer)?[a-j1-9]$/],
  ['distractor', /^(?:(?:incorrect|wrong)(?:answer|choice|option)?|distractor)[a-j1-9]?$/],
  ['answer', /^(?:(?:correct|right)(?:answer|choice|option)?|answers?(?:key)?|key|solution)$/],
  ['answer', /^(?:definition|meaning|back)$/],
  ['explanation', /^(?:explanations?|rationale|feedback|notes?)$/],
  ['title', /^quiztitle$/],
];

function findRole(headerName: string): ColumnRole | undefined {
  const key = foldText(headerName).replace(/\([^()]*\)|[^a-z\d#]/g, '');
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(key))?.[0];
}

/** Returns null unless `cells` name a prompt column and a column of choices or answers. */
export function parseHeader(cells: string[]): ColumnRoles | null {
  const roles = cells.map(findRole);
  const choiceCount = roles.filter((role) => role === 'choice').length;
  if (!roles.includes('prompt')) return null;
  if (roles.includes('answer') || choiceCount > 1) return roles;
  // In "Q, A", the A stands for the answer.
  return choiceCount === 1 ? roles.map((role) => (role === 'choice' ? 'answer' : role)) : null;
}

/** Without a header, a row is a prompt, its choices, and the answer in the last filled cell. */
export function inferRoles(cells: string[]): ColumnRoles {
  const answerColumnIndex = cells.findLastIndex(Boolean);
  return cells.map((_, index) => {
    if (index === 0) return 'prompt';
    return index === answerColumnIndex ? 'answer' : 'choice';
  });
}
