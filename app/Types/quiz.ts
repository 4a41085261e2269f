export type SourceKind = 'text' | 'photo' | 'file';

interface QuestionText {
  prompt: string;
  /** Empty when there is none. */
  explanation: string;
}

export interface ChoiceQuestion extends QuestionText {
  choices: string[];
  answerIndex: number;
}

export interface Flashcard extends QuestionText {
  answer: string;
}

export type QuestionContent = ChoiceQuestion | Flashcard;

export type Question = QuestionContent & { id: string; sourceKind: SourceKind };

export type QuestionProblem =
  | 'missingPrompt'
  | 'tooFewChoices'
  | 'tooManyChoices'
  | 'textTooLong'
  | 'missingAnswer'
  | 'emptyAnswer';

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

export interface Attempt {
  isCorrect: boolean;
  /** Undefined for a flashcard. */
  chosenIndex?: number;
}

/** The FSRS memory state of an answered question. Dates are local, as YYYY-MM-DD. */
export interface QuestionProgress {
  /** The question's ID. */
  id: string;
  stability: number;
  difficulty: number;
  reviewDate: string;
  dueDate: string;
  isMissed: boolean;
}

export interface RoundItem {
  /** The question's ID. */
  id: string;
  attempt?: Attempt;
}

export interface RunPosition {
  /** The current question, counted from 1. */
  number: number;
  questionCount: number;
}
