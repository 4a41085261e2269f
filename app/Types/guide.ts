import type { guide } from '@Locales/en/guide';

export type GuideGroupId = keyof typeof guide.groups;

export type GuidePageId = keyof typeof guide.pages;

/** The ID of the section that shows the diagram. */
export type GuideDiagramId = keyof typeof guide.diagrams;

export type GuideDiagramLabelKey<Id extends GuideDiagramId> =
  keyof (typeof guide.diagrams)[Id]['labels'];

export interface GuideSection {
  id: string;
  pageId: GuidePageId;
  title: string;
  text: string;
  /** Coded text or a formula. */
  example?: string;
  /** Rows of a code, value or name, and its meaning. */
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
