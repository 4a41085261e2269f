import { METERS_PER_FOOT, type Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { ImageryLayer } from '@Types/imagery';
import { formatNumber, formatTemperature } from '@Utils/unitFormat';

const KM_PER_KILOFOOT = METERS_PER_FOOT;

type Legend = ImageryLayer['legend'];

export function formatLegendStop(
  { value, category }: Legend['stops'][number],
  unit: Legend['unit'],
  units: Units,
): string {
  if (category !== null) {
    const names: Record<string, string> = i18n.t('radar:legend.categories', {
      returnObjects: true,
    });
    return names[category] ?? category;
  }
  if (value === null) return '';
  switch (unit) {
    case 'dbz':
      return i18n.t('radar:legend.dbz', { value });
    case 'celsius':
      return formatTemperature(value, units);
    case 'kft':
      return units.distance === 'km'
        ? i18n.t('radar:legend.kilometers', { value: formatNumber(value * KM_PER_KILOFOOT, 1) })
        : i18n.t('radar:legend.kilofeet', { value });
    default:
      return String(value);
  }
}
