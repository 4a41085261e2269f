import { METERS_PER_FOOT, MM_PER_INCH, type Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { ImageryLayer } from '@Types/imagery';
import { formatNumber, formatTemperature } from '@Utils/unitFormat';

const KM_PER_KILOFOOT = METERS_PER_FOOT;
const TICK_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

type Legend = ImageryLayer['legend'];

export interface ScaleTick {
  /** From 0 at the start of the scale to 1 at its end. */
  position: number;
  label: string;
}

/** Returns the number in the user's unit, without that unit. */
function formatLegendValue(value: number, unit: Legend['unit'], units: Units): string {
  if (unit === 'celsius') return formatTemperature(value, units);
  if (unit === 'kft' && units.distance === 'km') return formatNumber(value * KM_PER_KILOFOOT, 1);
  if (unit === 'mmPerHour' && units.precipitation === 'in') {
    return (value / MM_PER_INCH).toPrecision(1);
  }
  return String(value);
}

export function formatLegendStop(
  stop: Legend['stops'][number],
  unit: Legend['unit'],
  units: Units,
): string {
  if (stop.category !== null) {
    const names: Record<string, string> = i18n.t('radar:legend.categories', {
      returnObjects: true,
    });
    return names[stop.category] ?? stop.category;
  }
  if (stop.value === null) return '';
  const value = formatLegendValue(stop.value, unit, units);
  switch (unit) {
    case 'mmPerHour':
      return i18n.t(`radar:legend.rate.${units.precipitation}`, { value });
    case 'dbz':
      return i18n.t('radar:legend.dbz', { value });
    case 'kft':
      return i18n.t(`radar:legend.height.${units.distance}`, { value });
    default:
      return value;
  }
}

/** A word for the weakest color, then numbers. Only the last number has the unit. */
export function listScaleTicks({ legend, product }: ImageryLayer, units: Units): ScaleTick[] {
  const { stops, unit } = legend;
  const lastIndex = stops.length - 1;
  const tickIndexes = TICK_FRACTIONS.map((fraction) => Math.round(fraction * lastIndex));
  return stops.flatMap((stop, index) => {
    const position = index / lastIndex;
    if (index === 0) return { position, label: i18n.t(`radar:products.${product}.low`) };
    if (index === lastIndex) {
      const label = formatLegendStop(stop, unit, units) || i18n.t(`radar:products.${product}.high`);
      return { position, label };
    }
    if (stop.value === null || !tickIndexes.includes(index)) return [];
    return { position, label: formatLegendValue(stop.value, unit, units) };
  });
}
