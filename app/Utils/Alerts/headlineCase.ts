const WORD_PATTERN = /[A-ZÀ-Ü]+/g;
/** Most abbreviations, such as PM, CDT and RH, have no vowel. */
const ABBREVIATION_PATTERN = /^(?:AM|UTC|AQI|NOAA|(?:A|AK|E)[DS]T|(?![FMS]T$)[^AEIOUYÀ-Ü]{2,})$/;
const MINOR_WORD_PATTERN = /^(?:AN?|AND|AT|BY|FOR|FROM|IN|OF|ON|OR|THE|TO)$/;
/** As in "15TH" and "PIKE'S". */
const SUFFIX_PATTERN = /\d(?:ST|ND|RD|TH)\b|'S\b/gi;

/** Converts upper-case `text` to headline case. Sentence case would need to know the names in it. */
export function formatHeadlineCase(text: string): string {
  if (text !== text.toUpperCase()) return text;
  return text
    .replace(WORD_PATTERN, (word, offset: number) => {
      if (ABBREVIATION_PATTERN.test(word)) return word;
      if (offset > 0 && MINOR_WORD_PATTERN.test(word)) return word.toLowerCase();
      return word.charAt(0) + word.slice(1).toLowerCase();
    })
    .replace(SUFFIX_PATTERN, (suffix) => suffix.toLowerCase());
}
