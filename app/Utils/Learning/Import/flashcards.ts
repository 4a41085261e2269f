import type { QuestionDraft, Table, TableRow } from '@Types/quizImport';

/** Captures the hidden text of an Anki cloze deletion, such as "{{c1::hail::hint}}". */
const CLOZE_PATTERN = /\{\{c\d+::([^{}]*?)(?:::[^{}:]*)?\}\}/g;

/** The second field of a cloze note is a comment, not its answer. */
export function convertCloze(draft: QuestionDraft): QuestionDraft {
  if (!/\{\{c\d+::/.test(draft.prompt)) return draft;
  const answerText = [...draft.prompt.matchAll(CLOZE_PATTERN)].map((match) => match[1]).join('\n');
  const explanation = `${draft.answerText}\n${draft.explanation}`.trim();
  return { ...draft, prompt: draft.prompt.replace(CLOZE_PATTERN, '[…]'), answerText, explanation };
}

export function isTermTable({ roles, hasHeader }: Table): boolean {
  return roles.length === 2 && (roles[0] === 'prompt' || !hasHeader);
}

/** Returns the index of the first cell after a delimiter that is not punctuation, or -1. */
export function findDefinitionIndex({ cells }: TableRow, delimiter: string): number {
  return cells.findIndex((cell, index) => {
    const previous = cells[index - 1] ?? '';
    const isNumber = /^\d{3}\b/.test(cell) && /\b\d{1,3}$/.test(previous);
    const isPunctuation = isNumber || (cell.startsWith(' ') && !previous.endsWith('?'));
    return index > 0 && cell !== '' && !(isPunctuation && ',;'.includes(delimiter));
  });
}

/** Returns rows of a term and a definition. Flags a row that is punctuated unlike the others. */
export function joinCells(rows: TableRow[], { delimiter, hasHeader }: Table): TableRow[] {
  const indexes = rows.map((row) => findDefinitionIndex(row, delimiter));
  const cardCount = rows.filter(({ cells }) => cells[1]).length;
  const isSpaced = indexes.filter((index) => index > 0).length <= cardCount / 2;
  return rows.map((row, rowIndex) => {
    if (row.cells.length === 1 || row.problem) return row;
    const index = indexes[rowIndex] ?? -1;
    const parts = row.cells.slice(0, row.cells.findLastIndex(Boolean) + 1);
    const cells = [parts.splice(0, Math.max(1, index)).join(delimiter), parts.join(delimiter)];
    const isAmbiguous = isSpaced ? index > 1 : index < 0 && parts.length > 0 && !hasHeader;
    return { ...row, cells, problem: isAmbiguous ? 'ambiguousDelimiter' : undefined };
  });
}

/** Merges each line without a delimiter into the next term or the previous definition. */
export function joinLines(rows: TableRow[], { multilineField = 'definition' }: Table): TableRow[] {
  const cards: TableRow[] = [];
  for (const row of rows) {
    const [text, ...definition] = row.cells;
    const card = cards.at(-1);
    if (multilineField === 'term' && card?.cells.length === 1) {
      card.cells = [`${card.cells[0]}\n${text}`, ...definition];
      card.problem = row.problem;
    } else if (multilineField === 'definition' && card && row.cells.length === 1 && !row.problem) {
      card.cells[1] += `\n${text}`;
    } else cards.push({ ...row, cells: [...row.cells] });
  }
  return cards;
}
