/** Counts code points, as the server does. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function truncateText(text: string, maxLength: number): string {
  // A code point has at most two code units, so the rest of a long text is never iterated.
  return [...text.slice(0, 2 * maxLength)].slice(0, maxLength).join('');
}

export function exceedsLength(text: string, maxLength: number): boolean {
  return text.length > maxLength && truncateText(text, maxLength) !== text;
}

/** `head` has at most `maxLength` characters and, if possible, ends with a whole word. */
export function splitAtLength(text: string, maxLength: number): { head: string; tail: string } {
  const prefix = truncateText(text, maxLength);
  const spaceIndex = Math.max(prefix.lastIndexOf(' '), prefix.lastIndexOf('\n'));
  const head = prefix !== text && spaceIndex > 0 ? prefix.slice(0, spaceIndex) : prefix;
  return { head, tail: text.slice(head.length) };
}

/** Returns a key that ignores case, diacritics and spacing. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Normalizes line breaks and the Unicode form. */
export function normalizeText(text: string): string {
  return text.replace(/\r\n?|[\f\u2028\u2029]/g, '\n').normalize();
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
