import { i18n } from '@Locales/i18n';
import type { Product, ProductText } from '@Types/product';

function listParagraphs({ byline, sections }: ProductText): (string | null)[] {
  return [
    byline,
    ...sections.flatMap(({ title, blocks }) => [
      title,
      ...blocks.map(({ kind, text }) => (kind === 'bullet' ? `• ${text}` : text)),
    ]),
  ];
}

/** The issue time is in UTC and has a date, because the recipient can read it anywhere, any day. */
export function formatSharedText(product: Product, isOriginal: boolean): string {
  const { title, source, issuedAt, text } = product;
  const time = issuedAt && new Date(issuedAt).toISOString().slice(0, 16).replace('T', ' ');
  const paragraphs = text && (isOriginal ? [text.original] : listParagraphs(text));
  return [
    title,
    time && i18n.t('products:issue.utcTime', { time }),
    ...(paragraphs ?? []),
    i18n.t('states.unofficialSource', { source }),
  ]
    .filter(Boolean)
    .join('\n\n');
}
