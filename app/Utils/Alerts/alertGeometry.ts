import type { Hue } from '@Constants/colors';
import type { MapLine, MapPolygon } from '@Services/MapService';
import type { Alert, AlertRelation, CellAlert } from '@Types/alert';
import type { MapBounds, PolygonRings } from '@Types/map';
import type { Coordinates, Position } from '@Types/place';
import { convertToPoints, getPolygonParts } from '@Utils/Geo/geoJson';
import { projectPoint } from '@Utils/Geo/localPlane';
import { isPointInPolygon } from '@Utils/Geo/pointInPolygon';
import { addCasings } from '@Utils/Map/lineCasing';
import { formatBbox, getPolygonBounds } from '@Utils/Map/mapBounds';
import { clampNumber } from '@Utils/numbers';
import type { Theme } from '@Utils/theme';

import { getAlertHue, isWarning, sortAlertsByThreat } from './alertThreat';
import { getHazardFamily, type HazardFamily } from './hazardFamily';

/** The radius of an approximate position on iOS, which is coarser than Android's. */
const UNKNOWN_ACCURACY_M = 5000;
// A stronger fill would change the colors of the radar beneath it.
const WARNING_APPEARANCE = { strokeWidth: 3, fillAlphaHex: '33' };
const OUTLINE_APPEARANCE = { strokeWidth: 1.5, fillAlphaHex: '00' };
const FAMILY_HUES: Partial<Record<HazardFamily, Hue>> = {
  tornado: 'red',
  thunderstorm: 'orange',
  flood: 'blue',
};

/** Thunderstorm and flash flood warnings have the same severity, so severity alone is ambiguous. */
function getMapHue(alert: Alert): Hue {
  return FAMILY_HUES[getHazardFamily(alert.event)] ?? getAlertHue(alert);
}

export function getAlertBounds(alert: Alert): MapBounds | null {
  return getPolygonBounds(getPolygonParts(alert.polygon));
}

/** Returns the `bbox` parameter that covers `alert`, or undefined if it has no polygon. */
export function formatAlertBbox(alert: Alert): string | undefined {
  const bounds = getAlertBounds(alert);
  return bounds ? formatBbox(bounds) : undefined;
}

/** Returns the polygons in drawing order: the greatest threat is last. */
export function createAlertPolygons(alerts: readonly Alert[], hues: Theme['hues']): MapPolygon[] {
  return sortAlertsByThreat(alerts)
    .reverse()
    .map((alert) => {
      const { fill, text } = hues[getMapHue(alert)];
      const { strokeWidth, fillAlphaHex } = isWarning(alert)
        ? WARNING_APPEARANCE
        : OUTLINE_APPEARANCE;
      const parts = getPolygonParts(alert.polygon);
      return {
        id: alert.id,
        parts,
        strokeColor: text,
        strokeWidth,
        fillColor: fill + fillAlphaHex,
      };
    });
}

/** Returns an outline with a casing, for a map on which radar fills the alert's area. */
export function createAlertOutline(alert: Alert, hues: Theme['hues']): MapLine[] {
  const rings = getPolygonParts(alert.polygon).flat();
  return addCasings(
    rings.map((ring, index) => ({
      id: `${alert.id}:${index}`,
      points: convertToPoints(ring),
      color: hues[getMapHue(alert)].fill,
      width: WARNING_APPEARANCE.strokeWidth,
    })),
  );
}

function computeRingDistanceM(origin: Coordinates, ring: PolygonRings[number]): number {
  const points = convertToPoints(ring).map((point) => projectPoint(point, origin));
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
