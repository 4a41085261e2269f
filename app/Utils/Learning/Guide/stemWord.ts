/**
 * Removes a plural s, then one English suffix, then a doubled last letter, so that "tornadoes"
 * equals "tornado" and "foggy" equals "fog". The result is a prefix of the lower-case `word`.
 */
export function stemWord(word: string): string {
  return word
    .replace(/^(.{2,})s$/, '$1')
    .replace(/^(.{2,}?)(ing|ied|ed|ie|e|y)$/, '$1')
    .replace(/([a-z])\1$/, '$1');
}
