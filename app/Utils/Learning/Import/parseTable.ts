import Papa from 'papaparse';

import { MAX_QUESTION_COUNT } from '@Constants/learningLimits';
import { unescapeCell } from '@Utils/Learning/Quiz/cellEscaping';

import { type ColumnRoles, parseHeader } from './tableColumns';

/** From the least to the most likely inside a sentence. */
const DELIMITERS = ['\t', '|', ';', ','];
/** Markdown tables and most TSV writers do not quote cells. */
const UNQUOTED_DELIMITERS = ['\t', '|'];
const SAMPLE_LENGTH = 16_384;
/** An empty cell, a Markdown table rule or a code fence. */
const NO_CONTENT_PATTERN = /^(?::?-+:?|```\w*)?$/;

export interface TableRow {
  rowNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

export interface Table {
  /** Null when the table has no header row. */
  roles: ColumnRoles | null;
  rows: TableRow[];
}

/** Returns the rows that have content. Parsing stops at the first row past the limit. */
function collectRows(
  text: string,
  config: Pick<Papa.ParseConfig, 'delimiter' | 'fastMode'>,
  firstRowNumber: number,
): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    ...config,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const cells = data.map((cell) => cell.trim());
      if (rowNumber < firstRowNumber || cells.every((cell) => NO_CONTENT_PATTERN.test(cell)))
        return;
      rows.push({ rowNumber, cells: cells.map(unescapeCell), hasQuoteError: errors.length > 0 });
      if (rows.length > MAX_QUESTION_COUNT) parser.abort();
    },
  });
  return rows;
}

function parseRows(text: string, delimiter: string, firstRowNumber: number): TableRow[] {
  const rows = collectRows(text, { delimiter }, firstRowNumber);
  const hasLiteralQuotes =
    UNQUOTED_DELIMITERS.includes(delimiter) && rows.some((row) => row.hasQuoteError);
  // With `fastMode`, a quotation mark is an ordinary character.
  return hasLiteralQuotes ? collectRows(text, { delimiter, fastMode: true }, firstRowNumber) : rows;
}

function parseSampleRows(text: string, delimiter: string): TableRow[] {
  return parseRows(text.slice(0, SAMPLE_LENGTH), delimiter, 1);
}

/** Derives the delimiter from the header, because Papa Parse misdetects it after a title row. */
export function parseTableWithHeader(text: string): Table | null {
  // The earliest header is used, because a cell can contain a table with another delimiter.
  const [header] = DELIMITERS.flatMap((delimiter) => {
    const row = parseSampleRows(text, delimiter).find(({ cells }) => parseHeader(cells));
    return row ? [{ ...row, delimiter }] : [];
  }).sort((first, second) => first.rowNumber - second.rowNumber);
  if (!header) return null;
  const { cells, delimiter, rowNumber } = header;
  return { roles: parseHeader(cells), rows: parseRows(text, delimiter, rowNumber + 1) };
}

const hasSeveralCells = ({ cells }: TableRow): boolean => cells.filter(Boolean).length > 1;

/** Drops a first column that numbers the rows. The first row can be an unrecognized header. */
function dropNumberColumn(rows: TableRow[]): TableRow[] {
  const isNumbered = [0, 1].some((offset) => {
    const matches = rows.map(({ cells }, index) => Number(cells[0]) === index + offset);
    return matches.slice(1).every(Boolean) && matches.filter(Boolean).length > 1;
  });
  const shortenedRows = rows.map((row) => ({ ...row, cells: row.cells.slice(1) }));
  // With only one other column, the numbers are the prompts of flashcards.
  return isNumbered && shortenedRows.slice(1).some(hasSeveralCells) ? shortenedRows : rows;
}

/** Uses the delimiter that splits the most rows. Unsplit rows above the table are its title. */
export function parseTableWithoutHeader(text: string): Table | null {
  const [best] = DELIMITERS.map((delimiter) => ({
    delimiter,
    splitRows: parseSampleRows(text, delimiter).filter(hasSeveralCells),
  })).sort((first, second) => second.splitRows.length - first.splitRows.length);
  const firstRow = best?.splitRows[0];
  if (!firstRow) return null;
  return {
    roles: null,
    rows: dropNumberColumn(parseRows(text, best.delimiter, firstRow.rowNumber)),
  };
}
