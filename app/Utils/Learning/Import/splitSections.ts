import type { Line } from './classifyLines';

/** A prompt and the lines up to the next prompt. */
export interface Section {
  prompt: Line;
  lines: Line[];
  /** The last of `lines` that has a prefix. */
  field?: Line;
}

function isNextItem({ label, suffix }: Line, next?: Line): boolean {
  if (!next || next.text.endsWith('?')) return false;
  return Number(next.label) === Number(label) + 1 && next.suffix === suffix;
}

/** A numbered line is an item if it is in a list that counts from 1, and otherwise a prompt. */
function isListItem({ prompt, field }: Section, line: Line, following: Line[]): boolean {
  const nextItem = following.find(({ kind }) => kind !== 'text');
  if (line.label === '1') return prompt.kind !== 'key' && isNextItem(line, nextItem);
  // Question 3 can follow choice 2, and then precedes another choice 1.
  if (!field || following[0]?.text.startsWith(`1${line.suffix}`)) return false;
  return isNextItem(field, line);
}

/** Text is a prompt if it has a "?", precedes a list, or is a sentence that precedes an answer. */
function isPrompt({ text }: Line, next?: Line): boolean {
  if (next?.kind === 'answer' && /^[\d "(]*\p{Lu}/mu.test(text)) return true;
  return /\?$/m.test(text) || next?.kind === 'bullet' || /^[a1]$/i.test(next?.label ?? '');
}

function continuesSection(section: Section, line: Line, following: Line[]): boolean {
  if (line.kind === 'number') return isListItem(section, line, following);
  if (line.kind !== 'text') return line.kind !== 'question' && line.kind !== 'key';
  const { prompt, lines, field } = section;
  const [next] = following;
  const isAfterStatements = field?.kind === 'number' && next?.kind === 'letter';
  if (isAfterStatements || (lines.at(-1) ?? prompt).body === '') return true;
  if (!field && prompt.kind !== 'text') return !line.isAfterBlank || next?.kind !== 'answer';
  return !isPrompt(line, next) && (!line.isAfterBlank || field?.kind === 'explanation');
}

export function splitSections(lines: Line[]): Section[] {
  const sections: Section[] = [];
  for (const [index, line] of lines.entries()) {
    const section = sections.at(-1);
    if (section && continuesSection(section, line, lines.slice(index + 1, index + 3))) {
      section.lines.push(line);
      if (line.kind !== 'text') section.field = line;
    } else sections.push({ prompt: line, lines: [] });
  }
  return sections;
}
