import { MIN_CHOICE_COUNT } from '@Constants/learningLimits';
import type { QuestionDraft } from '@Types/quiz';
import { parseChoiceLabel } from '@Utils/Learning/Quiz/choices';

export const NUMBER_PATTERN =
  /^(?:q(?:uestion)? ?\d{1,5}[.):]?|\(?\d{1,5}[.):])(?:\s|$)|^\d{1,5}[.)](?=[a-z])/i;
const ANSWER_FIELD_PATTERN = /^(?:correct answer|answer|ans|correct|solution) ?[:=] ?(.*)$/;
/** "The correct answer is B", "Ans. B" or "Answer (B) is correct." */
const ANSWER_SENTENCE_PATTERN =
  /^(?:the )?(?:correct )?ans(?:wer)?(?: is:?|\.| [-–—])? \(?([a-f1-6])\)?(?: is correct\.?|\.?$)/;
export const ANSWER_PATTERN = new RegExp(
  `${ANSWER_FIELD_PATTERN.source}|${ANSWER_SENTENCE_PATTERN.source}`,
  'im',
);
export const EXPLANATION_PATTERN = /^(?:explanation|rationale|feedback) ?:/im;
const MARKDOWN_STRUCTURE_PATTERN = /^(?:#{1,6} |---|```)/;
export const ANSWER_KEY_PATTERN = /^(?:answers|answer key|solutions)(?::?$|: \d)/i;
const CORRECT_MARK_PATTERN = /^[*✓✔] ?(?!.*\*)|(?: \*|[✓✔]|\(correct\))$/i;

const LETTERED_LINE_PATTERN =
  /^(?:[-*•] )?(?<mark>\*)?\(?(?<label>[a-z])(?:\) ?| ?[–—]| - |[.:](?:\s|(?=[^.]{2})))/gim;
/** Ways to introduce a choice, from the most to the least specific. */
const CHOICE_PATTERNS = [
  LETTERED_LINE_PATTERN,
  /(?:^|\s)(?<mark>\*)?\(?(?<label>[a-z])[.)] /gi,
  /^[-*•] (?:\[(?:(?<mark>x)| )\] )?/gim,
];
/** Tried last, because numbered lines above other choices are statements in the prompt. */
const NUMBERED_CHOICE_PATTERNS = [
  /^(?<mark>\*)?\(?(?<label>\d)(?:\) ?|\. )/gm,
  /(?:^|\s)(?<mark>\*)?\(?(?<label>\d)\) /g,
];

/** Removes repeated spaces and Markdown, including headings that are not questions or the key. */
export function cleanLine(line: string): string {
  const text = line
    .replace(/\s+/g, ' ')
    .replace(/^#{1,6} |\*\*([^*]+)\*\*/g, '$1')
    .trim();
  const isContent =
    !MARKDOWN_STRUCTURE_PATTERN.test(line) ||
    NUMBER_PATTERN.test(text) ||
    ANSWER_KEY_PATTERN.test(text);
  return isContent ? text : '';
}

export function startsWithChoiceA(line = ''): boolean {
  const [match] = line.matchAll(LETTERED_LINE_PATTERN);
  return match?.groups?.label?.toLowerCase() === 'a';
}

export function hasChoiceMarker(line: string): boolean {
  return CHOICE_PATTERNS.some((pattern) => line.search(pattern) >= 0);
}

/** Returns the index at which the answer line or the paragraph after the last choice starts. */
function findChoicesEnd(block: string, lastChoiceIndex: number): number {
  const rest = block.slice(lastChoiceIndex);
  const offsets = [/\n\n/, ANSWER_PATTERN, EXPLANATION_PATTERN].map(
    (pattern) => pattern.exec(rest)?.index ?? rest.length,
  );
  return lastChoiceIndex + Math.min(...offsets);
}

/** Labels must be consecutive, so that "Class C. " inside a sentence does not start a choice. */
function findChoiceMarkers(text: string): RegExpExecArray[] {
  const candidates = [...CHOICE_PATTERNS, ...NUMBERED_CHOICE_PATTERNS].map((pattern) => {
    let markers: RegExpExecArray[] = [];
    for (const match of text.matchAll(pattern)) {
      const index = match.groups?.label ? parseChoiceLabel(match.groups.label) : markers.length;
      if (index === markers.length) markers.push(match);
      else if (index === 0 && markers.length === 1) markers = [match];
      else if (index === 0) break;
    }
    return markers;
  });
  return candidates.find((markers) => markers.length >= MIN_CHOICE_COUNT) ?? [];
}

/** `numberedBlock` is one question, whose lines have passed through `cleanLine`. */
export function parseBlock(numberedBlock: string): QuestionDraft {
  const block = numberedBlock.replace(NUMBER_PATTERN, '');
  // An explanation can repeat the choice labels.
  const markers = findChoiceMarkers(block.slice(0, EXPLANATION_PATTERN.exec(block)?.index));
  const endIndex = findChoicesEnd(block, markers.at(-1)?.index ?? block.length);
  const choices = markers.map((marker, index) =>
    block
      .slice(marker.index + marker[0].length, markers[index + 1]?.index ?? endIndex)
      .replace(/\s+/g, ' ')
      .trim(),
  );
  const markedIndexes = choices.flatMap((choice, index) =>
    markers[index]?.groups?.mark || CORRECT_MARK_PATTERN.test(choice) ? [index] : [],
  );
  const [, answerText, answerLabel] = ANSWER_PATTERN.exec(block) ?? [];
  return {
    prompt: block.slice(0, markers[0]?.index).replace(ANSWER_PATTERN, '').trim(),
    choices: choices.map((choice) => choice.replace(CORRECT_MARK_PATTERN, '').trim()),
    answerText: answerText ?? answerLabel ?? '',
    explanation: block
      .slice(endIndex)
      .replace(ANSWER_PATTERN, '')
      .replace(EXPLANATION_PATTERN, '')
      .trim(),
    markedIndex: markedIndexes.length === 1 ? markedIndexes[0] : undefined,
  };
}

/** Splits one question, such as the text of a photo, into its prompt and choices. */
export function parseQuestionText(text: string): QuestionDraft {
  return parseBlock(text.trim().split('\n').map(cleanLine).join('\n'));
}
