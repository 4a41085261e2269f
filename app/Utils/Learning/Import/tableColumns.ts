import type { ColumnRole, Table, TableRow } from '@Types/quizImport';
import { parseChoiceLabel } from '@Utils/Learning/Quiz/choices';

/** Names in lower case, without punctuation. Of two columns for a role, the earlier pattern wins. */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  ['prompt', /^(?:questions?(?:text)?|prompt)$/],
  ['prompt', /^(?:q|term|front|word|code|abbreviation)$/],
  ['answer', /^(?:(?:correct|right)(?:answer|choice|option|letter)s?|answers?(?:key|letter)?)$/],
  ['answer', /^(?:(?:correct|answer)(?:index|number)?|key|solution)$/],
  ['answer', /^(?:definition|meaning|description|back)$/],
  ['title', /^quiztitle$/],
];
const MAX_COLUMN_COUNT = 100;
const EXPLANATION_PATTERN = /^(?:(?:answer|overall)?explanations?|rationale|feedback|notes?)$/;
const CHOICE_PATTERN = /^(?:answer)?(?:(?:choice|option)s?([a-j\d])?|([a-j\d]))(?:text)?$/;
const DISTRACTOR_PATTERN = /^(?:incorrect|wrong|distractor)(?:answer|choice|option)?[a-j\d]?$/;
/** Punctuation, and notes such as "(optional)" or "- max 120 characters". */
const IGNORED_TEXT_PATTERN = /\([^()]{2,}\)| [-–—] \S+ .*|[^a-z\d#]/g;

/** Returns null unless `cells` name an answer column, or a prompt column and choice columns. */
export function parseHeader(cells: string[]): Pick<Table, 'roles' | 'answerFormat'> | null {
  if (cells[0]?.endsWith('?') || cells.length > MAX_COLUMN_COUNT) return null;
  const names = cells.map((cell) => cell.toLowerCase().replace(IGNORED_TEXT_PATTERN, ''));
  const offset = names.some((name) => CHOICE_PATTERN.test(name) && name.endsWith('0')) ? 1 : 0;
  const roles: ColumnRole[] = [];
  for (const name of names) {
    const match = CHOICE_PATTERN.exec(name) ?? DISTRACTOR_PATTERN.exec(name);
    const label = match?.[1] ?? match?.[2];
    const index = label ? parseChoiceLabel(label) + offset : roles.filter(Number.isInteger).length;
    if (match && !roles.includes(index)) roles.push(index);
    else roles.push(EXPLANATION_PATTERN.test(name) ? 'explanation' : 'unused');
  }
  for (const [role, pattern] of HEADER_PATTERNS) {
    const index = names.findIndex((name) => pattern.test(name));
    if (index >= 0 && !roles.includes(role)) roles[index] = role;
  }
  // In "Q, A", the A stands for the answer.
  if (/^q(?:uestion)?a$/.test(names.join(''))) roles[names.indexOf('a')] = 'answer';
  // A prompt with another name precedes the recognized columns, or else is named by one word.
  const knownIndex = roles.findIndex((role) => role !== 'unused');
  const wordIndex = cells.findIndex((cell, index) => roles[index] === 'unused' && !/ /.test(cell));
  const index = knownIndex > 0 ? knownIndex - 1 : wordIndex;
  if (index >= 0 && roles.includes('answer') && !roles.includes('prompt')) roles[index] = 'prompt';
  if (!roles.includes('prompt') || (!roles.includes('answer') && !roles.includes(1))) return null;
  const hasDistractors = names.some((name) => DISTRACTOR_PATTERN.test(name));
  return { roles, answerFormat: hasDistractors ? 'extraChoice' : undefined };
}

/** True if the first cell is a number, or a topic before a question. */
function startsWithId({ cells: [first = '', second = '', third] }: TableRow): boolean {
  return Boolean(third) && (/^\d*$/.test(first) || /^\S.*\?$/.test(second));
}

/** True if the last of `cells` is the label or the text of a choice. */
export function endsWithAnswer(cells: string[]): boolean {
  const texts = cells.filter(Boolean).map((cell) => cell.toLowerCase());
  const answer = texts.pop() ?? '';
  return /^[a-f\d]$/.test(answer) || texts.includes(answer);
}

/** Without a header, a row is an optional ID, the prompt, any choices and the answer. */
export function inferRoles(rows: TableRow[], delimiter: string, directives: string): ColumnRole[] {
  const widths = new Set(rows.map(({ cells }) => cells.findLastIndex(Boolean) + 1));
  const indexes = [...Array(Math.max(2, ...widths)).keys()].slice(0, MAX_COLUMN_COUNT);
  // Anki names its metadata columns in directives such as "#deck column:2".
  const fields = indexes.filter((index) => !directives.includes(` column:${index + 1}\n`));
  if (!directives && rows.every(startsWithId)) fields.shift();
  const wideRows = rows
    .map(({ cells }) => cells.filter((cell, index) => cell && fields.includes(index)))
    .filter((cells) => cells.length > 3 && (!directives || endsWithAnswer(cells)));
  const hasChoices = wideRows.length > rows.length / 2;
  const roles: ColumnRole[] = ['prompt', ...(hasChoices ? fields.slice(2).keys() : []), 'answer'];
  // A comma that only some rows have can be text. Its cell gets no role, which flags the row.
  if (delimiter === ',' && !hasChoices && !directives) indexes.splice(Math.min(...widths));
  return indexes.map((index) => roles[fields.indexOf(index)] ?? 'unused');
}
