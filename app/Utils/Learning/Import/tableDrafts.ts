import type { ColumnRole, DraftList, QuestionDraft, Table, TableRow } from '@Types/quizImport';

import { flagMissingChoices } from './resolveAnswers';
import { endsWithAnswer } from './tableColumns';

/** More than a question allows, so that a row with too many choices is reported. */
const CHOICE_INDEXES = [...Array(10).keys()];
/** Captures the hidden text of an Anki cloze deletion, such as "{{c1::hail::hint}}". */
const CLOZE_PATTERN = /\{\{c\d+::([^{}]*?)(?:::[^{}:]*)?\}\}/g;

/** The second field of a cloze note is a comment, not its answer. */
function convertCloze(draft: QuestionDraft): QuestionDraft {
  if (!/\{\{c\d+::/.test(draft.prompt)) return draft;
  const answerText = [...draft.prompt.matchAll(CLOZE_PATTERN)].map((match) => match[1]).join('\n');
  const explanation = `${draft.answerText}\n${draft.explanation}`.trim();
  return { ...draft, prompt: draft.prompt.replace(CLOZE_PATTERN, '[…]'), answerText, explanation };
}

function readDraft({ roles, hasHeader }: Table, row: TableRow): QuestionDraft {
  const readCells = (role?: ColumnRole): string[] =>
    row.cells.filter((cell, index) => cell && roles[index] === role);
  const choices = CHOICE_INDEXES.map((index) => row.cells[roles.indexOf(index)] ?? '');
  let answerText = readCells('answer').join();
  // Without a header, a row with fewer choices has its answer in an earlier column.
  if (answerText === '' && !hasHeader && roles.at(-1) === 'answer' && endsWithAnswer(choices))
    answerText = choices.splice(choices.findLastIndex(Boolean)).join('');
  const extraCells = readCells(undefined);
  const explanation = [...readCells('explanation'), ...extraCells].join('\n');
  const prompt = readCells('prompt').join();
  const problem = row.problem ?? (extraCells.length > 0 ? 'extraCells' : undefined);
  return { rowNumber: row.rowNumber, prompt, choices, answerText, explanation, problem };
}

export const isTermTable = (table: Table): boolean => table.roles.length === 2 && !table.hasHeader;

/** Merges each line without a delimiter into the next term or the previous definition. */
function joinLines(rows: TableRow[], { multilineField = 'definition' }: Table): TableRow[] {
  const cards: TableRow[] = [];
  for (const row of rows) {
    const card = cards.at(-1);
    const line = { term: card, definition: row, none: undefined }[multilineField];
    if (card && line?.cells.length === 1 && !row.problem) {
      card.cells.push(`${card.cells.pop()}\n${row.cells[0]}`, ...row.cells.slice(1));
    } else cards.push({ ...row, cells: [...row.cells] });
  }
  return cards;
}

export function readDrafts(source: Table | DraftList): DraftList {
  if ('drafts' in source) return source;
  const { roles, delimiter, hasHeader, multilineField } = source;
  const titleRows = isTermTable(source) && multilineField === 'term' ? [] : source.titleRows;
  let rows = [...source.titleRows, ...source.rows].slice(titleRows.length + (hasHeader ? 1 : 0));
  if (isTermTable(source)) rows = joinLines(rows, source);
  const drafts = rows.map((row) => convertCloze(readDraft(source, row)));
  const unusedLines = titleRows.map((row) => ({ ...row, text: row.cells.join(delimiter) }));
  // Only an export has a title column, and its flashcards can have any answer.
  const canHaveChoices = roles.length > 2 && !roles.includes('title');
  return { drafts: canHaveChoices ? flagMissingChoices(drafts) : drafts, unusedLines };
}
