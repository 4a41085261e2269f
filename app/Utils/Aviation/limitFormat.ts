import { LIMIT_UNITS } from '@Constants/aviation';
import { i18n } from '@Locales/i18n';
import type { LimitName } from '@Types/aviation';
import { formatGroupedNumber } from '@Utils/numberInput';

import type { LimitResult } from './personalLimits';

export function formatLimitValue(name: LimitName, value: number): string {
  return `${formatGroupedNumber(value, 2)}\u00a0${i18n.t(`aviation:units.${LIMIT_UNITS[name]}`)}`;
}

/** "Beyond your ceiling and crosswind limits". */
export function formatLimitMessage(outcome: 'exceeded' | 'unchecked', names: LimitName[]): string {
  const labels = names.map((name) => i18n.t(`aviation:limits.names.${name}`));
  return i18n.t(`aviation:limits.${outcome}`, {
    count: labels.length,
    others: labels.slice(0, -1).join(', '),
    last: labels.at(-1),
  });
}

/** Returns no message only if every limit was checked and is met. */
export function listLimitMessages({ exceededNames, uncheckedNames }: LimitResult): string[] {
  const messages: string[] = [];
  if (exceededNames.length > 0) messages.push(formatLimitMessage('exceeded', exceededNames));
  if (uncheckedNames.length > 0) messages.push(formatLimitMessage('unchecked', uncheckedNames));
  return messages;
}
