import type { QuestionContent } from '@Types/quiz';
import type { AnswerFormat, ImportEntry, QuestionDraft } from '@Types/quizImport';
import { NO_ANSWER, parseChoiceLabel, removeEmptyChoices } from '@Utils/Learning/Quiz/choices';
import { listValidationErrors } from '@Utils/Learning/Quiz/quizRules';

/** Captures the label and the note of an answer such as "Option 2" or "(B) Hail". */
const LABEL_PATTERN =
  /^(?:(?:choice|option|answer)[ _]?)?\(?([a-h\d])(?:(?:\)? is correct\.?|\.0$|[.):]| [-–—](?= \D)|(?= \())(?: (.*))?)?$/i;
/** Matches the end of "A) and C)" or "A. Mist, C. Haze". */
const SECOND_LABEL_PATTERN = /(?:[,;&]|\band|\bor) \(?[a-h][.)](?!\w)/i;
const FORMATS = ['letter', 'text', 'numberFrom1', 'numberFrom0'] as const;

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
  return findUniqueIndex(choices.map(foldAnswer), foldAnswer(text));
}

function findUniqueIndex(keys: (string | undefined)[], key: string): number | undefined {
  const index = keys.indexOf(key);
  return index >= 0 && index === keys.lastIndexOf(key) ? index : undefined;
}

function listReadings({ choices, answerText, hasNumberedChoices }: QuestionDraft): Readings {
  const [, label = '', note = ''] = LABEL_PATTERN.exec(answerText) ?? [];
  const index = SECOND_LABEL_PATTERN.test(note) ? NaN : parseChoiceLabel(label);
  const labelIndex = choices[index] ? index : undefined;
  // An export names the answer's column, even if a choice has the same text.
  if (/^Choice [A-F]$/.test(answerText)) return { letter: labelIndex };
  let text = findTextIndex(choices, answerText) ?? findTextIndex(choices, note);
  if (!/\d/.test(label)) return { letter: labelIndex, text };
  // "3" can denote the choice "3 miles".
  const quantities = choices.map((choice) => /^\d[\d.,/]*/.exec(choice)?.[0]);
  text ??= findUniqueIndex(quantities, label);
  const numberFrom0 = choices[index + 1] && !hasNumberedChoices ? index + 1 : undefined;
  return { numberFrom1: labelIndex, numberFrom0, text };
}

/** True if the answer is not among the choices but resembles them, as 3 resembles 1, 5 and 10. */
function fitsExtraChoice({ choices, answerText }: QuestionDraft, readings: Readings): boolean {
  const isNumeric = /^\d/.test(answerText) && choices.some((choice) => /^\d/.test(choice));
  return isNumeric ? !choices.includes(answerText) : listIndexes(readings).length === 0;
}

/** `format` is set only if it fits every answer and no other such format gives another result. */
export function detectAnswerFormat(allDrafts: QuestionDraft[]): Detection {
  const drafts = allDrafts.filter((draft) => hasChoices(draft) && draft.answerText !== '');
  const rows = drafts.map(listReadings);
  const candidates = FORMATS.filter((name) => rows.some((row) => row[name] !== undefined));
  const [format, ...others] = candidates.filter((name) =>
    rows.every((row) => row[name] !== undefined),
  );
  const extraDrafts = drafts.filter((draft, index) => fitsExtraChoice(draft, rows[index] ?? {}));
  if (extraDrafts.length > rows.length / 2) return { candidates: [...candidates, 'extraChoice'] };
  const isUnique = format && others.every((name) => rows.every((row) => row[name] === row[format]));
  return { format: isUnique ? format : undefined, candidates };
}

function findAnswerIndex(draft: QuestionDraft, readings: Readings, format?: AnswerFormat): number {
  const indexes = new Set(listIndexes(readings));
  const { answerText, markedIndex: mark, problem } = draft;
  if (problem === 'unorderedChoices' || problem === 'severalAnswers') return NO_ANSWER;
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
    problem = listIndexes(readings).length > 0 ? 'ambiguousAnswer' : 'unknownAnswer';
  return { rowNumber, answerText, question, problem };
}

/** Prevents a question whose choices were not found from becoming a flashcard that says "B". */
export function flagMissingChoices(drafts: QuestionDraft[]): QuestionDraft[] {
  const isSuspect = (draft: QuestionDraft): boolean =>
    !draft.problem && !hasChoices(draft) && hasLabel(draft);
  const hasOnlyLabels = drafts.every((draft) => hasLabel(draft) || draft.answerText === '');
  if (!hasOnlyLabels && !drafts.some(hasChoices)) return drafts;
  return drafts.map((draft) => (isSuspect(draft) ? { ...draft, problem: 'tooFewChoices' } : draft));
}
