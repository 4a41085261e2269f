import { METERS_PER_MILE, type Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';

/** The distance starts at the grid point, which can be 8 km from the place, so it is approximate. */
export function formatGridDistance(distanceM: number, { distance: unit }: Units): string {
  const distance = Math.max(1, Math.round(distanceM / (unit === 'mi' ? METERS_PER_MILE : 1000)));
  return i18n.t('resources:distance', { distance, unit: i18n.t(`units.${unit}`) });
}
