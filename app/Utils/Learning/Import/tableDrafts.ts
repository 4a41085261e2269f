import type { NumberedDraft } from '@Types/quiz';
import { buildChoices } from '@Utils/Learning/Quiz/choices';

import type { Table, TableRow } from './parseTable';
import { type ColumnRole, type ColumnRoles, inferRoles } from './tableColumns';

/** More than a question allows, so that a row with too many choices is reported. */
const CHOICE_COLUMN_COUNT = 10;
const FLASHCARD_NEIGHBOR_OFFSETS = [1, 2, 3, 4, 5, 6, 7, 8];

function readDraft(
  { rowNumber, cells, hasQuoteError }: TableRow,
  roles: ColumnRoles,
): NumberedDraft {
  const getCells = (role: ColumnRole): string[] =>
    cells.filter((_, index) => roles[index] === role);
  const [prompt = ''] = getCells('prompt');
  const [answerText = ''] = getCells('answer');
  const explanation = getCells('explanation').filter(Boolean).join('\n');
  const choices = Array.from(
    { length: CHOICE_COLUMN_COUNT },
    (_, index) => getCells(index)[0] ?? '',
  );
  const draft = { rowNumber, prompt, answerText, explanation, choices };

  if (hasQuoteError) return { ...draft, problem: 'unclosedQuote' };
  if (cells.slice(roles.length).some(Boolean)) return { ...draft, problem: 'extraCells' };
  if (!roles.includes('distractor')) return draft;

  const sortedChoices = [answerText, ...getCells('distractor')].sort();
  return { ...draft, choices: sortedChoices, markedIndex: sortedChoices.indexOf(answerText) };
}

/** Uses the answers of the following flashcards as distractors. */
function addFlashcardChoices(drafts: NumberedDraft[]): NumberedDraft[] {
  return drafts.map((draft, index) => {
    if (draft.answerText === '') return draft;
    const distractors = FLASHCARD_NEIGHBOR_OFFSETS.map(
      (offset) => drafts[(index + offset) % drafts.length]?.answerText ?? '',
    );
    const { choices, answerIndex } = buildChoices(draft.answerText, distractors);
    return { ...draft, choices, markedIndex: answerIndex };
  });
}

export function readTableDrafts({ roles, rows }: Table): NumberedDraft[] {
  const drafts = rows.map((row) => readDraft(row, roles ?? inferRoles(row.cells)));
  const hasChoices = drafts.some(({ choices }) => choices.some(Boolean));
  return hasChoices ? drafts : addFlashcardChoices(drafts);
}

export function readTableTitle({ roles, rows }: Table): string | undefined {
  return rows[0]?.cells.find((_, index) => roles?.[index] === 'title');
}
