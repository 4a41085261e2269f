import type { AnswerFormat, DraftList, ImportEntry } from '@Types/quizImport';
import { parseQuizText } from '@Utils/Learning/Import/parseQuizText';
import { detectAnswerFormat, resolveAnswer } from '@Utils/Learning/Import/resolveAnswers';
import { readDrafts } from '@Utils/Learning/Import/tableDrafts';
import { getAnswerText } from '@Utils/Learning/Quiz/questions';

/** Returns what the review shows for a file, after the user has chosen `chosenFormat`. */
export function importText(
  text: string,
  fileName: string,
  chosenFormat?: AnswerFormat,
): DraftList & { entries: ImportEntry[] } {
  const result = parseQuizText(text, fileName);
  if (result.kind !== 'questions') throw new Error(`Expected questions, got ${result.kind}`);
  const { drafts, unusedLines } = readDrafts(result.source);
  const headerFormat = 'rows' in result.source ? result.source.answerFormat : undefined;
  const format = chosenFormat ?? headerFormat ?? detectAnswerFormat(drafts).format;
  return { drafts, unusedLines, entries: drafts.map((draft) => resolveAnswer(draft, format)) };
}

/** Returns each entry's question, with its problem. */
export function importQuestions(text: string, fileName: string): object[] {
  return importText(text, fileName).entries.map(({ question, problem }) => ({
    ...question,
    problem,
  }));
}

/** Returns each entry's problem, or else the text of its answer. */
export function importAnswers(text: string, fileName: string, format?: AnswerFormat): string[] {
  const { entries } = importText(text, fileName, format);
  return entries.map(({ question, problem }) => problem ?? getAnswerText(question));
}
