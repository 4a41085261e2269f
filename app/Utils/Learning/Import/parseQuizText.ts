import { MAX_QUESTION_COUNT, MAX_QUIZ_TITLE_LENGTH } from '@Constants/learningLimits';
import type { ImportedQuiz } from '@Types/quizImport';
import { normalizeText, truncateText } from '@Utils/text';

import { parseQuestionList } from './parseQuestionList';
import { parseTable } from './parseTable';
import { readDrafts } from './tableDrafts';
import { findExceededLimit, type LimitFailure } from './textLimits';

export type ParsedQuizText =
  | ({ kind: 'questions' } & ImportedQuiz)
  | { kind: 'text'; title: string; text: string }
  | { kind: 'failure'; failure: LimitFailure | 'emptyFile' | 'tooManyQuestions' };

/** Several lines of a listed question can contain a delimiter, so an answer outweighs 10 rows. */
function parseSource(text: string, fileName: string): ImportedQuiz['source'] | null {
  const isTableFile = /\.[ct]sv$/i.test(fileName) || text.includes('#separator:');
  const table = parseTable(text, isTableFile);
  if (table && isTableFile) return table;
  const list = parseQuestionList(text);
  const answered = list.drafts.filter((draft) => draft.answerText || draft.markedIndex != null);
  if (answered.length > (table?.rows.filter(({ cells }) => cells[1]).length ?? 0) / 10) return list;
  // Notes also contain bulleted and numbered lists.
  const isQuiz = /\bb[.)] /i.test(text) || list.drafts.some(({ prompt }) => prompt.includes('?'));
  if (!table && isQuiz && list.drafts.length > 0) return list;
  // Without another delimiter, a dash after a short term is one.
  return table ?? parseTable(text.replace(/^(\S.{0,39}?) [-–—] /gm, '$1\t'), false);
}

export function parseQuizText(fileText: string, fileName: string): ParsedQuizText {
  const failure = findExceededLimit(fileText);
  if (failure) return { kind: 'failure', failure };
  const text = normalizeText(fileText);
  const source = parseSource(text, fileName);
  const table = source && 'rows' in source ? source : null;
  const tableTitle = table?.rows[1]?.cells[table.roles.indexOf('title')];
  const fullTitle = tableTitle || fileName.replace(/\.\w+$/, '').normalize();
  const title = truncateText(fullTitle, MAX_QUIZ_TITLE_LENGTH).trim();
  if (!source && text.trim() !== '') return { kind: 'text', title, text: text.trim() };

  const draftCount = source ? readDrafts(source).drafts.length : 0;
  if (!source || draftCount === 0) return { kind: 'failure', failure: 'emptyFile' };
  if (draftCount > MAX_QUESTION_COUNT) return { kind: 'failure', failure: 'tooManyQuestions' };
  return { kind: 'questions', title, source };
}
