import type { QuestionContent } from '@Types/quiz';
import type { AnswerFormat, ImportEntry, QuestionDraft } from '@Types/quizImport';
import { NO_ANSWER, parseChoiceLabel, removeEmptyChoices } from '@Utils/Learning/Quiz/choices';
import { listValidationErrors } from '@Utils/Learning/Quiz/quizRules';

/** Captures the label and the note of an answer such as "Option 2" or "(B) Hail". */
export const LABEL_PATTERN =
  /^(?:(?:choice|option|answer)[ _]?)?\(?([a-h\d])(?:(?:\)? is correct\.?|\.0$|[.):]| [-–—](?= \D)|(?= \(|\n))(?:\s(.*))?)?$/is;
/** Matches the note of "A) and C)" or "A. Mist C. Haze". */
const SECOND_LABEL_PATTERN = /(?:^|(?<!class)[\s,;&/])\(?(?:[a-h](?:[.):](?!\w)| [-–—]|$)|\d\) )/i;
const FORMATS = ['letter', 'text', 'numberFrom1', 'numberFrom0', 'extraChoice'] as const;

/** The index of the choice that an answer denotes in each format that fits it. */
type Readings = Partial<Record<AnswerFormat, number>>;
type Detection = { format?: AnswerFormat; candidates: AnswerFormat[] };

const hasChoices = ({ choices }: QuestionDraft): boolean => choices.some(Boolean);
const hasLabel = ({ answerText }: QuestionDraft): boolean => LABEL_PATTERN.test(answerText);
const listIndexes = (readings: Readings): number[] =>
  Object.values(readings).filter(Number.isInteger);
const foldAnswer = (text: string): string =>
  text.toLowerCase().replace(/\s+/g, ' ').replace(/\.$/, '');

function findTextIndex(choices: string[], text: string): number | undefined {
  if (text === '') return undefined;
  if (choices.includes(text)) return choices.indexOf(text);
  const [match, otherMatch] = choices.filter((choice) => foldAnswer(choice) === foldAnswer(text));
  return match && !otherMatch ? choices.indexOf(match) : undefined;
}

function listReadings({ choices, answerText, hasNumberedChoices }: QuestionDraft): Readings {
  const [, label = '', note = ''] = LABEL_PATTERN.exec(answerText) ?? [];
  const index = parseChoiceLabel(label);
  const labelIndex = choices[index] ? index : undefined;
  // An export names the answer's column, even if a choice has the same text.
  if (/^Choice [A-F]$/.test(answerText)) return { letter: labelIndex };
  let text = findTextIndex(choices, answerText) ?? findTextIndex(choices, note);
  if (text === undefined && SECOND_LABEL_PATTERN.test(note)) return {};
  if (/[a-h]/i.test(label)) return { letter: labelIndex, text };
  // "3" can denote the choice "3 miles".
  const quantities = choices.filter((choice) => /^\d[\d.,/]*/.exec(choice)?.[0] === label);
  if (quantities.length === 1) text ??= choices.indexOf(quantities[0] ?? '');
  const numberFrom0 = choices[index + 1] && !hasNumberedChoices ? index + 1 : undefined;
  // An answer that is not a choice can be one more, as 3 is beside 1, 5 and 10.
  const isExtra = text === undefined && (!label || choices.some((choice) => /^\d/.test(choice)));
  return { numberFrom1: labelIndex, numberFrom0, text, ...(isExtra && { extraChoice: NO_ANSWER }) };
}

/** `candidates` fit most answers. `format` is set if it alone fits all of them. */
export function detectAnswerFormat(drafts: QuestionDraft[]): Detection {
  const rows = drafts.filter((draft) => hasChoices(draft) && draft.answerText).map(listReadings);
  const countRows = (name: AnswerFormat): number =>
    rows.filter((row) => row[name] !== undefined).length;
  const candidates = FORMATS.filter((name) => countRows(name) > rows.length / 2);
  const [format, otherFormat] = candidates.filter((name) => countRows(name) === rows.length);
  const isAmbiguous = otherFormat !== undefined || candidates.includes('extraChoice');
  return { candidates, format: isAmbiguous ? undefined : format };
}

function findAnswerIndex(draft: QuestionDraft, readings: Readings, format?: AnswerFormat): number {
  const indexes = new Set(listIndexes(readings));
  const { answerText, markedIndex: mark, problem } = draft;
  if (problem) return NO_ANSWER;
  if (mark !== undefined) return answerText === '' || indexes.has(mark) ? mark : NO_ANSWER;
  // A number is never read as a label unless that is the format of the whole file.
  const certainIndex = indexes.size === 1 ? (readings.letter ?? readings.text) : undefined;
  return (format && readings[format]) ?? certainIndex ?? NO_ANSWER;
}

export function resolveAnswer(draft: QuestionDraft, format?: AnswerFormat): ImportEntry {
  const { rowNumber, prompt, answerText } = draft;
  const readings = listReadings(draft);
  const isExtra = format === 'extraChoice' && answerText !== '';
  // Sorting hides which choice was added.
  const choices = isExtra ? [...new Set([answerText, ...draft.choices])].sort() : draft.choices;
  const listedIndex = findAnswerIndex(draft, readings, format);
  const answerIndex = isExtra ? choices.indexOf(answerText) : listedIndex;
  const note = LABEL_PATTERN.exec(answerText)?.[2] ?? '';
  const isNoteExplanation = findTextIndex(choices, note) === undefined;
  const explanation = `${isNoteExplanation ? note : ''}\n${draft.explanation}`.trim();
  const question: QuestionContent = hasChoices(draft)
    ? { prompt, explanation, ...removeEmptyChoices({ choices, answerIndex }) }
    : { prompt, explanation: draft.explanation, answer: answerText };

  let problem = draft.problem ?? listValidationErrors(question)[0]?.problem;
  if (problem === 'missingAnswer' && answerText !== '')
    problem = Math.max(...listIndexes(readings)) >= 0 ? 'ambiguousAnswer' : 'unknownAnswer';
  return { rowNumber, answerText, question, problem };
}

/** Prevents a question whose choices were not found from becoming a flashcard that says "B". */
export function flagMissingChoices(drafts: QuestionDraft[]): QuestionDraft[] {
  const hasOnlyLabels = drafts.every((draft) => hasLabel(draft) || draft.answerText === '');
  if (!hasOnlyLabels && !drafts.some(hasChoices)) return drafts;
  return drafts.map((draft) =>
    hasLabel(draft) && !hasChoices(draft) ? { ...draft, problem: 'tooFewChoices' } : draft,
  );
}
