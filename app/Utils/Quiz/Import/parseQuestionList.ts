import { MAX_QUESTION_COUNT } from '@Constants/learningLimits';
import type { NumberedDraft } from '@Types/quiz';

import {
  ANSWER_KEY_PATTERN,
  ANSWER_PATTERN,
  cleanLine,
  EXPLANATION_PATTERN,
  hasChoiceMarker,
  NUMBER_PATTERN,
  parseBlock,
} from './parseQuestionText';

/** "1. B" or "1. (2)", but neither "1. 2 miles" nor "1.5". */
const KEY_ENTRY_PATTERN =
  /(\d{1,5}) ?(?:\.(?!\d)|[):-]) ?\(?([a-f](?![a-z])|[1-6](?=\)|[,;]? \d+[.):-]|$))/gim;

/** Stops at the first question past the limit. The entries of a key are counted separately. */
function readListLines(text: string): string[] {
  const lines: string[] = [];
  let questionCount = 0;
  for (const rawLine of text.split('\n')) {
    const line = cleanLine(rawLine);
    lines.push(line);
    if (NUMBER_PATTERN.test(line)) questionCount += 1;
    if (ANSWER_KEY_PATTERN.test(line)) questionCount = 0;
    if (questionCount > MAX_QUESTION_COUNT) break;
  }
  return lines;
}

interface NumberedLine {
  lineIndex: number;
  number: number;
  /** The text around the number, such as "()" or "Q.". */
  style: string;
}

function findNumberedLines(lines: string[]): NumberedLine[] {
  return lines.flatMap((line, lineIndex) => {
    const label = NUMBER_PATTERN.exec(line)?.[0];
    if (!label) return [];
    const number = Number(label.replace(/\D/g, ''));
    return [{ lineIndex, number, style: label.replace(/[\d\s]/g, '') }];
  });
}

/**
 * Returns the first line of each numbered question. Until lettered choices or an answer follow, a
 * numbered line is an item of the question if it has another style, or if it counts from 1 again.
 */
function findStartIndexes(lines: string[]): number[] {
  const numberedLines = findNumberedLines(lines);
  const startIndexes: number[] = [];
  let questionStyle: string | undefined;
  let nextItemNumber: number | undefined;
  for (const [index, { lineIndex, number, style }] of numberedLines.entries()) {
    const nextLine = numberedLines[index + 1];
    const bodyLines = lines.slice(lineIndex, nextLine?.lineIndex);
    // Question 3 can follow choice 2. Only a question precedes an item 1.
    const isNextItem = number === nextItemNumber && nextLine?.number !== 1;
    if (questionStyle && (style !== questionStyle || isNextItem)) {
      nextItemNumber = style === questionStyle ? number + 1 : undefined;
    } else {
      startIndexes.push(lineIndex);
      questionStyle = style;
      // After other text, a line numbered 1 starts a separate list.
      const acceptsItems = bodyLines.length === 1 || bodyLines.join('').endsWith('?');
      nextItemNumber = acceptsItems ? 1 : undefined;
    }
    if (bodyLines.some((line) => hasChoiceMarker(line) || ANSWER_PATTERN.test(line))) {
      questionStyle = undefined;
    }
  }
  return startIndexes;
}

/** Without question numbers, as in the Aiken format, an answer line ends each question. */
function findUnnumberedStartIndexes(lines: string[]): number[] {
  const startIndexes: number[] = [];
  let startIndex: number | undefined;
  for (const [index, line] of lines.entries()) {
    if (ANSWER_PATTERN.test(line)) {
      if (startIndex !== undefined) startIndexes.push(startIndex);
      startIndex = undefined;
    } else if (line !== '' && !EXPLANATION_PATTERN.test(line)) {
      startIndex ??= index;
    }
  }
  return startIndexes;
}

/** Splits `text` before the first numbered line that follows a set of choices. */
export function splitFirstQuestion(text: string): { head: string; tail: string } {
  const rawLines = text.split('\n');
  const lines = rawLines.map(cleanLine);
  const nextStartIndex = findStartIndexes(lines).find((startIndex, index, startIndexes) => {
    const previousBlock = lines.slice(startIndexes[index - 1], startIndex).join('\n');
    return parseBlock(previousBlock).choices.length > 0;
  });
  const head = rawLines.slice(0, nextStartIndex).join('\n');
  return { head, tail: text.slice(head.length) };
}

/** Parses numbered questions. A key under an "Answers" heading supplies missing answers. */
export function parseQuestionList(text: string): NumberedDraft[] {
  const lines = readListLines(text);
  const keyIndex = lines.findLastIndex((line) => ANSWER_KEY_PATTERN.test(line));
  const keyText = keyIndex < 0 ? '' : lines.slice(keyIndex).join('\n');
  const isKeyLast = parseBlock(keyText).choices.length === 0;
  const keyEntries = isKeyLast ? [...keyText.matchAll(KEY_ENTRY_PATTERN)] : [];
  const keyAnswers = new Map(keyEntries.map(([, number, label]) => [number, label]));

  const questionLines = keyAnswers.size > 0 ? lines.slice(0, keyIndex) : lines;
  const isNumbered = questionLines.some((line) => NUMBER_PATTERN.test(line));
  const startIndexes = (isNumbered ? findStartIndexes : findUnnumberedStartIndexes)(questionLines);
  // A key cannot be matched to its questions when the numbering restarts in each chapter.
  const isKeyUsable = keyAnswers.size === keyEntries.length;

  return startIndexes.map((startIndex, index) => {
    const block = questionLines.slice(startIndex, startIndexes[index + 1]).join('\n');
    const draft = parseBlock(block);
    const keyAnswer = isKeyUsable ? keyAnswers.get(/\d+/.exec(block)?.[0]) : undefined;
    return { ...draft, rowNumber: startIndex + 1, answerText: draft.answerText || keyAnswer || '' };
  });
}
