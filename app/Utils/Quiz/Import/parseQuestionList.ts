import { MAX_QUESTION_COUNT } from '@Constants/learningLimits';
import type { NumberedDraft } from '@Types/quiz';

import {
  ANSWER_KEY_PATTERN,
  cleanLine,
  hasChoiceMarker,
  NUMBER_PATTERN,
  parseBlock,
} from './parseQuestionText';

const KEY_ENTRY_PATTERN = /(\d{1,5}) ?[.):-] ?\(?([a-f])(?![a-z])/gi;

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

/** Before a question's choices, lines numbered in another style are statements in its prompt. */
function findStartIndexes(lines: string[]): number[] {
  const startIndexes: number[] = [];
  let promptStyle: string | undefined;
  for (const [index, line] of lines.entries()) {
    const style = NUMBER_PATTERN.exec(line)?.[0].replace(/[\d\s]/g, '');
    if (style && (!promptStyle || style === promptStyle)) {
      startIndexes.push(index);
      promptStyle = style;
    }
    if (hasChoiceMarker(line)) promptStyle = undefined;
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
  const keyAnswers = new Map(keyEntries.map(([, number, letter]) => [number, letter]));

  const questionLines = keyAnswers.size > 0 ? lines.slice(0, keyIndex) : lines;
  const startIndexes = findStartIndexes(questionLines);
  // A key cannot be matched to its questions when the numbering restarts in each chapter.
  const isKeyUsable = keyAnswers.size === keyEntries.length;

  return startIndexes.map((startIndex, index) => {
    const block = questionLines.slice(startIndex, startIndexes[index + 1]).join('\n');
    const draft = parseBlock(block);
    const keyAnswer = isKeyUsable ? keyAnswers.get(/\d+/.exec(block)?.[0]) : undefined;
    return { ...draft, rowNumber: startIndex + 1, answerText: draft.answerText || keyAnswer || '' };
  });
}
