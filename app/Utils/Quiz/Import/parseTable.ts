import Papa from 'papaparse';

import { MAX_QUESTION_COUNT } from '@Constants/learningLimits';

import { unescapeCell } from '../cellEscaping';
import { type ColumnRoles, parseHeader } from './tableColumns';

/** From the least to the most likely inside a sentence. */
const DELIMITERS = ['\t', '|', ';', ','];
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
function parseRows(text: string, delimiter: string, firstRowNumber: number): TableRow[] {
  const rows: TableRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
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

function parseSampleRows(text: string, delimiter: string): TableRow[] {
  return parseRows(text.slice(0, SAMPLE_LENGTH), delimiter, 1);
}

/** The header identifies the delimiter: the library's guess is wrong after a title row. */
export function parseTableWithHeader(text: string): Table | null {
  for (const delimiter of DELIMITERS) {
    for (const { cells, rowNumber } of parseSampleRows(text, delimiter)) {
      const roles = parseHeader(cells);
      if (roles) return { roles, rows: parseRows(text, delimiter, rowNumber + 1) };
    }
  }
  return null;
}

const hasSeveralCells = ({ cells }: TableRow): boolean => cells.filter(Boolean).length > 1;

/** Uses the delimiter that splits the most rows. Unsplit rows above the table are its title. */
export function parseTableWithoutHeader(text: string): Table | null {
  const [best] = DELIMITERS.map((delimiter) => ({
    delimiter,
    splitRows: parseSampleRows(text, delimiter).filter(hasSeveralCells),
  })).sort((first, second) => second.splitRows.length - first.splitRows.length);
  const firstRow = best?.splitRows[0];
  if (!firstRow) return null;
  return { roles: null, rows: parseRows(text, best.delimiter, firstRow.rowNumber) };
}
