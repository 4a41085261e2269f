import { i18n } from '@Locales/i18n';
import type { Alert } from '@Types/alert';
import { formatAlertSubject, formatAlertTitle } from '@Utils/Alerts/alertFormat';
import { hasEndTime } from '@Utils/Alerts/alertSelection';
import { formatMonthAndDay, formatTime, type TimeFormat } from '@Utils/timeFormat';
import { getLocalDate } from '@Utils/timeZones';

interface AlertParagraph {
  label: string | null;
  text: string;
}

const PARAGRAPH_SEPARATOR = /\n\s*\n|\n(?=\* )/;
// Other upper-case text before "...", such as "TAKE COVER NOW...", is part of the message.
const SECTION_LABELS = [
  'WHAT',
  'WHERE',
  'WHEN',
  'HAZARD',
  'SOURCE',
  'IMPACT',
  'IMPACTS',
  'ADDITIONAL DETAILS',
  'AFFECTED AREA',
  'TIMING',
  'WIND',
  'WINDS',
  'OUTFLOW WINDS',
  'HUMIDITY',
  'RELATIVE HUMIDITY',
  'TEMPERATURES',
  'THUNDERSTORMS',
  'LIGHTNING',
  'SEVERITY',
  'WEATHER',
  'FIRE ENVIRONMENT',
  'HEALTH INFORMATION',
];
const LABEL_PATTERN = new RegExp(`^(${SECTION_LABELS.join('|')})[.]{3}\\s*(?=\\S)`);
/** ".WED NIGHT..." in a marine forecast. */
const FORECAST_PERIOD_PATTERN = /^\.[A-Z][A-Za-z ]*\.\.\./;
const LIST_ITEM_PATTERN = /^- /;
const LIST_INTRODUCTION_PATTERN = /(\.\.\.|:)$/;
const TABLE_ROW_PATTERN = /\S {3,}\S/;

function isLineBreakSignificant(previousLine: string, line: string): boolean {
  return (
    LIST_ITEM_PATTERN.test(line) ||
    FORECAST_PERIOD_PATTERN.test(line) ||
    LIST_INTRODUCTION_PATTERN.test(previousLine) ||
    [previousLine, line].some((text) => TABLE_ROW_PATTERN.test(text))
  );
}

function joinWrappedLines(paragraph: string): string {
  const lines = paragraph.split('\n').map((line) => line.trim());
  return lines
    .map((line, index) => {
      const separator = isLineBreakSignificant(lines[index - 1] ?? '', line) ? '\n' : ' ';
      return separator + line.replace(LIST_ITEM_PATTERN, '• ');
    })
    .join('')
    .trim();
}

/** Splits hard-wrapped bulletin text into paragraphs that wrap at any width. */
export function reflowAlertText(text: string): AlertParagraph[] {
  return text
    .split(PARAGRAPH_SEPARATOR)
    .map((paragraph) => joinWrappedLines(paragraph).replace(/^\* /, ''))
    .filter((paragraph) => paragraph !== '')
    .map((paragraph) => {
      const label = LABEL_PATTERN.exec(paragraph)?.[1];
      return {
        label: label ? label.charAt(0) + label.slice(1).toLowerCase() : null,
        text: paragraph.replace(LABEL_PATTERN, ''),
      };
    });
}

export function formatShareText(alert: Alert, format: TimeFormat): string {
  const { headline, description, instruction, areaDescription, issuer, expires } = alert;
  const paragraphs = [description, instruction ?? ''].flatMap(reflowAlertText);
  const title = formatAlertTitle(alert);
  const expiryText = i18n.t('alerts:share.expires', {
    date: formatMonthAndDay(getLocalDate(expires, format.timeZone)),
    time: formatTime(expires, { ...format, isZoneHidden: true }),
    timeZone: format.timeZone,
  });
  return [
    !headline.includes(title) && title,
    headline,
    formatAlertSubject(alert) && alert.subject,
    areaDescription && i18n.t('alerts:share.areas', { areas: areaDescription }),
    ...paragraphs.map(({ label, text }) => (label ? `${label}: ${text}` : text)),
    hasEndTime(alert) ? expiryText : i18n.t('alerts:share.noEnd'),
    issuer && i18n.t('alerts:share.issuer', { issuer }),
    i18n.t('alerts:share.footer'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
