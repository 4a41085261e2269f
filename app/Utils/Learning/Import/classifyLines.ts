import type { SourceLine } from '@Types/quizImport';
import { parseChoiceLabel } from '@Utils/Learning/Quiz/choices';

/** Each pattern matches the prefix that identifies a kind of line. The first match applies. */
const PREFIX_PATTERNS = [
  ['blank', /^(?:[-=_*]{3,}|```\w*)?$/],
  ['key', /^(?:answers|(?:answer )?key|solutions)(?::?$|: (?=\d+[.):-] ?\(?\w))/i],
  ['explanation', /^(?:explanation|rationale|feedback) ?:|^(?=answer \S+ is (?:incorrect|wrong))/i],
  ['answer', /^(?:(?:correct )?(?:answer|option)|ans|correct|solution|back|a\d+) ?[:=]/i],
  ['answer', /^(?:the )?(?:correct )?ans(?:wer)?(?: is:?|\.| [-–—])? (?=\(?\w(?:[.)]|$))/i],
  ['question', /^(?:- )?(?:q|question|front) ?(?:(?<label>\d{1,5})(?:[.):]|$| )|[.):])/i],
  ['number', /^(?<mark>\*)?\(?(?<label>\d{1,5})(?<suffix>\)|[.:](?!\d))/],
  ['letter', /^(?:[-*•] )?(?<mark>\*)?\(?(?<label>[a-h])(?<suffix>\)| ?[–—]| - |[.:](?!\w\.))/i],
  ['bullet', /^[-*+•] (?:\[(?:(?<mark>x)| )\] )?/i],
] as const;
const INLINE_PATTERNS = [/(?:^|(?<!class) )\*?\(?([a-h])[.)] /gi, /(?:^| )\*?\(?(\d)\) /g];
/** A choice whose whole text is bold, with or without its label. */
const BOLD_CHOICE_PATTERN = /^\s*(?:[-*+•] )?(?:\(?\w[.)] )?\*\*[^*]+\*\*\s*$/;

export interface Line extends SourceLine {
  kind: (typeof PREFIX_PATTERNS)[number][0] | 'heading' | 'text';
  /** `text` without its prefix. */
  body: string;
  label: string;
  /** The punctuation after `label`. */
  suffix: string;
  isMarked: boolean;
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
  const defaultKind = rawLine.startsWith('#') ? 'heading' : 'text';
  const [kind, pattern] = PREFIX_PATTERNS.find(([, candidate]) => candidate.test(text)) ?? [];
  const prefix = pattern?.exec(text);
  const { label = '', suffix = '', mark } = prefix?.groups ?? {};
  const body = text.slice(prefix?.[0].length).trim();
  const isMarked = Boolean(mark) || BOLD_CHOICE_PATTERN.test(rawLine);
  return { rowNumber, kind: kind ?? defaultKind, text, body, label, suffix, isMarked };
}

/** Removes Markdown emphasis. A line that contains several choices becomes one line per choice. */
export function classifyLines(text: string): Line[] {
  return text.split('\n').flatMap((rawLine, index) => {
    const plainLine = rawLine.replace(/^[#>]+ |\*\*([^*]+)\*\*/g, '$1');
    const parts = splitInlineChoices(plainLine.replace(/\s+/g, ' ').trim());
    return parts.map((part) => classifyText(part.trim(), rawLine, index + 1));
  });
}
