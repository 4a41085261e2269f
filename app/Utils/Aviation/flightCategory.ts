import { STALE_METAR_AGE_MS } from '@Constants/aviation';
import type { Hue } from '@Constants/colors';
import { i18n } from '@Locales/i18n';
import type { FlightCategory } from '@Types/aviation';

/** Unknown ranks below VFR, so that missing data never reads as the best case. */
const CATEGORIES_WORST_FIRST = ['LIFR', 'IFR', 'MVFR', 'Unknown', 'VFR'] as const;

const CATEGORY_HUES: Record<FlightCategory, Hue> = {
  VFR: 'green',
  MVFR: 'blue',
  IFR: 'red',
  LIFR: 'magenta',
  Unknown: 'gray',
};

/** Returns Unknown for a value that this version does not know. */
export function normalizeCategory(category: string): FlightCategory {
  return CATEGORIES_WORST_FIRST.find((knownCategory) => knownCategory === category) ?? 'Unknown';
}

export function findWorstCategory(categories: readonly string[]): FlightCategory | undefined {
  const knownCategories = categories.map(normalizeCategory);
  return CATEGORIES_WORST_FIRST.find((category) => knownCategories.includes(category));
}

export function getCategoryHue(category: string): Hue {
  return CATEGORY_HUES[normalizeCategory(category)];
}

export function formatCategory(category: string): string {
  return i18n.t(`aviation:categories.${normalizeCategory(category)}`);
}

/** One character, for places where the name does not fit. */
export function formatCategoryInitial(category: string): string {
  return i18n.t(`aviation:categoryInitials.${normalizeCategory(category)}`);
}

/** A time far in the future is a wrong time group or a wrong clock, so it is not current either. */
export function isObservationStale(observedAt: string | null, now: number): boolean {
  return observedAt !== null && Math.abs(now - Date.parse(observedAt)) > STALE_METAR_AGE_MS;
}
