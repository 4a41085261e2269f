import { MAX_QUESTION_COUNT } from '@Constants/learningLimits';
import type { NumberedDraft } from '@Types/quiz';

import { findStartIndexes } from './findStartIndexes';
import { ANSWER_KEY_PATTERN, cleanLine, parseBlock } from './parseQuestionText';

/** "1. B" or "1. (2)", but neither "1. 2 miles" nor "1.5". */
const KEY_ENTRY_PATTERN =
  /(\d{1,5}) ?(?:\.(?!\d)|[):-]) ?\(?([a-f](?![a-z])|[1-6](?=\)|[,;]? \d+[.):-]|$))/gim;

/** Splits `text` before the first question that follows a set of choices. */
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

/** Parses a list of questions. A key under an "Answers" heading supplies missing answers. */
export function parseQuestionList(text: string): NumberedDraft[] {
  const lines = text.split('\n').map(cleanLine);
  const keyIndex = lines.findLastIndex((line) => ANSWER_KEY_PATTERN.test(line));
  const keyText = keyIndex < 0 ? '' : lines.slice(keyIndex).join('\n');
  const isKeyLast = parseBlock(keyText.replace(KEY_ENTRY_PATTERN, '')).choices.length === 0;
  const keyEntries = isKeyLast ? [...keyText.matchAll(KEY_ENTRY_PATTERN)] : [];
  const keyAnswers = new Map(keyEntries.map(([, number, label]) => [number, label]));

  const questionLines = keyAnswers.size > 0 ? lines.slice(0, keyIndex) : lines;
  const startIndexes = findStartIndexes(questionLines);
  // A key cannot be matched to its questions when the numbering restarts in each chapter.
  const isKeyUsable = keyAnswers.size === keyEntries.length;

  // Parsing one question past the limit is sufficient to reject the file.
  return startIndexes.slice(0, MAX_QUESTION_COUNT + 1).map((startIndex, index) => {
    const block = questionLines.slice(startIndex, startIndexes[index + 1]).join('\n');
    const draft = parseBlock(block);
    const keyAnswer = isKeyUsable ? keyAnswers.get(/\d+/.exec(block)?.[0]) : undefined;
    return { ...draft, rowNumber: startIndex + 1, answerText: draft.answerText || keyAnswer || '' };
  });
}
