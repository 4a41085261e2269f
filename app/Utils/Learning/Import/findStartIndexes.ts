import {
  ANSWER_PATTERN,
  EXPLANATION_PATTERN,
  hasChoiceMarker,
  NUMBER_PATTERN,
  startsWithChoiceA,
} from './parseQuestionText';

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
 * Until lettered choices or an answer follow a question, a numbered line is an item of that
 * question if it has another style, or if it counts from 1 again.
 */
function findNumberedStartIndexes(lines: string[]): number[] {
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

/**
 * Without question numbers, as in the Aiken format, a question ends at its answer line, or before
 * the text that leads to another choice A.
 */
function findUnnumberedStartIndexes(lines: string[]): number[] {
  if (!lines.some((line) => ANSWER_PATTERN.test(line))) return [];
  const startIndexes: number[] = [];
  let promptIndex: number | undefined;
  let hasChoices = false;
  for (const [index, line] of lines.entries()) {
    const isAnswer = ANSWER_PATTERN.test(line);
    // A prompt can start with the initial "A.".
    const isFirstChoice =
      startsWithChoiceA(line) && !startsWithChoiceA(lines[index + 1] || lines[index + 2]);
    if (isAnswer || isFirstChoice) {
      if (promptIndex !== undefined && (isFirstChoice || !hasChoices))
        startIndexes.push(promptIndex);
      promptIndex = undefined;
      hasChoices = isFirstChoice;
    } else if (hasChoices && hasChoiceMarker(line)) {
      promptIndex = undefined;
    } else if (line !== '' && !EXPLANATION_PATTERN.test(line)) {
      promptIndex ??= index;
    }
  }
  return startIndexes;
}

/** Returns the index of each question's first line. `lines` have passed through `cleanLine`. */
export function findStartIndexes(lines: string[]): number[] {
  const startIndexes = findNumberedStartIndexes(lines);
  return startIndexes.length > 0 ? startIndexes : findUnnumberedStartIndexes(lines);
}
