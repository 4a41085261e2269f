import Papa from 'papaparse';

import type { Table, TableRow } from '@Types/quizImport';

import { countCells, inferRoles, parseHeader } from './tableColumns';

/** By Anki's names, from the least to the most likely inside a sentence. */
const DELIMITERS: Record<string, string> = { tab: '\t', pipe: '|', semicolon: ';', comma: ',' };
/** An empty cell, a Markdown table rule or a code fence. */
const NO_CONTENT_PATTERN = /^(?::?-+:?|```\w*)?$/;
/** Matches a delimiter that is part of a sentence, a number or a list marker. */
const PROSE_PATTERN = /[,;](?: |$)|\d,\d{3}\b|^\s*(?:[-*•]|\(?(?:\d+|[a-h])[.)])?\t/gi;
const TERM_PATTERN = /^(?!\s*[-*•] )[^.)]{1,40}$/;
/** Matches an Anki directive, such as "#deck column:2". */
const DIRECTIVE_PATTERN = /^#(?:separator|html|columns|\w+ column):.*\n/gm;
const HTML_PATTERN = /^#html:true|<(?:br|div|b|i)\b[^<>]*>|&(?:nbsp|amp|lt|gt);/m;

const isSplit = (row: TableRow): boolean =>
  countCells(row) > 1 && !row.cells[0]?.startsWith('#columns:');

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

/** Joins the cells around a comma or semicolon that precedes a space or is inside a number. */
function joinPunctuation(row: TableRow, delimiter: string): TableRow {
  const cells = row.cells.slice(0, 1);
  let isNumber = false;
  for (const [index, cell] of row.cells.slice(1).entries()) {
    // A number has one comma at most, because "100,200,300" can be three choices.
    isNumber = !isNumber && /^\d{3}\b/.test(cell) && /\b\d{1,3}$/.test(row.cells[index] ?? '');
    cells.push(isNumber || cell.startsWith(' ') ? cells.pop() + delimiter + cell : cell);
  }
  return { ...row, cells };
}

/** Quizlet does not quote punctuation. It is joined if that leaves most rows with two cells. */
function joinCardCells(rows: TableRow[], delimiter: string): TableRow[] {
  const cards = ',;'.includes(delimiter) ? rows.map((row) => joinPunctuation(row, delimiter)) : [];
  const cardCount = cards.filter(({ cells }) => cells.length === 2).length;
  return cardCount > rows.filter(isSplit).length / 2 ? cards : rows;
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

/** Papa's detection fails on title rows and on definitions of several lines. */
function findDelimiter(text: string): { delimiter: string; rowCount: number } {
  const lines = text.replace(/"[^"]*"/g, '_').split('\n');
  const candidates = Object.values(DELIMITERS).map((delimiter) => {
    const matches = lines.filter((line) => line.includes(delimiter));
    const rows = matches.filter((line) => line.replace(PROSE_PATTERN, '').includes(delimiter));
    return { delimiter, rowCount: rows.length, score: 10 * rows.length + matches.length };
  });
  return candidates.reduce((best, other) => (other.score > best.score ? other : best));
}

export function parseTable(fileText: string, isTableFile: boolean): Table | null {
  // Quizlet can separate cards with semicolons instead of line breaks.
  const isOneLine = /^[^;,\t\n]+[,\t][^;\n]+;.+\n?$/.test(fileText);
  const text = isOneLine ? fileText.replace(/;(?! )/g, '\n') : fileText;
  const directives = text.match(DIRECTIVE_PATTERN)?.join('').toLowerCase() ?? '';
  const readDirective = (name: string): string => directives.split(name)[1]?.split('\n')[0] ?? '';
  const detected = findDelimiter(text);
  const delimiter = DELIMITERS[readDirective('#separator:')] ?? detected.delimiter;
  const parsedRows = parseRows(text, delimiter, isTableFile);
  const rows = directives ? parsedRows : joinCardCells(parsedRows, delimiter);
  const header = directives ? undefined : findHeader(rows);
  // Prose also has a space after a comma, but no short term in most lines.
  const terms = rows.filter((row) => isSplit(row) && TERM_PATTERN.test(row.cells[0] ?? ''));
  const rowCount = terms.length > rows.length * 0.7 ? terms.length : detected.rowCount;
  const isTable = isTableFile || header || rowCount > Math.max(1, rows.length / 10);
  const firstRow = header ?? rows.find(isSplit);
  if (!isTable || !firstRow) return null;

  const titleRows = rows.splice(0, rows.indexOf(firstRow));
  const columns = parseHeader(header?.cells ?? readDirective('#columns:').split(delimiter));
  const roles = columns?.roles ?? inferRoles(rows.filter(isSplit), delimiter, directives);
  const isHtml = !header && !directives.includes('#html:false') && HTML_PATTERN.test(text);
  return { ...columns, roles, delimiter, isHtml, titleRows, rows, hasHeader: Boolean(header) };
}
