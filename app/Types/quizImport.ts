import type { QuestionContent, QuestionProblem } from './quiz';

export type ImportProblem =
  | QuestionProblem
  | 'unclosedQuote'
  | 'extraCells'
  | 'ambiguousPrompt'
  | 'severalAnswers'
  | 'unorderedChoices'
  | 'unknownAnswer'
  | 'ambiguousAnswer';

/** With `extraChoice`, the answer is the correct choice and the listed choices are all wrong. */
export type AnswerFormat = 'letter' | 'text' | 'numberFrom1' | 'numberFrom0' | 'extraChoice';

/** A question as a file or a photo states it, before its answer is resolved. */
export interface QuestionDraft {
  /** The row of a table or the line of a text, counted from 1. */
  rowNumber: number;
  prompt: string;
  /** Indexed by label, so it can contain empty strings. */
  choices: string[];
  answerText: string;
  explanation: string;
  /** Set when the source marks one choice as correct. */
  markedIndex?: number;
  /** True when the source labels the choices 1, 2 and so on. */
  hasNumberedChoices?: boolean;
  problem?: ImportProblem;
}

export interface SourceLine {
  rowNumber: number;
  text: string;
}

/** Every line with content, except a table's header, is in a draft or in `unusedLines`. */
export interface DraftList {
  drafts: QuestionDraft[];
  unusedLines: SourceLine[];
}

/** A number is a choice index. */
export type ColumnRole = number | 'prompt' | 'answer' | 'explanation' | 'title' | 'unused';

export interface TableRow {
  rowNumber: number;
  cells: string[];
  problem?: ImportProblem;
}

/** The user can change `hasHeader`, `roles` and `multilineField`. */
export interface Table {
  delimiter: string;
  /** The rows above the table. */
  titleRows: TableRow[];
  rows: TableRow[];
  /** Whether the first of `rows` names the columns. */
  hasHeader: boolean;
  roles: ColumnRole[];
  /** The field that a line without a delimiter belongs to. Undefined until the user has chosen. */
  multilineField?: 'term' | 'definition' | 'none';
  /** Set when the header states it. */
  answerFormat?: AnswerFormat;
}

export interface ImportedQuiz {
  title: string;
  source: Table | DraftList;
}

/** Without `problem`, `question` is valid. */
export interface ImportEntry extends Pick<QuestionDraft, 'rowNumber' | 'answerText' | 'problem'> {
  question: QuestionContent;
}

/** The questions that the user corrected in the review, by row number. */
export type ImportCorrections = Partial<Record<number, QuestionContent>>;
