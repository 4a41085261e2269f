import { decode } from 'html-entities';
import Papa from 'papaparse';
import striptags from 'striptags';

import type { Table, TableRow } from '@Types/quizImport';
import { unescapeCell } from '@Utils/Learning/Quiz/cellEscaping';

import { inferRoles, parseHeader } from './tableColumns';

/** By Anki's names, from the least to the most likely inside a sentence. */
const DELIMITERS: Record<string, string> = { tab: '\t', pipe: '|', semicolon: ';', comma: ',' };
/** An empty cell, a Markdown table rule or a code fence. */
const NO_CONTENT_PATTERN = /^(?::?-+:?|```\w*)?$/;
/** Matches a delimiter that is part of a sentence, a number or a list marker. */
const PROSE_PATTERN = /[,;](?: |$)|\d,\d{3}\b|^\s*(?:[-*•]|\(?(?:\d+|[a-h])[.)])?\t/gi;
/** Matches a quoted cell, a number such as 3,000, punctuation with its space, or a delimiter. */
const TOKEN_PATTERN = /(?<=^|[,;])(?:"[^"]*")+|\b\d{1,3},\d{3}\b|(?<!")[,;] |[,;]/gm;
const TERM_PATTERN = /^(?![-*•] )[^.)]{1,40}$/;
/** Matches an Anki directive, such as "#deck column:2". */
const DIRECTIVE_PATTERN = /^#(?:separator|html|columns|\w+ column):.*\n/gm;
const HTML_PATTERN = /^#html:true|<(?:br|div|b|i)\b[^<>]*>|&(?:nbsp|amp|lt|gt);/m;
const BLOCK_TAGS = ['br', 'div', 'p', 'li', 'tr', 'td'];

const countCells = ({ cells }: TableRow): number => cells.filter(Boolean).length;
const isSplit = (row: TableRow): boolean => countCells(row) > 1;

function parseRows(text: string, delimiter: string, isTableFile: boolean): TableRow[] {
  const config = { delimiter, newline: '\n', transform: (cell: string) => cell.trim() } as const;
  let { data, errors } = Papa.parse<string[]>(text, config);
  // Quizlet, Markdown and most TSV writers do not quote cells. `fastMode` reads quotes as text.
  if (errors.length > 0 && (!isTableFile || '\t|'.includes(delimiter)))
    ({ data, errors } = Papa.parse<string[]>(text, { ...config, fastMode: true }));
  const problems = new Map(errors.map(({ row }) => [row, 'unclosedQuote' as const]));
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells, problem: problems.get(index) }))
    .filter(({ cells }) => !cells.every((cell) => NO_CONTENT_PATTERN.test(cell)));
}

/** Quizlet does not quote punctuation. It is read as text if most rows then have two cells. */
function parseCardsOrRows(text: string, delimiter: string, isTableFile: boolean): TableRow[] {
  const rows = parseRows(text, delimiter, isTableFile);
  const cardText = text.replace(TOKEN_PATTERN, (token) => (token === delimiter ? '\0' : token));
  const cards = parseRows(cardText, '\0', isTableFile);
  const cardCount = cards.filter(({ cells }) => cells.length === 2).length;
  const hasWideHeader = (findHeader(cards)?.cells.length ?? 0) > 2;
  return !hasWideHeader && cardCount > rows.filter(isSplit).length / 2 ? cards : rows;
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

function convertHtml(html: string): string {
  // Without markers, 10<sup>3</sup> would become 103 and an image would disappear.
  const markedHtml = html.replaceAll('<sup', '^<sup').replaceAll('<img ', '[image]<img ');
  const escapedHtml = markedHtml.replace(/<(?![a-z/!])/gi, '&lt;');
  const text = decode(striptags(striptags(escapedHtml, BLOCK_TAGS), [], '\n'));
  return text.trim().replace(/\s+/g, (space) => (space.includes('\n') ? '\n' : ' '));
}

export function parseTable(fileText: string, isTableFile: boolean): Table | null {
  // Quizlet can separate cards with semicolons instead of line breaks.
  const isOneLine = /^[^;,\t\n]+[,\t][^;\n]+;.+\n?$/.test(fileText);
  const text = isOneLine ? fileText.replace(/;(?! )/g, '\n') : fileText;
  const directives = text.match(DIRECTIVE_PATTERN)?.join('').toLowerCase() ?? '';
  const readDirective = (name: string): string => directives.split(name)[1]?.split('\n')[0] ?? '';
  const detected = findDelimiter(text);
  const delimiter = DELIMITERS[readDirective('#separator:')] ?? detected.delimiter;
  const rows = (directives ? parseRows : parseCardsOrRows)(text, delimiter, isTableFile);
  const header = directives ? undefined : findHeader(rows);
  // Prose also has a space after a comma, but no short term in most lines.
  const terms = rows.filter((row) => isSplit(row) && TERM_PATTERN.test(row.cells[0] ?? ''));
  const rowCount = terms.length > rows.length * 0.7 ? terms.length : detected.rowCount;
  const isTable = isTableFile || header || rowCount > Math.max(1, rows.length / 10);
  const firstNote = rows.find(({ cells }) => cells.length > 1 && !cells[0]?.startsWith('#columns'));
  const firstRow = directives ? firstNote : (header ?? rows.find(isSplit));
  if (!isTable || !firstRow) return null;

  const titleRows = rows.splice(0, rows.indexOf(firstRow));
  const isHtml = !header && !directives.includes('#html:false') && HTML_PATTERN.test(text);
  for (const row of rows) row.cells = row.cells.map(isHtml ? convertHtml : unescapeCell);
  const columns = parseHeader(header?.cells ?? readDirective('#columns:').split(delimiter));
  const roles = columns?.roles ?? inferRoles(rows.filter(isSplit), delimiter, directives);
  return { ...columns, roles, delimiter, titleRows, rows, hasHeader: Boolean(header) };
}
