import { GUIDE_PAGES } from '@Constants/guidePages';
import { i18n } from '@Locales/i18n';
import type { GlossaryEntry, GuidePageId, GuideSection } from '@Types/guide';

export function getPageSections(pageId: GuidePageId): GuideSection[] {
  const sections = i18n.t(`guide:pages.${pageId}.sections`, { returnObjects: true });
  return sections.map((section) => ({ ...section, pageId }));
}

export interface GuideContent {
  glossary: GlossaryEntry[];
  sections: GuideSection[];
}

export function getGuideContent(): GuideContent {
  return {
    glossary: i18n.t('guide:glossary', { returnObjects: true }),
    sections: GUIDE_PAGES.flatMap(({ id }) => getPageSections(id)),
  };
}

export function formatSection({ title, example, text, table = [] }: GuideSection): string {
  return [title, example, text, ...table.map((row) => row.join(': '))].filter(Boolean).join('\n');
}
