import { i18n } from '@Locales/i18n';
import type { GuideSection } from '@Types/guide';

const QUANTITY_PATTERN = /(\d) (°[CF]|ft|inHg|hPa|kt|mph|km|nm|sm|m|dBZ|UTC)\b/g;

/** Puts a no-break space between a number and its unit symbol. */
export function attachUnits(text: string): string {
  return text.replace(QUANTITY_PATTERN, '$1\u00a0$2');
}

export function formatTableRows({ table = [] }: GuideSection): string[] {
  return table.map((row) => row.join(': '));
}

export function formatSection(section: GuideSection): string {
  const { title, example, text } = section;
  return [title, example, text, ...formatTableRows(section)].filter(Boolean).join('\n');
}

export function formatSectionPrompt(section: GuideSection): string {
  const title = i18n.t(`guide:pages.${section.pageId}.title`);
  return `${i18n.t('askAi:requests.explainSection', { title })}\n\n${formatSection(section)}`;
}
