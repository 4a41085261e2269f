import { i18n } from '@Locales/i18n';
import { MISSING_VALUE } from '@Utils/unitFormat';

/** The World Health Organization's exposure categories. */
const UV_LEVELS = [
  { name: 'extreme', minIndex: 11 },
  { name: 'veryHigh', minIndex: 8 },
  { name: 'high', minIndex: 6 },
  { name: 'moderate', minIndex: 3 },
] as const;

export function formatUvIndex(uvIndex: number | null): string {
  if (uvIndex === null) return MISSING_VALUE;
  const roundedIndex = Math.round(uvIndex);
  const level = UV_LEVELS.find(({ minIndex }) => roundedIndex >= minIndex)?.name ?? 'low';
  return `${roundedIndex} · ${i18n.t(`currentDetail:uvLevels.${level}`)}`;
}
