import { GUIDE_PAGE_IDS } from '@Constants/guidePages';
import { i18n } from '@Locales/i18n';
import type { GlossaryEntry, GuidePageId, GuideSection } from '@Types/guide';
import type { QuizContent } from '@Types/quiz';

export function getPageSections(pageId: GuidePageId): GuideSection[] {
  const sections = i18n.t(`guide:pages.${pageId}.sections`, { returnObjects: true });
  return sections.map((section) => ({ ...section, pageId }));
}

export function getPageQuiz(pageId: GuidePageId): QuizContent {
  return {
    title: i18n.t('guide:practiceQuizTitle', { title: i18n.t(`guide:pages.${pageId}.title`) }),
    questions: i18n.t(`guide:quizzes.${pageId}`, { returnObjects: true }),
  };
}

export interface GuideContent {
  glossary: GlossaryEntry[];
  sections: GuideSection[];
}

export function getGuideContent(): GuideContent {
  return {
    glossary: i18n.t('guide:glossary', { returnObjects: true }),
    sections: GUIDE_PAGE_IDS.flatMap(getPageSections),
  };
}
