import { KNOTS_PER_MPS, METERS_PER_FOOT, type Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { ColorStop, SiteLayer, SiteProduct } from '@Types/localRadar';
import { clampNumber } from '@Utils/numbers';
import type { ScaleTick } from '@Utils/Radar/legendFormat';
import { formatWindSpeed } from '@Utils/unitFormat';
import { convertWindSpeed } from '@Utils/units';

import { formatHeight } from './valueFormat';

const COLOR_COUNT = 49;
const MAX_SPEEDS = { mph: 100, kt: 100, kmh: 160 };

/** `labels` are evenly spaced from `min` to `max`, which are in the product's unit. */
interface Axis {
  min: number;
  max: number;
  labels: string[];
}

function buildVelocityAxis(units: Units): Axis {
  const speed = MAX_SPEEDS[units.wind];
  const max = speed / convertWindSpeed(KNOTS_PER_MPS, units.wind);
  const toward = i18n.t('localRadar:legend.toward', { speed });
  const away = i18n.t('localRadar:legend.away', { speed });
  const half = String(speed / 2);
  return { min: -max, max, labels: [toward, half, formatWindSpeed(0, units), half, away] };
}

function buildHeightAxis(units: Units): Axis {
  const maxM = units.distance === 'mi' ? 60_000 * METERS_PER_FOOT : 18_000;
  const labels = [0, 1, 2, 3].map((index) => formatHeight((index * maxM) / 3, units));
  return { min: 0, max: maxM / METERS_PER_FOOT / 1000, labels };
}

function buildUnitAxis(values: number[], unit: 'dbz' | 'db' | 'kgPerM2'): Axis {
  const max = Math.max(...values);
  const labels = values.map((value) =>
    value === max ? i18n.t(`localRadar:units.${unit}`, { value }) : String(value),
  );
  return { min: Math.min(...values), max, labels };
}

function buildAxis(productId: SiteProduct['id'], units: Units): Axis | undefined {
  switch (productId) {
    case 'reflectivity':
      return buildUnitAxis([10, 25, 40, 55, 70], 'dbz');
    case 'velocity':
      return buildVelocityAxis(units);
    case 'correlation':
      return { min: 0.2, max: 1, labels: ['0.2', '0.4', '0.6', '0.8', '1.0'] };
    case 'differentialReflectivity':
      return buildUnitAxis([-2, 0, 2, 4, 6], 'db');
    case 'echoTops':
      return buildHeightAxis(units);
    case 'integratedLiquid':
      return buildUnitAxis([0, 20, 40, 60, 80], 'kgPerM2');
    case 'hydrometeorClass':
      return undefined;
  }
}

/** Interpolates in RGB, as the server does for a tile. */
function interpolateStops(stops: ColorStop[], value: number): string {
  const upperIndex = clampNumber(
    stops.filter((stop) => stop.value < value).length,
    1,
    stops.length - 1,
  );
  const [lower, upper] = stops.slice(upperIndex - 1);
  if (!lower || !upper) return 'transparent';
  const fraction = clampNumber((value - lower.value) / (upper.value - lower.value), 0, 1);
  const channels = [1, 3, 5].map((start) => {
    const readChannel = ({ color }: ColorStop): number =>
      parseInt(color.slice(start, start + 2), 16);
    return Math.round(readChannel(lower) + fraction * (readChannel(upper) - readChannel(lower)));
  });
  return `rgb(${channels.join(', ')})`;
}

/** Returns undefined for a product whose colors are classes. */
export function buildLegendScale(
  { product, stops }: SiteLayer,
  units: Units,
): { colors: string[]; ticks: ScaleTick[] } | undefined {
  const axis = buildAxis(product.id, units);
  if (!axis) return undefined;
  const { min, max, labels } = axis;
  return {
    colors: Array.from({ length: COLOR_COUNT }, (_, index) =>
      interpolateStops(stops, min + ((max - min) * index) / (COLOR_COUNT - 1)),
    ),
    ticks: labels.map((label, index) => ({ label, position: index / (labels.length - 1) })),
  };
}
