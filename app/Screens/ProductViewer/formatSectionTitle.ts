const ZERO_WIDTH_SPACE = '\u200b';

/** Lets "WATCHES/WARNINGS/ADVISORIES" wrap after a slash instead of inside a word. */
export function formatSectionTitle(title: string): string {
  return title.replace(/\b\/\b/g, `/${ZERO_WIDTH_SPACE}`);
}
