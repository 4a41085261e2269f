import { parseChoiceLabel } from '@Utils/Learning/Quiz/choices';

import type { Line } from './classifyLines';

/** A line, or the first line of `choices`. */
export type Block = Line & { choices?: Line[] };

const PROMPT_KINDS = new Set(['text', 'heading', 'question', 'number']);

const isProse = (line?: Line): boolean => line?.kind === 'text' || line?.kind === 'blank';
const isFirstItem = ({ label }: Line): boolean => parseChoiceLabel(label) === 0;

/** Returns the index of the next line that has a prefix. */
function skipProse(lines: Line[], index: number): number {
  let nextIndex = index + 1;
  while (isProse(lines[nextIndex])) nextIndex += 1;
  return nextIndex;
}

function isNextItem(lines: Line[], item: Line, nextIndex: number): boolean {
  const next = lines[nextIndex];
  if (next?.kind !== item.kind || isFirstItem(next)) return false;
  const previous = lines[nextIndex - 1]?.text ? lines[nextIndex - 1] : lines[nextIndex - 2];
  if (item.kind !== 'number') return item.kind === 'letter' || previous === item;
  // Question 3 can follow choice 2.
  const following = lines.slice(nextIndex + 1, nextIndex + 3).find(({ text }) => text !== '');
  const isQuestion = next.text.endsWith('?') || following?.text.startsWith(`1${item.suffix}`);
  return !isQuestion && next.label + next.suffix === `${Number(item.label) + 1}${item.suffix}`;
}

/** Returns the items of the list at `index`, each with its wrapped lines. */
function readList(lines: Line[], index: number): { items: Line[]; endIndex: number } {
  const items: Line[] = [];
  for (let item = lines[index]; item; item = lines[index]) {
    const nextIndex = skipProse(lines, index);
    if (!isNextItem(lines, item, nextIndex)) return { items: [...items, item], endIndex: index };
    const wrappedTexts = lines.slice(index + 1, nextIndex).map(({ text }) => text);
    items.push({ ...item, body: [item.body, ...wrappedTexts].join(' ') });
    index = nextIndex;
  }
  return { items, endIndex: index };
}

/** Merges each list of choices into one block. A list in a prompt or an answer becomes text. */
export function groupChoices(lines: Line[]): Block[] {
  const hasChoiceB = lines.some(({ label }) => /b/i.test(label));
  const blocks: Block[] = [];
  for (let index = 0, line = lines[0]; line; line = lines[++index]) {
    const isList = line.kind === 'bullet' || (line.kind !== 'question' && isFirstItem(line));
    const { items = [], endIndex = index } = isList ? readList(lines, index) : {};
    if (items.length < 2) {
      // An A without a B is the answer in "Q: … A: …", or else an initial.
      const kind = line.suffix === ':' || !hasChoiceB ? 'answer' : 'text';
      blocks.push(isList && line.kind === 'letter' ? { ...line, kind } : line);
      continue;
    }
    const hasPrompt = PROMPT_KINDS.has(blocks.findLast(({ text }) => text !== '')?.kind ?? '');
    const isBeforeLetters = lines[skipProse(lines, endIndex)]?.kind === 'letter';
    const isChoices = hasPrompt && (line.kind === 'letter' || !isBeforeLetters);
    if (isChoices) blocks.push({ ...line, choices: items });
    else lines.slice(index, endIndex + 1).forEach((item) => blocks.push({ ...item, kind: 'text' }));
    index = endIndex;
  }
  return blocks;
}
