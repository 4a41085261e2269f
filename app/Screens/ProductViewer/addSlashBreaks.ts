const ZERO_WIDTH_SPACE = '\u200b';

/** Allows a line break after a slash between two words, instead of inside one of them. */
export function addSlashBreaks(title: string): string {
  return title.replace(/\b\/\b/g, `/${ZERO_WIDTH_SPACE}`);
}
