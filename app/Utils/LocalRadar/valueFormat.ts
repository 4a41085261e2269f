import { KNOTS_PER_MPS, METERS_PER_FOOT, type Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { SiteLayer, SiteProduct } from '@Types/localRadar';
import { formatNumber, formatWindSpeed } from '@Utils/unitFormat';

import type { GateReading } from './valueTile';

/** "4,250 ft" or "1,300 m", rounded to a multiple of `step`. */
export function formatHeight(heightM: number, units: Units, step = 50): string {
  const isFeet = units.distance === 'mi';
  const height = Math.round((isFeet ? heightM / METERS_PER_FOOT : heightM) / step) * step;
  return i18n.t(`localRadar:units.${isFeet ? 'ft' : 'm'}`, {
    value: height.toLocaleString('en-US'),
  });
}

/** "Velocity 0.5°". */
export function formatLayerName({ product, tiltIndex }: SiteLayer): string {
  const name = i18n.t(`localRadar:products.${product.id}.name`);
  const tilt = product.tiltsDeg[tiltIndex];
  return tilt === undefined ? name : i18n.t('localRadar:layerName', { product: name, tilt });
}

export function formatClassName(category: string | null | undefined): string {
  const names: Record<string, string> = i18n.t('localRadar:classes', { returnObjects: true });
  return names[category ?? ''] ?? i18n.t('localRadar:classes.unknown');
}

function formatValue(value: number, product: SiteProduct, units: Units): string {
  switch (product.id) {
    case 'reflectivity':
      return i18n.t('localRadar:units.dbz', { value: formatNumber(value) });
    case 'velocity': {
      const speed = formatWindSpeed(Math.abs(value) * KNOTS_PER_MPS, units);
      if (value === 0) return i18n.t('localRadar:readout.neither', { speed });
      return i18n.t(`localRadar:readout.${value < 0 ? 'toward' : 'away'}`, { speed });
    }
    case 'correlation':
      return i18n.t('localRadar:readout.correlation', { value: formatNumber(value, 2) });
    case 'hydrometeorClass':
      return formatClassName(product.stops.find((stop) => stop.value === value)?.category);
    case 'differentialReflectivity':
      return i18n.t('localRadar:units.db', { value: formatNumber(value, 1) });
    case 'echoTops':
      return formatHeight(value * 1000 * METERS_PER_FOOT, units, 100);
    case 'integratedLiquid':
      return i18n.t('localRadar:units.kgPerM2', { value: formatNumber(value, value < 10 ? 1 : 0) });
  }
}

export function formatReading(reading: GateReading, product: SiteProduct, units: Units): string {
  if (reading.kind !== 'value') return i18n.t(`localRadar:readout.${reading.kind}`);
  const value = formatValue(reading.value, product, units);
  return reading.isLowerBound ? i18n.t('localRadar:readout.atLeast', { value }) : value;
}
