import type { DraftList, QuestionDraft } from '@Types/quizImport';
import { parseChoiceLabel } from '@Utils/Learning/Quiz/choices';

import { classifyLines, type Line } from './classifyLines';
import { flagMissingChoices, LABEL_PATTERN } from './resolveAnswers';
import { type Section, splitSections } from './splitSections';

const MARK_PATTERN = /^[*✓✔✅] ?(?!.*\*)|(?: \*|[✓✔✅]|\(correct\))$/i;
/** Separates an answer from the explanation below it. A line with a label is part of the answer. */
const NOTE_SEPARATOR_PATTERN = /\n(?![-*•( ]*\w(?:[.)] |$))/m;
/** Separates the entries of "1. A, 2. (B)". */
const KEY_SEPARATOR_PATTERN = /\n|(?<=[.):-] ?\(?\w\)?)[,;]? (?=\d+ ?[.):-] ?\(?\w\b)/;
const KEY_ENTRY_PATTERN = /^(?:q(?:uestion)? ?)?(\d+) ?(?:\.(?!\d)|[):-]) ?(.+)/i;

const isSolution = ({ kind }: Line): boolean => kind === 'answer' || kind === 'explanation';

/** Returns the prompt, choices, answers and explanations. Other lines extend the last `body`. */
function joinFields({ prompt, lines }: Section): [Line, ...Line[]] {
  const hasLetters = lines.some(({ kind }) => kind === 'letter');
  let field = { ...prompt, body: prompt.kind === 'letter' ? prompt.text : prompt.body };
  const fields: [Line, ...Line[]] = [field];
  for (const line of lines) {
    const isItem = hasLetters ? line.kind === 'letter' : line.kind !== 'text';
    if (isSolution(line) || (isItem && !isSolution(field))) {
      field = { ...line };
      fields.push(field);
    } else field.body += field.body ? `\n${line.text}` : line.text;
  }
  return fields;
}

function findProblem(items: Line[], [answer, otherAnswer]: string[]): QuestionDraft['problem'] {
  if (items.some(({ label }, index) => label && parseChoiceLabel(label) !== index))
    return 'unorderedChoices';
  if (otherAnswer !== undefined) return 'severalAnswers';
  // A wrapped line of the last choice can also be the prompt of an answer without a label.
  const isWrapped = items.at(-1)?.body.includes('\n');
  return isWrapped && answer && !LABEL_PATTERN.test(answer) ? 'ambiguousPrompt' : undefined;
}

function buildDraft(section: Section): QuestionDraft {
  const [prompt, ...fields] = joinFields(section);
  const listBodies = (kind: Line['kind']): string[] =>
    fields.filter((field) => field.kind === kind).map(({ body }) => body);
  const items = fields.filter((field) => !isSolution(field));
  const marks = items.map(({ isMarked, body }) => isMarked || MARK_PATTERN.test(body));
  const [answer = '', ...otherAnswers] = new Set(listBodies('answer'));
  const [answerText = '', ...notes] = items[0] ? answer.split(NOTE_SEPARATOR_PATTERN) : [answer];
  return {
    rowNumber: prompt.rowNumber,
    prompt: prompt.body,
    choices: items.map(({ body }) => body.replaceAll('\n', ' ').replace(MARK_PATTERN, '').trim()),
    answerText,
    explanation: [...notes, ...otherAnswers, ...listBodies('explanation')].join('\n'),
    markedIndex: marks.filter(Boolean).length === 1 ? marks.indexOf(true) : undefined,
    hasNumberedChoices: items[0]?.kind === 'number',
    problem: findProblem(items, [answerText, ...otherAnswers]),
  };
}

/** Returns whether each entry in a line of an answer key is now the answer of its question. */
function applyKey(line: Line, draftsByNumber: Map<string, QuestionDraft | null>): boolean {
  const entries = (line.kind === 'key' ? line.body : line.text).split(KEY_SEPARATOR_PATTERN);
  return entries.filter(Boolean).every((entry) => {
    const [, number, answerText = ''] = KEY_ENTRY_PATTERN.exec(entry) ?? [];
    const draft = number ? draftsByNumber.get(number) : null;
    if (draft) draft.answerText ||= answerText;
    return draft?.answerText === answerText;
  });
}

/** A section with choices or an answer is a question. Any other is in an answer key, or unused. */
export function parseQuestionList(text: string): DraftList {
  const drafts: QuestionDraft[] = [];
  const unusedLines: Line[] = [];
  // A repeated number maps to null, because a key entry could refer to either question.
  const draftsByNumber = new Map<string, QuestionDraft | null>();
  let isInKey = false;
  for (const section of splitSections(classifyLines(text))) {
    const { kind, label } = section.prompt;
    const draft = buildDraft(section);
    if (draft.choices.length > 1 || draft.answerText) {
      if (isInKey) draftsByNumber.clear();
      isInKey = false;
      drafts.push(draft);
      draftsByNumber.set(label, draftsByNumber.has(label) ? null : draft);
    } else {
      isInKey ||= kind === 'key';
      for (const line of [section.prompt, ...section.lines])
        if (!isInKey || !applyKey(line, draftsByNumber)) unusedLines.push(line);
    }
  }
  return { drafts: flagMissingChoices(drafts), unusedLines };
}
