import Papa from 'papaparse';

import type { Table, TableRow } from '@Types/quizImport';

import { countCells, inferRoles, parseHeader } from './tableColumns';

/** By Anki's names, from the least to the most likely inside a sentence. */
const DELIMITERS: Record<string, string> = { tab: '\t', pipe: '|', semicolon: ';', comma: ',' };
const SAMPLE_LENGTH = 16_384;
/** An empty cell, a Markdown table rule or a code fence. */
const NO_CONTENT_PATTERN = /^(?::?-+:?|```\w*)?$/;
const LIST_MARKER_PATTERN = /^\s*(?:[-*•]|\(?(?:\d+|[a-h])[.)])(?: |$)/i;
const PROSE_PATTERN = /^[^,]*(?:, |\d,\d{3})/;
const ANKI_PATTERN = /^(?:```.*)?\s*#(?:separator:(.*)|html:.*)\n(?:#.*\n)*/;
const HTML_PATTERN = /^#html:true|<(?:br|div|b|i)\b[^<>]*>|&nbsp;/m;

function parseRows(text: string, delimiter: string, fastMode?: true): TableRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n', fastMode });
  // Markdown and most TSV writers do not quote cells. `fastMode` reads a quotation mark as text.
  if (errors.length > 0 && '\t|'.includes(delimiter)) return parseRows(text, delimiter, true);
  const errorRows = new Set(errors.map(({ row }) => row));
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells, hasQuoteError: errorRows.has(index) }))
    .filter(({ cells }) => !cells.every((cell) => NO_CONTENT_PATTERN.test(cell.trim())));
}

/** A row that resembles a header is data if a row above it has as many cells. */
function findHeader(rows: TableRow[]): TableRow | undefined {
  const index = rows.findIndex(parseHeader);
  const widths = rows.slice(0, index + 1).map(countCells);
  return widths.indexOf(Math.max(...widths)) === index ? rows[index] : undefined;
}

/** In prose a space follows a comma, and in a list a tab follows the marker. */
function isDataRow(row: TableRow, delimiter: string): boolean {
  const isProse = ',;'.includes(delimiter) && PROSE_PATTERN.test(row.cells.join());
  return countCells(row) > 1 && !isProse && !LIST_MARKER_PATTERN.test(row.cells[0] ?? '');
}

/** The library's detection fails on title rows and on definitions of several lines. */
function findDelimiter(sample: string, isTableFile: boolean): string | undefined {
  const scores = Object.values(DELIMITERS).map((delimiter) => {
    const rows = parseRows(sample, delimiter);
    const header = findHeader(rows);
    // The earliest header outranks any count, because a cell can contain another table.
    if (header) return 2 * SAMPLE_LENGTH - header.rowNumber;
    const dataCount = rows.filter((row) => isDataRow(row, delimiter)).length;
    const splitCount = isTableFile ? rows.filter((row) => countCells(row) > 1).length : 0;
    return splitCount + (dataCount > Math.max(1, rows.length / 10) ? dataCount : 0);
  });
  return Object.values(DELIMITERS)[scores.indexOf(Math.max(1, ...scores))];
}

export function parseTable(fileText: string, isTableFile: boolean): Table | null {
  // Quizlet can separate cards with semicolons instead of line breaks.
  const isOneLine = /^[^;,\t\n]+[,\t][^;\n]+;.+\n?$/.test(fileText);
  const text = isOneLine ? fileText.replace(/;(?! )/g, '\n') : fileText;
  const sample = text.slice(0, SAMPLE_LENGTH);
  const [directives = '', name = ''] = ANKI_PATTERN.exec(sample) ?? [];
  const delimiter = DELIMITERS[name.toLowerCase()] ?? findDelimiter(sample, isTableFile);
  if (!delimiter) return null;

  const header = directives ? undefined : findHeader(parseRows(sample, delimiter));
  const minRowNumber = header?.rowNumber ?? directives.split('\n').length;
  const rows = parseRows(text, delimiter);
  const startIndex = rows.findIndex((row) => row.rowNumber >= minRowNumber && countCells(row) > 1);
  if (startIndex < 0) return null;
  const titleRows = rows.splice(0, startIndex);
  const columns = header && parseHeader(header);
  const roles = columns?.roles ?? inferRoles(rows, delimiter, directives);
  const isHtml = !header && !directives.includes('#html:false') && HTML_PATTERN.test(sample);
  return { ...columns, roles, delimiter, isHtml, titleRows, rows, hasHeader: Boolean(header) };
}
