import { MM_PER_INCH, type Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { Alert, AlertSummary, StormMotion } from '@Types/alert';
import { formatCompassPoint, formatWindSpeed } from '@Utils/unitFormat';

import { getHazardFamily } from './hazardFamily';

const SENTENCE_BOUNDARY = /(?<=[.!?])\s+/;
const ACTION_PATTERN =
  /\b(take (cover|shelter)|seek|(move|go|get) (to|in\w*|away|out|now|immediately)|evacuate|leave|turn around|climb|pull (aside|off)|stay (in\w*|off|away)|avoid|(do|should) not)\b/i;
const MAX_SHORT_SENTENCE_LENGTH = 40;

/** "1.75 in" or "4.4 cm". */
export function formatHailSize(sizeIn: number, units: Units): string {
  return units.precipitation === 'in'
    ? `${Number(sizeIn.toFixed(2))} ${i18n.t('units.in')}`
    : `${Number(((sizeIn * MM_PER_INCH) / 10).toFixed(1))} ${i18n.t('units.cm')}`;
}

/** "E 20 mph", where the direction is that of travel. */
export function formatMotion({ towardDeg, speedKt }: StormMotion, units: Units): string {
  if (speedKt === 0) return i18n.t('alerts:threat.stationary');
  return `${formatCompassPoint(towardDeg)} ${formatWindSpeed(speedKt, units)}`;
}

/** Returns labels such as "70 mph wind", the most dangerous first. */
export function listThreatLabels(alert: AlertSummary, units: Units): string[] {
  const { tornadoDetection, windGustKt, hailSizeIn, damageThreat } = alert;
  const hasMeasurement = Boolean(windGustKt ?? hailSizeIn) && !tornadoDetection;
  return [
    tornadoDetection && i18n.t(`alerts:threat.tornadoLabel.${tornadoDetection}`, ''),
    // The title names the higher damage threats.
    damageThreat === 'considerable' && !hasMeasurement && i18n.t('alerts:threat.considerableLabel'),
    windGustKt && i18n.t('alerts:threat.windLabel', { speed: formatWindSpeed(windGustKt, units) }),
    hailSizeIn && i18n.t('alerts:threat.hailLabel', { size: formatHailSize(hailSizeIn, units) }),
  ].filter((label): label is string => Boolean(label));
}

/** Returns the issuer's first unconditional protective action, or else the whole text. */
export function selectAction({ event, description, instruction }: Alert): string {
  // Civil authorities put the order into `description`.
  const parts = getHazardFamily(event) === 'civil' ? [description, instruction] : [instruction];
  const text = parts.join(' ').replace(/\s+/g, ' ').trim();
  const [first, second] = text
    .split(SENTENCE_BOUNDARY)
    .filter((sentence) => ACTION_PATTERN.test(sentence) && !/^if\b/i.test(sentence));
  if (first === undefined) return text;
  // "TAKE COVER NOW!" does not say where.
  return second && first.length <= MAX_SHORT_SENTENCE_LENGTH ? `${first} ${second}` : first;
}
