export type SourceKind = 'text' | 'photo' | 'file';

export interface QuestionContent {
  prompt: string;
  choices: string[];
  answerIndex: number;
  /** Empty when there is none. */
  explanation: string;
}

export interface Question extends QuestionContent {
  id: string;
  sourceKind: SourceKind;
}

export interface QuizContent {
  title: string;
  questions: QuestionContent[];
}

export interface QuizScore {
  correctCount: number;
  questionCount: number;
}

interface QuizMetadata {
  id: string;
  title: string;
  createdAt: string;
  lastScore: QuizScore | null;
}

export interface Quiz extends QuizMetadata {
  questions: Question[];
}

/** What the library shows without reading the questions. */
export interface QuizIndexEntry extends QuizMetadata {
  questionCount: number;
  /** The `getUnparsedCount` of the questions' store when the quiz was last opened. */
  unparsedCount: number;
}

export type ImportProblem =
  | 'unclosedQuote'
  | 'extraCells'
  | 'missingPrompt'
  | 'tooFewChoices'
  | 'tooManyChoices'
  | 'textTooLong'
  | 'missingAnswer'
  | 'unknownAnswer'
  | 'ambiguousAnswer';

/** A question as a file or a photo states it, before validation. */
export interface QuestionDraft extends Omit<QuestionContent, 'answerIndex'> {
  /** A choice's letter, number or text. */
  answerText: string;
  /** Set when the source marks the correct choice instead of naming it. */
  markedIndex?: number;
  problem?: ImportProblem;
}

export interface NumberedDraft extends QuestionDraft {
  /** The row of a table or the line of a text, counted from 1. */
  rowNumber: number;
}

/** A draft without `problem` is a valid question. */
export type ImportEntry = NumberedDraft & QuestionContent;

export interface ImportedQuiz {
  title: string;
  entries: ImportEntry[];
}
