import type guideStrings from '@Locales/en/guide.json';

export type GuidePageId = keyof typeof guideStrings.pages;

export interface GuideSection {
  id: string;
  pageId: GuidePageId;
  title: string;
  text: string;
  /** Coded text or a formula. */
  example?: string;
  /** Rows of a code and its meaning. */
  table?: string[][];
}

export interface GlossaryEntry {
  term: string;
  /** Other names and codes for the term. */
  aliases?: string[];
  definition: string;
}

/** Opens the Guide at the terms that occur in `text`, and at a section. */
export interface GuideLookup {
  text: string;
  sectionId?: string;
}
