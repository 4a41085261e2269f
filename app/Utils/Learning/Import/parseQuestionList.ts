import type { DraftList, QuestionDraft } from '@Types/quizImport';

import { classifyLines, type Line } from './classifyLines';
import { type Block, groupChoices } from './groupChoices';
import { flagMissingChoices } from './resolveAnswers';

const EMPTY_FIELDS = { choices: [], answerText: '', explanation: '' };
const MARK_PATTERN = /^[*✓✔✅] ?(?!.*\*)|(?: \*|[✓✔✅]|\(correct\)) *$/i;
/** Separates the entries of "1. A, 2. (B)". */
const KEY_SEPARATOR_PATTERN = /(?<=[.):-] ?\(?\w\)?)[,;]? (?=\d+ ?[.):-] ?\(?\w\b)/;
const KEY_ENTRY_PATTERN = /^(?:q(?:uestion)? ?)?(\d+) ?(?:\.(?!\d)|[):-]) ?(.+)/i;

const isQuestionStart = ({ kind }: Line): boolean => kind === 'question' || kind === 'number';
const isQuestion = (line: Line): boolean => isQuestionStart(line) || line.text.endsWith('?');
const isBreak = ({ kind }: Line): boolean => ['blank', 'heading', 'key'].includes(kind);
const getText = (line: Line): string => (line.kind === 'blank' ? '' : line.text);

/** A prompt starts at the last question number, or else is the last paragraph of `lines`. */
function findPromptIndex(lines: Line[], previous: Block | undefined): number {
  const numberIndex = lines.findLastIndex(isQuestionStart);
  if (numberIndex >= 0) return numberIndex;
  const lastIndex = lines.findLastIndex(({ kind }) => kind !== 'blank');
  const breakIndex = lines.slice(0, lastIndex).findLastIndex(isBreak);
  return breakIndex < 0 && previous && previous.kind !== 'answer' ? lastIndex : breakIndex + 1;
}

/** Removes and returns the start of `lines` that continues `block`. A question never does. */
function takeContinuation(lines: Line[], block: Block): string[] {
  const endIndex = lines.findIndex((line) =>
    line.kind === 'blank' ? block.kind !== 'explanation' : isBreak(line) || isQuestion(line),
  );
  return lines.splice(0, endIndex < 0 ? lines.length : endIndex).map(getText);
}

function fillDraft(draft: QuestionDraft, block: Block, continuation: string[]): void {
  const { choices, kind, body } = block;
  if (choices) {
    const texts = choices.map((choice) => choice.body);
    texts.push([texts.pop(), ...continuation].join(' '));
    draft.choices = texts.map((text) => text.replace(MARK_PATTERN, '').trim());
    draft.hasNumberedChoices = kind === 'number';
    const marks = texts.map((text, index) => choices[index]?.isMarked || MARK_PATTERN.test(text));
    if (marks.filter(Boolean).length === 1) draft.markedIndex = marks.indexOf(true);
    const letters = choices.map(({ label }) => label.toLowerCase()).join('');
    if (kind === 'letter' && !'abcdefgh'.startsWith(letters)) draft.problem = 'unorderedChoices';
  } else if (kind === 'answer' && draft.choices.length === 0 && draft.answerText === '') {
    draft.answerText = [body, ...continuation].join('\n').trim();
  } else {
    const texts = body === '' ? continuation : [body, ...continuation];
    const isAnswer = kind === 'answer' && !/^solution/i.test(block.text);
    if (isAnswer && !['', body].includes(draft.answerText)) draft.problem = 'severalAnswers';
    if (kind === 'answer') draft.answerText ||= texts.shift() ?? '';
    draft.explanation = [draft.explanation, ...texts].join('\n').trim();
  }
}

/** Applies the entries under an "Answers" heading to `draftsByNumber`. Returns the other lines. */
function applyKey(lines: Line[], draftsByNumber: Map<number, QuestionDraft | null>): Line[] {
  const keyIndex = lines.findIndex(({ kind }) => kind === 'key');
  if (keyIndex < 0) return lines;
  const drafts = new Map(draftsByNumber);
  draftsByNumber.clear();
  return lines.filter(({ kind, text, body }, index) => {
    if (index < keyIndex) return true;
    const entries = (kind === 'key' ? body : text).split(KEY_SEPARATOR_PATTERN).filter(Boolean);
    return !entries.every((entry) => {
      const [, number, answerText = ''] = KEY_ENTRY_PATTERN.exec(entry) ?? [];
      const draft = drafts.get(Number(number));
      if (draft) draft.answerText ||= answerText;
      return draft?.answerText === answerText;
    });
  });
}

/** Each list of choices, and each answer without choices, ends the prompt of a new question. */
export function parseQuestionList(text: string): DraftList {
  const drafts: QuestionDraft[] = [];
  const unusedGroups: Line[][] = [];
  // A repeated number maps to null, because a key entry could refer to either question.
  const draftsByNumber = new Map<number, QuestionDraft | null>();
  let previous: Block | undefined;
  let lines: Line[] = [];
  let number = 0;

  function flushLines(): void {
    const draft = drafts.at(-1);
    if (draft && previous) fillDraft(draft, previous, takeContinuation(lines, previous));
    unusedGroups.push(applyKey(lines, draftsByNumber).filter(({ kind }) => kind !== 'blank'));
    lines = [];
  }

  function startQuestion(block: Block): void {
    const promptLines = lines.splice(findPromptIndex(lines, previous));
    const [first = { ...block, text: '', body: '', label: '' }, ...others] = promptLines;
    flushLines();
    // The next question number is recognized without its period.
    const hasBareNumber = /^\d+(?= [A-Z][a-z])/.exec(first.text)?.[0] === String(number + 1);
    number = hasBareNumber ? number + 1 : Number(first.label) || 0;
    const start = hasBareNumber ? first.text.replace(/^\d+/, '') : first.text;
    const texts = [isQuestionStart(first) ? first.body : start, ...others.map(getText)];
    const draft = { ...EMPTY_FIELDS, rowNumber: first.rowNumber, prompt: texts.join('\n').trim() };
    drafts.push(draft);
    draftsByNumber.set(number, draftsByNumber.has(number) ? null : draft);
  }

  for (const block of groupChoices(classifyLines(text))) {
    const isAnswer = block.kind === 'answer';
    const isPrompt = previous?.kind === 'answer' ? getText : isQuestion;
    if (block.choices || (isAnswer && (!previous || lines.some(isPrompt)))) startQuestion(block);
    else if (previous && (isAnswer || block.kind === 'explanation')) flushLines();
    else lines.push(block);
    if (lines.length === 0) previous = block;
  }
  flushLines();
  return { drafts: flagMissingChoices(drafts), unusedLines: unusedGroups.flat() };
}
