import { HPA_PER_INHG, METERS_PER_MILE, type Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { ObservationField } from '@Types/observations';
import { formatBearing } from '@Utils/Aviation/aviationFormat';
import { formatNumber, MISSING_VALUE } from '@Utils/unitFormat';
import { convertTemperature } from '@Utils/units';

import { type Entry, getCell } from './entries';

const UNREADABLE_VALUE = '?';

/** Wind stays in knots, as in the reports. */
export type FieldUnits = Pick<Units, 'temp' | 'distance' | 'pressure'>;

interface DisplayUnit {
  symbol: string;
  /** Converts from the server's unit. */
  convertValue: (value: number) => number;
  /** Formats a converted value. */
  formatValue: (value: number) => string;
}

/** Below 3 miles, quarters of a mile are reported, and 2.98 miles is IFR while 3 is not. */
function formatVisibilityValue(distance: number, isInMiles: boolean): string {
  return String(Number(isInMiles && distance < 3 ? distance.toFixed(2) : distance.toPrecision(2)));
}

export function getDisplayUnit(field: ObservationField, units: FieldUnits): DisplayUnit {
  const isInMiles = units.distance === 'mi';
  const isInInches = units.pressure === 'inHg';
  switch (field) {
    case 'wind':
      return { symbol: i18n.t('units.kt'), convertValue: (kt) => kt, formatValue: formatNumber };
    case 'visibility':
      return {
        symbol: isInMiles ? i18n.t('observations:statuteMiles') : i18n.t('units.km'),
        convertValue: (sm) => (isInMiles ? sm : (sm * METERS_PER_MILE) / 1000),
        formatValue: (distance) => formatVisibilityValue(distance, isInMiles),
      };
    case 'altimeter':
      return {
        symbol: i18n.t(`units.${units.pressure}`),
        convertValue: (hpa) => (isInInches ? hpa / HPA_PER_INHG : hpa),
        formatValue: (pressure) => formatNumber(pressure, isInInches ? 2 : 0),
      };
    default:
      return {
        symbol: `°${units.temp}`,
        convertValue: (tempC) => convertTemperature(tempC, units.temp),
        formatValue: formatNumber,
      };
  }
}

/** "29.92 inHg", for a `value` in the server's unit. */
export function formatInDisplayUnit(value: number, unit: DisplayUnit): string {
  return `${unit.formatValue(unit.convertValue(value))} ${unit.symbol}`;
}

function addVisibilityBound(text: string, { visibilityBound }: Entry): string {
  if (visibilityBound === 'below') return `<${text}`;
  return visibilityBound === 'above' ? `>${text}` : text;
}

/** "84°" or "220/12", for a table column. */
export function formatShortCell(entry: Entry, field: ObservationField, units: FieldUnits): string {
  const { value, qc } = getCell(entry, field);
  if (value === null) return qc === 'suspect' ? UNREADABLE_VALUE : MISSING_VALUE;
  const unit = getDisplayUnit(field, units);
  const text = unit.formatValue(unit.convertValue(value));
  if (field === 'altimeter') return text;
  if (field === 'visibility') return addVisibilityBound(text, entry);
  if (field !== 'wind') return `${text}°`;

  if (value === 0) return i18n.t('weather:calm');
  const direction = entry.isWindVariable ? 'VRB' : entry.windDirDeg?.toString().padStart(3, '0');
  return `${direction ?? MISSING_VALUE}/${text.padStart(2, '0')}`;
}

function formatEntryWind({ windDirDeg, isWindVariable, gustKt }: Entry, speed: string): string {
  let wind = isWindVariable ? i18n.t('observations:values.variableWind', { speed }) : speed;
  if (windDirDeg) {
    const direction = formatBearing(windDirDeg);
    wind = i18n.t('observations:values.windDirection', { direction, speed });
  }
  if (gustKt === null) return wind;
  return i18n.t('observations:values.gust', { wind, gust: formatNumber(gustKt) });
}

/** "220° at 12 kt, gusts 20" or "96 °F, suspect". */
export function formatLongCell(entry: Entry, field: ObservationField, units: FieldUnits): string {
  const { value, qc } = getCell(entry, field);
  if (value === null) {
    return i18n.t(`observations:values.${qc === 'suspect' ? 'unreadable' : 'missing'}`);
  }
  let text = formatInDisplayUnit(value, getDisplayUnit(field, units));
  if (field === 'visibility') text = addVisibilityBound(text, entry);
  if (field === 'wind') text = formatEntryWind(entry, text);
  return qc === 'suspect' ? i18n.t('observations:values.suspect', { value: text }) : text;
}
