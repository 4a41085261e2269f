import type { SourceLine } from '@Types/quizImport';
import { parseChoiceLabel } from '@Utils/Learning/Quiz/choices';

/** Each pattern matches the prefix that identifies a kind of line. The first match applies. */
const PREFIX_PATTERNS = [
  ['blank', /^$/],
  ['key', /^(?:answers|(?:answer )?key|solutions)(?::?$|: (?=\d+[.):-] ?\(?\w))/i],
  ['explanation', /^(?:explanation|rationale|feedback|solution(?!: \(?\w(?:[.)]|$))) ?:/i],
  ['explanation', /^(?=answer \S+ is (?:incorrect|wrong))/i],
  ['answer', /^(?:(?:correct )?(?:answer|option)|ans|correct|solution|back|a\d+) ?[:=]/i],
  ['answer', /^(?:the )?(?:correct )?ans(?:wer)?(?: is:?|\.| [-–—])? (?=\(?\w(?:[.)]|$))/i],
  ['question', /^(?:- )?(?:q|question|front) ?(?:(?<label>\d{1,5})(?:[.):]|$| )|[.):])/i],
  ['question', /^(?<label>\d{1,5})(?= (?:what|which|when|where|who|why|how) )/i],
  ['number', /^(?<mark>\*)?\(?(?<label>\d{1,5})(?<suffix>\)|[.:](?!\d))/],
  ['letter', /^(?:[-*•] )?(?<mark>\*)?\(?(?<label>[a-h])(?<suffix>\)| ?[–—]| - |[.:](?!\w\.))/i],
  ['bullet', /^[-*+•] (?:\[(?:(?<mark>x)| )\] )?/i],
] as const;
const INLINE_PATTERNS = [/(?:^|(?<!class) )\*?\(?([a-h])[.)] /gi, /(?:^| )\*?\(?(\d)\) /g];
const MARKDOWN_PATTERN = /^(?:[-=_*]{3,}|```\w*)\s*$|^[#>]+ |\*\*([^*]+)\*\*/g;
/** A choice whose whole text is bold, with or without its label. */
const BOLD_CHOICE_PATTERN = /^\s*(?:[-*+•] )?(?:\(?\w[.)] )?\*\*[^*]+\*\*\s*$/;

export interface Line extends SourceLine {
  kind: (typeof PREFIX_PATTERNS)[number][0] | 'text';
  /** `text` without its prefix. */
  body: string;
  label: string;
  /** The punctuation after `label`. */
  suffix: string;
  isMarked: boolean;
  isAfterBlank?: boolean;
}

/** Labels must be consecutive, so that "Both A) and C)" stays one choice. */
function splitInlineChoices(text: string): string[] {
  for (const pattern of INLINE_PATTERNS) {
    const offsets: number[] = [];
    let nextIndex = 0;
    for (const { 1: label = '', index: offset } of text.matchAll(pattern)) {
      if (offset > 0 && parseChoiceLabel(label) !== nextIndex) continue;
      offsets.push(offset);
      nextIndex = parseChoiceLabel(label) + 1;
    }
    if (offsets.length < 2) continue;
    return [0, ...offsets].map((start, index) => text.slice(start, offsets[index])).filter(Boolean);
  }
  return /^q\d*:/i.test(text) ? text.split(/(?: \/)? (?=A\d*: )/) : [text];
}

function classifyText(text: string, rawLine: string, rowNumber: number): Line {
  const [kind = 'text', pattern] = PREFIX_PATTERNS.find(([, other]) => other.test(text)) ?? [];
  const prefix = pattern?.exec(text);
  const { label = '', suffix = '', mark } = prefix?.groups ?? {};
  const body = text.slice(prefix?.[0].length).trim();
  const isMarked = Boolean(mark) || BOLD_CHOICE_PATTERN.test(rawLine);
  return { rowNumber, kind, text, body, label, suffix, isMarked };
}

/** Returns a line for each prefix and for each paragraph without one. */
export function classifyLines(text: string): Line[] {
  const lines: Line[] = [];
  for (const [index, rawLine] of text.split('\n').entries()) {
    const plainLine = rawLine.replace(MARKDOWN_PATTERN, '$1').replace(/\s+/g, ' ').trim();
    const parts = splitInlineChoices(plainLine);
    // A heading is a paragraph of its own.
    for (const part of rawLine.startsWith('#') ? ['', ...parts, ''] : parts) {
      const line = classifyText(part.trim(), rawLine, index + 1);
      const previous = lines.at(-1);
      if (line.kind === 'text' && previous?.kind === 'text') {
        previous.text += `\n${line.text}`;
        previous.body = previous.text;
      } else lines.push({ ...line, isAfterBlank: previous?.kind === 'blank' });
    }
  }
  // Without a B of the same style, an A is the answer in "Q: … A: …".
  const suffixes = new Set(lines.map(({ label, suffix }) => /b/i.test(label) && suffix));
  for (const line of lines)
    if (/a/i.test(line.label) && !suffixes.has(line.suffix)) line.kind = 'answer';
  return lines.filter(({ kind }) => kind !== 'blank');
}
