import { RADIANS_PER_DEGREE } from '@Constants/units';
import type { MapPolygon } from '@Services/MapService';
import type { Alert, AlertRelation, CellAlert } from '@Types/alert';
import type { PolygonRings } from '@Types/map';
import type { Coordinates, Position } from '@Types/place';
import { isPointInPolygon } from '@Utils/Geo/pointInPolygon';
import { formatBbox, getPolygonBounds } from '@Utils/Map/mapBounds';
import { clampNumber } from '@Utils/numbers';
import type { Theme } from '@Utils/theme';

import { getAlertHue, sortAlertsByThreat } from './alertThreat';

const METERS_PER_DEGREE = 111_195;
/** The radius of an approximate position on iOS, which is coarser than Android's. */
const UNKNOWN_ACCURACY_M = 5000;
const IMMEDIATE_APPEARANCE = { strokeWidth: 3, fillAlphaHex: '24' };
// A watch can span the whole map, so a stronger fill would change the colors of the imagery.
const DEFAULT_APPEARANCE = { strokeWidth: 1, fillAlphaHex: '14' };

function getPolygonParts(polygon: Alert['polygon']): PolygonRings[] {
  if (polygon?.type === 'Polygon') return [polygon.coordinates];
  return polygon?.type === 'MultiPolygon' ? polygon.coordinates : [];
}

/** Returns the `bbox` parameter that covers `alert`, or undefined if it has no polygon. */
export function formatAlertBbox(alert: Alert): string | undefined {
  const bounds = getPolygonBounds(getPolygonParts(alert.polygon));
  return bounds ? formatBbox(bounds) : undefined;
}

/** Returns the polygons in drawing order: the greatest threat is last. */
export function createAlertPolygons(alerts: readonly Alert[], hues: Theme['hues']): MapPolygon[] {
  return sortAlertsByThreat(alerts)
    .reverse()
    .map((alert) => {
      const { id, polygon, isImmediate } = alert;
      const { fill, text } = hues[getAlertHue(alert)];
      const { strokeWidth, fillAlphaHex } = isImmediate ? IMMEDIATE_APPEARANCE : DEFAULT_APPEARANCE;
      const parts = getPolygonParts(polygon);
      return { id, parts, strokeColor: text, strokeWidth, fillColor: fill + fillAlphaHex };
    });
}

/** Uses a flat projection around `origin`, which is accurate at the size of a grid cell. */
function computeRingDistanceM(origin: Coordinates, ring: PolygonRings[number]): number {
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const points = ring.map(([lon = 0, lat = 0]) => ({
    x: (lon - origin.lon) * lonScale * METERS_PER_DEGREE,
    y: (lat - origin.lat) * METERS_PER_DEGREE,
  }));
  return points.reduce((minDistanceM, start, index) => {
    const end = points[index + 1] ?? start;
    const [dx, dy] = [end.x - start.x, end.y - start.y];
    const fraction = clampNumber(-(start.x * dx + start.y * dy) / (dx ** 2 + dy ** 2 || 1), 0, 1);
    return Math.min(minDistanceM, Math.hypot(start.x + fraction * dx, start.y + fraction * dy));
  }, Infinity);
}

export function computeAlertRelation(
  localArea: CellAlert['localArea'],
  position: Position,
): AlertRelation {
  const parts = getPolygonParts(localArea?.polygon ?? null);
  if (!localArea || parts.length === 0) return 'mayInclude';
  const uncertaintyM = localArea.toleranceM + (position.accuracyM ?? UNKNOWN_ACCURACY_M);
  if (parts.flat().some((ring) => computeRingDistanceM(position, ring) <= uncertaintyM)) {
    return 'mayInclude';
  }
  if (parts.some((rings) => isPointInPolygon(position, rings))) return 'includes';
  return localArea.isPartial ? 'mayInclude' : 'nearby';
}
