import { useMemo, useState } from 'react';

import type { AnswerFormat, DraftList, ImportedQuiz, ImportEntry, Table } from '@Types/quizImport';
import { detectAnswerFormat, resolveAnswer } from '@Utils/Learning/Import/resolveAnswers';
import { isTermTable, readDrafts } from '@Utils/Learning/Import/tableDrafts';

import { type Column, listColumns } from '../columns';

export interface ImportReview extends DraftList {
  entries: ImportEntry[];
  /** Undefined for a list of questions. */
  table: Table | undefined;
  columns: Column[];
  /** Undefined if no single format fits the file and the user has chosen none. */
  format: AnswerFormat | undefined;
  /** The formats that the user has to choose from. Empty if there is nothing to ask. */
  undecidedFormats: AnswerFormat[];
  /** The first line without a delimiter in a table of terms. */
  undelimitedLine: string | undefined;
  /** While true, `entries` is empty. */
  isMultilineUndecided: boolean;
  /** True while a question about the whole file is unanswered. */
  isUndecided: boolean;
  hasChanges: boolean;
  changeTable: (table: Table) => void;
  chooseFormat: (format: AnswerFormat) => void;
}

export const isUnresolved = ({ problem }: ImportEntry): boolean =>
  problem === 'ambiguousAnswer' || problem === 'unknownAnswer';

function findUndelimitedLine(table: Table | undefined): string | undefined {
  if (!table || !isTermTable(table)) return undefined;
  return table.rows.find(({ cells, problem }) => cells.length === 1 && !problem)?.cells[0];
}

/** Reads `initialSource` again whenever the user changes the table's layout or the answer format. */
export function useImportReview(initialSource: ImportedQuiz['source']): ImportReview {
  const [source, setSource] = useState(initialSource);
  const [chosenFormat, setChosenFormat] = useState<AnswerFormat>();

  const reading = useMemo(() => {
    const table = 'rows' in source ? source : undefined;
    const list = readDrafts(source);
    const detection = detectAnswerFormat(list.drafts);
    const format = chosenFormat ?? table?.answerFormat ?? detection.format;
    const undelimitedLine = findUndelimitedLine(table);
    const isMultilineUndecided = undelimitedLine !== undefined && !table?.multilineField;
    const entries = isMultilineUndecided
      ? []
      : list.drafts.map((draft) => resolveAnswer(draft, format));
    const unresolvedRowNumbers = new Set(
      entries.filter(isUnresolved).map(({ rowNumber }) => rowNumber),
    );
    const unresolvedDrafts = list.drafts.filter(({ rowNumber }) =>
      unresolvedRowNumbers.has(rowNumber),
    );
    const undecidedFormats = detection.candidates.filter(
      (candidate) =>
        !format && unresolvedDrafts.some((draft) => !isUnresolved(resolveAnswer(draft, candidate))),
    );
    return {
      ...list,
      table,
      columns: table ? listColumns(table) : [],
      format,
      entries,
      undecidedFormats,
      undelimitedLine,
      isMultilineUndecided,
      isUndecided: isMultilineUndecided || undecidedFormats.length > 0,
    };
  }, [chosenFormat, source]);

  return {
    ...reading,
    hasChanges: source !== initialSource || chosenFormat !== undefined,
    chooseFormat: setChosenFormat,
    changeTable: (table) => {
      const isSameAnswerColumn =
        table.roles.indexOf('answer') === reading.table?.roles.indexOf('answer');
      if (!isSameAnswerColumn) setChosenFormat(undefined);
      setSource(table);
    },
  };
}
