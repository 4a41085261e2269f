import Papa from 'papaparse';

import { unescapeCell } from '../cellEscaping';
import { type ColumnRoles, parseHeader } from './tableColumns';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LENGTH = 16_384;
const MARKDOWN_RULE_PATTERN = /^(?::?-+:?)?$/;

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

/** Returns the rows that have content. */
function parseRows(text: string, delimiter: string): TableRow[] {
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  const errorRowIndexes = new Set(errors.map((error) => error.row));
  return data.flatMap((rawCells, index) => {
    const cells = rawCells.map((cell) => cell.trim());
    if (cells.every((cell) => MARKDOWN_RULE_PATTERN.test(cell))) return [];
    const hasQuoteError = errorRowIndexes.has(index);
    return [{ rowNumber: index + 1, cells: cells.map(unescapeCell), hasQuoteError }];
  });
}

/** The header identifies the delimiter: the library's guess is wrong after a title row. */
export function parseTableWithHeader(text: string): Table | null {
  for (const delimiter of DELIMITERS) {
    for (const header of parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter)) {
      const roles = parseHeader(header.cells);
      if (!roles) continue;
      const rows = parseRows(text, delimiter).filter((row) => row.rowNumber > header.rowNumber);
      return { roles, rows };
    }
  }
  return null;
}

export function parseTableWithoutHeader(text: string): Table | null {
  const { meta } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' });
  const rows = parseRows(text, meta.delimiter);
  // A row with a single cell above the table is its title.
  const firstIndex = rows.findIndex(({ cells }) => cells.filter(Boolean).length > 1);
  return firstIndex < 0 ? null : { roles: null, rows: rows.slice(firstIndex) };
}
