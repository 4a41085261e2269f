import Papa from 'papaparse';

import type { Table, TableRow } from '@Types/quizImport';

import { findDefinitionIndex } from './flashcards';
import { countCells, inferRoles, parseHeader } from './tableColumns';

/** By Anki's names, from the least to the most likely inside a sentence. */
const DELIMITERS: Record<string, string> = { tab: '\t', pipe: '|', semicolon: ';', comma: ',' };
const SAMPLE_LENGTH = 16_384;
/** An empty cell, a Markdown table rule or a code fence. */
const NO_CONTENT_PATTERN = /^(?::?-+:?|```\w*)?$/;
const LIST_MARKER_PATTERN = /^\s*(?:[-*•]|\(?(?:\d+|[a-h])[.)])\s*$/i;
const TERM_PATTERN = /^(?!\s*[-*•] )[^.)]{1,40}$/;
/** Matches up to the end of the directives, such as "#deck column:2". */
const ANKI_PATTERN = /^(?:.*\n)*?#(?:separator|html|columns|\w+ column):.*\n(?:#.*\n)*/;
const HTML_PATTERN = /^#html:true|<(?:br|div|b|i)\b[^<>]*>|&(?:nbsp|amp|lt|gt);/m;

function parseRows(text: string, delimiter: string, isTableFile: boolean): TableRow[] {
  const config = { delimiter, newline: '\n' } as const;
  let { data, errors } = Papa.parse<string[]>(text, config);
  // Quizlet, Markdown and most TSV writers do not quote cells. `fastMode` reads quotes as text.
  if (errors.length > 0 && (!isTableFile || '\t|'.includes(delimiter)))
    ({ data, errors } = Papa.parse<string[]>(text, { ...config, fastMode: true }));
  const problems = new Map(errors.map(({ row }) => [row, 'unclosedQuote' as const]));
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells, problem: problems.get(index) }))
    .filter(({ cells }) => !cells.every((cell) => NO_CONTENT_PATTERN.test(cell.trim())));
}

/** A row that resembles a header is data if a row above it has as many cells. */
function findHeader(rows: TableRow[]): TableRow | undefined {
  let maxCellCount = 1;
  return rows.find((row) => {
    if (countCells(row) <= maxCellCount) return false;
    maxCellCount = countCells(row);
    return parseHeader(row.cells);
  });
}

function isDataRow(row: TableRow, delimiter: string): boolean {
  return findDefinitionIndex(row, delimiter) > 0 && !LIST_MARKER_PATTERN.test(row.cells[0] ?? '');
}

/** The library's detection fails on title rows and on definitions of several lines. */
function findDelimiter(sample: string, isTableFile: boolean): string | undefined {
  const scores = Object.values(DELIMITERS).map((delimiter) => {
    const rows = sample.includes(delimiter) ? parseRows(sample, delimiter, isTableFile) : [];
    const header = findHeader(rows);
    // The earliest header outranks any count, because a cell can contain another table.
    if (header) return 2 * SAMPLE_LENGTH - header.rowNumber;
    const splitRows = rows.filter((row) => countCells(row) > 1);
    const dataCount = splitRows.filter((row) => isDataRow(row, delimiter)).length;
    // Prose also has a space after a comma, but no short term in most lines.
    const termCount = splitRows.filter(({ cells }) => TERM_PATTERN.test(cells[0] ?? '')).length;
    const isTable =
      dataCount > Math.max(1, rows.length / 10) || termCount > Math.max(1, rows.length * 0.7);
    return isTable || isTableFile ? splitRows.length + dataCount : 0;
  });
  return Object.values(DELIMITERS)[scores.indexOf(Math.max(1, ...scores))];
}

export function parseTable(fileText: string, isTableFile: boolean): Table | null {
  // Quizlet can separate cards with semicolons instead of line breaks.
  const isOneLine = /^[^;,\t\n]+[,\t][^;\n]+;.+\n?$/.test(fileText);
  const text = isOneLine ? fileText.replace(/;(?! )/g, '\n') : fileText;
  const sample = text.slice(0, SAMPLE_LENGTH);
  const directives = ANKI_PATTERN.exec(sample)?.[0].toLowerCase() ?? '';
  const readDirective = (name: string): string => directives.split(name)[1]?.split('\n')[0] ?? '';
  const delimiter = DELIMITERS[readDirective('#separator:')] ?? findDelimiter(sample, isTableFile);
  if (!delimiter) return null;

  const rows = parseRows(text, delimiter, isTableFile);
  const header = directives ? undefined : findHeader(rows);
  const minRowNumber = header?.rowNumber ?? directives.split('\n').length;
  const startIndex = rows.findIndex((row) => row.rowNumber >= minRowNumber && countCells(row) > 1);
  if (startIndex < 0) return null;
  const titleRows = rows.splice(0, startIndex);
  const columns = parseHeader(header?.cells ?? readDirective('#columns:').split(delimiter));
  const roles = columns?.roles ?? inferRoles(rows, delimiter, directives);
  const isHtml = !header && !directives.includes('#html:false') && HTML_PATTERN.test(sample);
  return { ...columns, roles, delimiter, isHtml, titleRows, rows, hasHeader: Boolean(header) };
}
