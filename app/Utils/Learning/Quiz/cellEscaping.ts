const FORMULA_PATTERN = /^[=+\-@\t\r']/;
const BOOLEAN_PATTERN = /^(?:true|false)$/i;
const DATE_WORD_PATTERN = /(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*|[ap]m/gi;
const NUMERIC_PATTERN = /^[\d\s.,:/%$€£()+eT-]+$/i;

/** True when a spreadsheet would read `text` as a formula, number, date, time or boolean. */
function needsEscaping(text: string): boolean {
  return (
    FORMULA_PATTERN.test(text) ||
    BOOLEAN_PATTERN.test(text) ||
    (/\d/.test(text) && NUMERIC_PATTERN.test(text.replace(DATE_WORD_PATTERN, '')))
  );
}

/** A leading apostrophe keeps "-RA" from becoming a formula and "1/2" from becoming a date. */
export function escapeCell(text: string): string {
  return needsEscaping(text) ? `'${text}` : text;
}

export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && needsEscaping(cell.slice(1)) ? cell.slice(1) : cell;
}
