import Papa from 'papaparse';

import { MAX_CHOICE_COUNT } from '@Constants/learningLimits';
import type { CsvFile } from '@Services/ShareService';
import type { QuestionContent, QuizContent } from '@Types/quiz';
import { truncateText } from '@Utils/text';

import { escapeCell } from './cellEscaping';
import { getChoiceLetter } from './choices';
import { isFlashcard } from './questions';

// A file name has at most 255 bytes, and a character has at most 4.
const MAX_BASE_NAME_LENGTH = 60;

const CHOICE_COLUMNS = Array.from(
  { length: MAX_CHOICE_COUNT },
  (_, index) => `Choice ${getChoiceLetter(index)}`,
);
const COLUMNS = ['Question', ...CHOICE_COLUMNS, 'Answer', 'Explanation', 'Quiz title'];

function buildFileName(title: string): string {
  const baseName = title.replace(/[\\/:*?"<>|#%.\s]+/g, ' ').trim() || 'Quiz';
  return `${truncateText(baseName, MAX_BASE_NAME_LENGTH)}.csv`;
}

/** Returns the cells of the choice columns and the answer column. */
function buildAnswerCells(question: QuestionContent): string[] {
  if (isFlashcard(question)) return [...CHOICE_COLUMNS.map(() => ''), question.answer];
  return [
    ...CHOICE_COLUMNS.map((_, index) => question.choices[index] ?? ''),
    // A column name is unambiguous even when the choices are themselves letters or numbers.
    CHOICE_COLUMNS[question.answerIndex] ?? '',
  ];
}

export function exportQuiz({ title, questions }: QuizContent): CsvFile {
  const rows = questions.map((question) =>
    [question.prompt, ...buildAnswerCells(question), question.explanation, title].map(escapeCell),
  );
  return {
    name: buildFileName(title),
    // Excel reads UTF-8 only after a byte order mark.
    text: Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...rows], { quotes: true }),
  };
}
