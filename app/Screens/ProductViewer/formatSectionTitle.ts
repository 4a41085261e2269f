import products from '@Locales/en/products.json';
import { capitalizeText } from '@Utils/text';

const PLAIN_TERMS: Record<string, string> = products.sectionTerms;
// The longest term comes first, so that "DAY ONE" matches before "DAY".
const TERMS = Object.keys(PLAIN_TERMS).sort((first, second) => second.length - first.length);
const TERM_PATTERN = new RegExp(`\\b(${TERMS.join('|')})\\b`, 'g');
const OFFICE_ID_PATTERN = /^[A-Z]{3} (?=WATCHES\/)/;
const PERIOD_PATTERN = / \/(.+)\/$/;
const UPPERCASE_WORD_PATTERN = /[A-Z]{2}/;
const ZULU_HOUR_PATTERN = /\b(\d\d)Z\b/g;
const ZERO_WIDTH_SPACE = '\u200b';

/**
 * Returns a provider's `title` in plain words. A title with an unknown uppercase word keeps its
 * wording, because that word can be a place name or an acronym.
 */
export function formatSectionTitle(title: string): string {
  const plainTitle = title
    .replace(OFFICE_ID_PATTERN, '')
    .replace(PERIOD_PATTERN, ' ($1)')
    .replace(TERM_PATTERN, (term) => PLAIN_TERMS[term] ?? term);
  if (plainTitle === title || UPPERCASE_WORD_PATTERN.test(plainTitle)) {
    // Allows a line break after a slash instead of inside a word.
    return title.replace(/\b\/\b/g, `/${ZERO_WIDTH_SPACE}`);
  }
  return capitalizeText(plainTitle).replace(ZULU_HOUR_PATTERN, '$1:00 UTC');
}
