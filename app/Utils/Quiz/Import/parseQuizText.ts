import { MAX_QUESTION_COUNT, MAX_QUIZ_TITLE_LENGTH } from '@Constants/learningLimits';
import type { ImportedQuiz } from '@Types/quiz';

import { normalizeText, truncateText } from '../../text';
import { parseQuestionList } from './parseQuestionList';
import { parseTableWithHeader, parseTableWithoutHeader } from './parseTable';
import { resolveAnswers } from './resolveAnswers';
import { readTableDrafts, readTableTitle } from './tableDrafts';

const TABLE_NAME_PATTERN = /\.[ct]sv$/i;

export type ParsedQuizText =
  | ({ kind: 'questions' } & ImportedQuiz)
  | { kind: 'text'; title: string; text: string }
  | { kind: 'failure'; failure: 'emptyFile' | 'tooManyQuestions' };

export function parseQuizText(fileText: string, fileName: string): ParsedQuizText {
  const text = normalizeText(fileText);
  const table =
    parseTableWithHeader(text) ??
    (TABLE_NAME_PATTERN.test(fileName) ? parseTableWithoutHeader(text) : null);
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
