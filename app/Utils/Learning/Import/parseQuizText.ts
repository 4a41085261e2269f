import { MAX_QUESTION_COUNT, MAX_QUIZ_TITLE_LENGTH } from '@Constants/learningLimits';
import type { ImportedQuiz } from '@Types/quiz';
import { normalizeText, truncateText } from '@Utils/text';

import { parseQuestionList } from './parseQuestionList';
import { cleanLine, hasChoiceMarker, NUMBER_PATTERN } from './parseQuestionText';
import { parseTableWithHeader, parseTableWithoutHeader } from './parseTable';
import { resolveAnswers } from './resolveAnswers';
import { readTableDrafts, readTableTitle } from './tableDrafts';

const TABLE_NAME_PATTERN = /\.[ct]sv$/i;
const SAMPLE_LINE_COUNT = 20;

export type ParsedQuizText =
  | ({ kind: 'questions' } & ImportedQuiz)
  | { kind: 'text'; title: string; text: string }
  | { kind: 'failure'; failure: 'emptyFile' | 'tooManyQuestions' };

/** A word processor also puts a tab after the number, letter or bullet of a list item. */
function isTabSeparatedRow(line: string): boolean {
  return /\S\t/.test(line) && !NUMBER_PATTERN.test(line) && !hasChoiceMarker(cleanLine(line));
}

/** Flashcard apps export tab-separated text files. Anki starts them with "#" directives. */
function isTabSeparated(text: string): boolean {
  const lines = text.split('\n', SAMPLE_LINE_COUNT).filter((line) => /^[^#]/.test(line));
  return lines.length > 1 && lines.every(isTabSeparatedRow);
}

export function parseQuizText(fileText: string, fileName: string): ParsedQuizText {
  const text = normalizeText(fileText);
  const isTableFile = TABLE_NAME_PATTERN.test(fileName) || isTabSeparated(text);
  const table = parseTableWithHeader(text) ?? (isTableFile ? parseTableWithoutHeader(text) : null);
  if (text.trim() === '' || table?.rows.length === 0) {
    return { kind: 'failure', failure: 'emptyFile' };
  }

  const fullTitle = (table && readTableTitle(table)) || fileName.replace(/\.\w+$/, '');
  const title = truncateText(fullTitle.normalize(), MAX_QUIZ_TITLE_LENGTH).trim();
  const drafts = table ? readTableDrafts(table) : parseQuestionList(text);
  if (!table && drafts.every(({ choices }) => choices.length === 0)) {
    return { kind: 'text', title, text: text.trim() };
  }
  if (drafts.length > MAX_QUESTION_COUNT) return { kind: 'failure', failure: 'tooManyQuestions' };
  return { kind: 'questions', title, entries: resolveAnswers(drafts) };
}
