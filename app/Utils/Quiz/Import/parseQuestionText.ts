import { MIN_CHOICE_COUNT } from '@Constants/learningLimits';
import type { NumberedDraft, QuestionDraft } from '@Types/quiz';

import { getLetterIndex } from '../choices';

const NUMBER_PATTERN = /^(?:q(?:uestion)? ?\d{1,5}[.):]?|\(?\d{1,5}[.):])(?: |$)/i;
const ANSWER_PATTERN = /^(?:correct answer|answer|ans|correct|solution) ?[:=] ?(.*)$/im;
const EXPLANATION_PATTERN = /^(?:explanation|rationale|feedback) ?: ?([^]*)/im;
const ANSWER_KEY_PATTERN = /^(?:answers|answer key|solutions):?$/i;
const KEY_ENTRY_PATTERN = /(\d{1,5}) ?[.):-] ?\(?([a-f])(?![a-z])/gi;
const CORRECT_MARK_PATTERN = /^[*✓✔] ?(?!.*\*)|(?: \*|[✓✔]|\(correct\))$/i;

/** Ways to introduce a choice, from the most to the least specific. */
const CHOICE_PATTERNS = [
  /^(?:[-*•] )?(?<mark>\*)?\(?(?<letter>[a-z])(?:\) ?|[.:](?:\s|(?=[^.]{2})))/gim,
  /(?:^|\s)(?<mark>\*)?\(?(?<letter>[a-z])[.)] /gi,
  /^[-*•] (?:\[(?:(?<mark>x)| )\] )?/gim,
];

/** Removes indentation, repeated spaces, and Markdown headings and bold markers. */
function cleanLines(text: string): string[] {
  return text.split('\n').map((line) =>
    line
      .replace(/\s+/g, ' ')
      .replace(/^ ?#{1,6} |\*\*(.+?)\*\*/g, '$1')
      .trim(),
  );
}

/** Letters must run A, B, C, so that "Class C. " inside a sentence does not start a choice. */
function findChoiceMarkers(text: string): RegExpExecArray[] {
  const candidates = CHOICE_PATTERNS.map((pattern) => {
    let markers: RegExpExecArray[] = [];
    for (const match of text.matchAll(pattern)) {
      const index = match.groups?.letter ? getLetterIndex(match.groups.letter) : markers.length;
      if (index === markers.length) markers.push(match);
      else if (index === 0 && markers.length === 1) markers = [match];
    }
    return markers;
  });
  return candidates.find((markers) => markers.length >= MIN_CHOICE_COUNT) ?? [];
}

function parseBlock(block: string): QuestionDraft {
  const withoutAnswer = block.replace(NUMBER_PATTERN, '').replace(ANSWER_PATTERN, '');
  const body = withoutAnswer.replace(EXPLANATION_PATTERN, '');
  const markers = findChoiceMarkers(body);
  const choices = markers.map((marker, index) =>
    body
      .slice(marker.index + marker[0].length, markers[index + 1]?.index)
      .replace(/\s+/g, ' ')
      .trim(),
  );
  const markedIndexes = choices.flatMap((choice, index) =>
    markers[index]?.groups?.mark || CORRECT_MARK_PATTERN.test(choice) ? [index] : [],
  );
  return {
    prompt: body.slice(0, markers[0]?.index).trim(),
    choices: choices.map((choice) => choice.replace(CORRECT_MARK_PATTERN, '').trim()),
    answerText: ANSWER_PATTERN.exec(block)?.[1] ?? '',
    explanation: EXPLANATION_PATTERN.exec(withoutAnswer)?.[1]?.trim() ?? '',
    markedIndex: markedIndexes.length === 1 ? markedIndexes[0] : undefined,
  };
}

/** Splits one question, such as the text of a photo, into its prompt and lettered choices. */
export function parseQuestionText(text: string): QuestionDraft {
  return parseBlock(cleanLines(text.trim()).join('\n'));
}

/** Parses numbered questions. A key under an "Answers" heading supplies missing answers. */
export function parseQuestionList(text: string): NumberedDraft[] {
  const lines = cleanLines(text);
  const keyIndex = lines.findLastIndex((line) => ANSWER_KEY_PATTERN.test(line));
  const keyText = keyIndex < 0 ? '' : lines.slice(keyIndex).join('\n');
  const keyEntries = [...keyText.matchAll(KEY_ENTRY_PATTERN)];
  const keyAnswers = new Map(keyEntries.map(([, number, letter]) => [number, letter]));

  const questionLines = keyAnswers.size > 0 ? lines.slice(0, keyIndex) : lines;
  const startIndexes = questionLines.flatMap((line, index) =>
    NUMBER_PATTERN.test(line) ? [index] : [],
  );
  // A key cannot be matched to its questions when the numbering restarts in each chapter.
  const isKeyUsable = keyAnswers.size === keyEntries.length;

  return startIndexes.map((startIndex, index) => {
    const block = questionLines.slice(startIndex, startIndexes[index + 1]).join('\n');
    const draft = parseBlock(block);
    const keyAnswer = isKeyUsable ? keyAnswers.get(/\d+/.exec(block)?.[0]) : undefined;
    return { ...draft, rowNumber: startIndex + 1, answerText: draft.answerText || keyAnswer || '' };
  });
}
