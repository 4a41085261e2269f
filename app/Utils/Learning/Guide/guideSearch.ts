import type { GlossaryEntry, GuideLookup, GuideSection } from '@Types/guide';
import { foldText } from '@Utils/text';

import type { GuideContent } from './guideContent';
import { formatSection, formatTableRows } from './guideFormat';
import { stemWord } from './stemWord';

const getNames = ({ term, aliases = [] }: GlossaryEntry): string[] => [term, ...aliases];

const isCode = (name: string): boolean => name === name.toUpperCase();

const splitWords = (text: string): string[] => foldText(text).match(/[a-z\d$]+/g) ?? [];

const foldName = (text: string): string => splitWords(text).join('');

/** Returns the stems of `text` between spaces, so that `includes` matches whole words. */
const stemPhrase = (text: string): string => ` ${splitWords(text).map(stemWord).join(' ')} `;

/** Splits groups into codes: BKN040CB gives BKN and CB, and -TSRA gives TS and RA. */
function extractCodes(text: string, glossary: GlossaryEntry[]): Set<string> {
  const knownCodes = new Set(glossary.flatMap(getNames).filter(isCode));
  const tokens = text.match(/AO[12]|[A-Z]{2,}|\$/g) ?? [];
  return new Set(
    tokens.flatMap((token) => {
      const pairs = token.match(/..?/g) ?? [];
      const isCompound = !knownCodes.has(token) && pairs.every((pair) => knownCodes.has(pair));
      return isCompound ? pairs : [token];
    }),
  );
}

/** Matches by name are sorted before matches by code. */
function findTermsInText(text: string, glossary: GlossaryEntry[]): GlossaryEntry[] {
  const codes = extractCodes(text, glossary);
  const stems = stemPhrase(text);
  const isNamed = (name: string): boolean => !isCode(name) && stems.includes(stemPhrase(name));
  const namedEntries = glossary.filter((entry) => getNames(entry).some(isNamed));
  const codedEntries = glossary.filter((entry) => getNames(entry).some((name) => codes.has(name)));
  return [...new Set([...namedEntries, ...codedEntries])];
}

export function lookUpText(
  { glossary, sections }: GuideContent,
  { text, sectionId }: GuideLookup,
): GuideContent {
  return {
    glossary: findTermsInText(text, glossary),
    sections: sections.filter(({ id }) => id === sectionId),
  };
}

/** Whether one of `words` starts with `queryWord` or has the same stem. */
function hasWord(words: string[], queryWord: string): boolean {
  const stem = stemWord(queryWord);
  return words
    .filter((word) => word.startsWith(stem))
    .some((word) => word.startsWith(queryWord) || stemWord(word) === stem);
}

/** Returns a predicate for texts that contain every word of `query`. */
function createMatcher(query: string): (text: string) => boolean {
  const queryWords = splitWords(query);
  return (text) => {
    const words = splitWords(text);
    return queryWords.length > 0 && queryWords.every((queryWord) => hasWord(words, queryWord));
  };
}

/** Returns the first sentence or table row that matches `query`, or else the first sentence. */
export function findExcerpt(section: GuideSection, query: string): string {
  const passages = [...section.text.split(/(?<=\.) /), ...formatTableRows(section)];
  return passages.find(createMatcher(query)) ?? passages[0] ?? '';
}

/** Matches in a name or a title come before matches in the text. */
export function searchGuide({ glossary, sections }: GuideContent, query: string): GuideContent {
  const matchesQuery = createMatcher(query);
  const equalsQuery = (name: string): boolean => foldName(name) === foldName(query);
  const rankedEntries = [
    ...glossary.filter((entry) => getNames(entry).some(equalsQuery)),
    ...glossary.filter(({ term }) => stemPhrase(term) === stemPhrase(query)),
    ...findTermsInText(query.toUpperCase(), glossary),
    ...glossary.filter((entry) => matchesQuery(getNames(entry).join(' '))),
    ...glossary.filter((entry) => matchesQuery(entry.definition)),
  ];
  const rankedSections = [
    ...sections.filter((section) => matchesQuery(section.title)),
    ...sections.filter((section) => matchesQuery(`${section.pageId} ${formatSection(section)}`)),
  ];
  return { glossary: [...new Set(rankedEntries)], sections: [...new Set(rankedSections)] };
}
