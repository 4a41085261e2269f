import type { GlossaryEntry, GuideLookup } from '@Types/guide';
import { foldText } from '@Utils/text';

import { formatSection, type GuideContent } from './guideContent';

const getNames = ({ term, aliases = [] }: GlossaryEntry): string[] => [term, ...aliases];

const isCode = (name: string): boolean => name === name.toUpperCase();

/** Returns the words of `text`, each preceded by a space, so that `includes` finds a word start. */
function foldWords(text: string): string {
  const words = foldText(text).match(/[a-z\d$]+/g) ?? [];
  return words.map((word) => ` ${word}`).join('');
}

const foldName = (text: string): string => foldWords(text).replaceAll(' ', '');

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
  const words = `${foldWords(text)} `;
  const isNamed = (name: string): boolean =>
    !isCode(name) && [' ', 's '].some((ending) => words.includes(foldWords(name) + ending));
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

/** Matches in a name or a title come before matches in the text. */
export function searchGuide({ glossary, sections }: GuideContent, query: string): GuideContent {
  const queryWords = foldWords(query).match(/ \S+/g) ?? [];
  const matchesQuery = (text: string): boolean => {
    const words = foldWords(text);
    return queryWords.length > 0 && queryWords.every((word) => words.includes(word));
  };
  const equalsQuery = (name: string): boolean => foldName(name) === foldName(query);
  const rankedEntries = [
    ...glossary.filter((entry) => getNames(entry).some(equalsQuery)),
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
