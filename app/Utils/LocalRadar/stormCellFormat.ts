import type { Hue } from '@Constants/colors';
import { METERS_PER_FOOT, RADIANS_PER_DEGREE, type Units } from '@Constants/units';
import { i18n } from '@Locales/i18n';
import type { IconName } from '@Types/icon';
import type { StormCell } from '@Types/localRadar';
import type { Coordinates } from '@Types/place';
import { formatHailSize } from '@Utils/Alerts/threatFormat';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import { projectPoint } from '@Utils/Geo/localPlane';
import { capitalizeText, joinDetails } from '@Utils/text';
import { formatCompassPoint, formatDistance, formatWindSpeed } from '@Utils/unitFormat';

import { formatHeight } from './valueFormat';

function formatDirection(directionDeg: number): string {
  const names = i18n.t('localRadar:directions', { returnObjects: true });
  return names.at(Math.round((directionDeg / 360) * names.length) % names.length) ?? '';
}

/** Counts a strength that this version does not know as rotation. */
export function hasMesocyclone({ rotation }: StormCell): boolean {
  return rotation !== null && rotation.strength !== 'none' && rotation.strength !== 'weak';
}

export function getCellAppearance(cell: StormCell): { icon: IconName; hue: Hue } {
  if (cell.hasTornadoSignature) return { icon: 'funnel', hue: 'red' };
  if (hasMesocyclone(cell)) {
    return { icon: 'sync', hue: cell.rotation?.strength === 'moderate' ? 'orange' : 'red' };
  }
  return { icon: 'thunderstorm', hue: cell.isSignificant ? 'yellow' : 'gray' };
}

/** "Up to 1.75 in". */
export function formatCellHail({ hail }: StormCell, units: Units): string {
  if (!hail) return i18n.t('localRadar:cell.unknown');
  if (hail.sizeIn === 0) return i18n.t('localRadar:cell.notDetected');
  const size = formatHailSize(hail.sizeIn, units);
  return i18n.t(`localRadar:cell.hailSize.${hail.sizeBound ?? 'exact'}`, {
    size,
    defaultValue: size,
  });
}

export function formatCellRotation({ rotation }: StormCell): string {
  const defaultValue = i18n.t('localRadar:cell.unknown');
  if (!rotation) return defaultValue;
  return i18n.t(`localRadar:cell.strength.${rotation.strength}`, { defaultValue });
}

export function formatCellTop({ topFt, isTopLowerBound }: StormCell, units: Units): string {
  if (topFt === null) return i18n.t('localRadar:cell.unknown');
  const value = formatHeight(topFt * METERS_PER_FOOT, units, 100);
  return isTopLowerBound ? i18n.t('localRadar:readout.atLeast', { value }) : value;
}

function formatRotationThreat(cell: StormCell): string | undefined {
  if (cell.hasTornadoSignature) return i18n.t('localRadar:cell.title.tornadoSignature');
  if (!hasMesocyclone(cell)) return undefined;
  const key = cell.rotation?.strength === 'strong' ? 'strongRotation' : 'rotation';
  return i18n.t(`localRadar:cell.title.${key}`);
}

function formatHailThreat({ hail }: StormCell, units: Units): string | undefined {
  if (!hail?.sizeIn) return undefined;
  return i18n.t(
    [`localRadar:cell.title.hail.${hail.sizeBound ?? 'exact'}`, 'localRadar:cell.title.hail.exact'],
    { size: formatHailSize(hail.sizeIn, units) },
  );
}

/** "Strong rotation · hail to 2.5 in". */
export function formatCellTitle(
  cell: StormCell,
  units: Units,
  { maxThreatCount = 2 } = {},
): string {
  const threats = [formatRotationThreat(cell), formatHailThreat(cell, units)].filter(Boolean);
  if (threats.length > 0) return capitalizeText(joinDetails(threats.slice(0, maxThreatCount)));
  return i18n.t(`localRadar:cell.title.${cell.isSignificant ? 'strongCell' : 'cell'}`);
}

/** "NE at 35 mph". */
export function formatCellMotion({ motion }: StormCell, units: Units): string {
  if (!motion) return i18n.t('localRadar:cell.motion.unknown');
  if (motion.speedKt === 0) return i18n.t('localRadar:cell.motion.stationary');
  const speed = formatWindSpeed(motion.speedKt, units);
  return i18n.t('localRadar:cell.motion.moving', {
    direction: formatCompassPoint(motion.towardDeg),
    speed,
  });
}

/** "moving northeast at 35 mph". */
export function formatMotionClause({ motion }: StormCell, units: Units): string {
  if (!motion) return i18n.t('localRadar:cell.motionClause.unknown');
  if (motion.speedKt === 0) return i18n.t('localRadar:cell.motionClause.stationary');
  const speed = formatWindSpeed(motion.speedKt, units);
  return i18n.t('localRadar:cell.motionClause.moving', {
    direction: formatDirection(motion.towardDeg),
    speed,
  });
}

/** "31 mi west". */
export function formatOffset(target: Coordinates, origin: Coordinates, units: Units): string {
  const { x, y } = projectPoint(target, origin);
  return i18n.t('localRadar:offset', {
    distance: formatDistance(computeDistanceM(origin, target), units),
    direction: formatDirection(Math.atan2(x, y) / RADIANS_PER_DEGREE),
  });
}
