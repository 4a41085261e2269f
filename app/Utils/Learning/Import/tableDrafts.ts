import { decode } from 'html-entities';
import striptags from 'striptags';

import type { ColumnRole, DraftList, QuestionDraft, Table, TableRow } from '@Types/quizImport';
import { unescapeCell } from '@Utils/Learning/Quiz/cellEscaping';

import { convertCloze, isTermTable, joinCells, joinLines } from './flashcards';
import { flagMissingChoices } from './resolveAnswers';
import { endsWithAnswer } from './tableColumns';

/** More than a question allows, so that a row with too many choices is reported. */
const CHOICE_INDEXES = [...Array(10).keys()];
const BLOCK_TAGS = ['br', 'div', 'p', 'li', 'tr', 'td'];

function convertHtml(html: string): string {
  // Without markers, 10<sup>3</sup> would become 103 and an image would disappear.
  const markedHtml = html.replaceAll('<sup', '^<sup').replaceAll('<img ', '[image]<img ');
  const escapedHtml = markedHtml.replace(/<(?![a-z/!])/gi, '&lt;');
  const text = decode(striptags(striptags(escapedHtml, BLOCK_TAGS), [], '\n'));
  return text.replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '));
}

export function readCell({ isHtml }: Table, cell = ''): string {
  return cell && unescapeCell((isHtml ? convertHtml(cell) : cell).trim());
}

function readDraft(table: Table, row: TableRow): QuestionDraft {
  const { roles, hasHeader } = table;
  const readCells = (role?: ColumnRole): string[] =>
    row.cells.filter((_, index) => roles[index] === role).map((cell) => readCell(table, cell));
  const choices = CHOICE_INDEXES.map((index) => readCell(table, row.cells[roles.indexOf(index)]));
  let answerText = readCells('answer').join();
  // Without a header, a row with fewer choices has its answer in an earlier column.
  if (answerText === '' && !hasHeader && roles.at(-1) === 'answer' && endsWithAnswer(row))
    answerText = choices.splice(choices.findLastIndex(Boolean)).join('');
  const extraCells = readCells(undefined).filter(Boolean);
  const explanation = [...readCells('explanation').filter(Boolean), ...extraCells].join('\n');
  const prompt = readCells('prompt').join();
  const problem = row.problem ?? (extraCells.length > 0 ? 'extraCells' : undefined);
  return convertCloze({
    rowNumber: row.rowNumber,
    prompt,
    choices,
    answerText,
    explanation,
    problem,
  });
}

export function readDrafts(source: Table | DraftList): DraftList {
  if ('drafts' in source) return source;
  const { roles, delimiter, hasHeader, multilineField } = source;
  const isMultiline = isTermTable(source) && !hasHeader;
  const titleRows = isMultiline && multilineField === 'term' ? [] : source.titleRows;
  let rows = [...source.titleRows, ...source.rows].slice(titleRows.length + (hasHeader ? 1 : 0));
  if (isTermTable(source)) rows = joinCells(rows, source);
  if (isMultiline) rows = joinLines(rows, source);
  const drafts = rows.map((row) => readDraft(source, row));
  const unusedLines = titleRows.map((row) => ({ ...row, text: row.cells.join(delimiter) }));
  // Only an export has a title column, and its flashcards can have any answer.
  const canHaveChoices = roles.length > 2 && !roles.includes('title');
  return { drafts: canHaveChoices ? flagMissingChoices(drafts) : drafts, unusedLines };
}
