import type {
  ChanceKind,
  HazardOutlook,
  OutlookDay,
  OutlookHazard,
  OutlookLayer,
  PlaceRisk,
  RiskArea,
  RiskChance,
} from '@Types/outlook';
import type { Position } from '@Types/place';
import { computeAlertRelation } from '@Utils/Alerts/alertGeometry';

/** Contours are drawn by hand and clipped to a coarse coast, so a place at an edge is inside. */
const CONTOUR_TOLERANCE_M = 2000;
/** Later outlooks have one probability for all severe weather. */
const LAST_DETAILED_DAY_NUMBER = 2;

function findHighestValue(
  layer: OutlookLayer,
  measure: RiskArea['measure'],
  position: Position,
): number | undefined {
  const values = layer.areas
    .filter((area) => area.measure === measure)
    .filter(({ polygon }) => {
      const area = { polygon, toleranceM: CONTOUR_TOLERANCE_M, isPartial: false };
      return computeAlertRelation(area, position) !== 'nearby';
    })
    .map(({ value }) => value);
  return values.length > 0 ? Math.max(...values) : undefined;
}

function listChances(day: OutlookDay, position: Position): RiskChance[] {
  const kinds: ChanceKind[] =
    day.dayNumber <= LAST_DETAILED_DAY_NUMBER ? ['wind', 'hail', 'tornado'] : ['anySevere'];
  return kinds.map((kind) => {
    const layer = day.layers.find((candidate) => candidate.kind === kind);
    return {
      kind,
      probabilityPct: layer ? (findHighestValue(layer, 'probabilityPct', position) ?? 0) : null,
      intensity: layer && findHighestValue(layer, 'intensity', position),
    };
  });
}

function computeRisk(hazard: OutlookHazard, day: OutlookDay, position: Position): PlaceRisk {
  const categories = day.layers.find(({ kind }) => kind === 'category');
  const noRisk = { day, level: 0, chances: [] };
  if (!categories || categories.areas.some(({ measure }) => measure !== 'level')) {
    return { ...noRisk, status: 'unavailable' };
  }
  const level = findHighestValue(categories, 'level', position);
  if (level === undefined)
    return { ...noRisk, status: day.issuedAt ? 'outsideAreas' : 'emptyFile' };
  if (level === 0) return { ...noRisk, status: 'thunderstorms' };
  const chances = hazard === 'severe' ? listChances(day, position) : [];
  return { day, status: 'risk', level, chances };
}

/** Returns the risk at `position` for each day that has not ended. */
export function listPlaceRisks(
  outlook: HazardOutlook,
  position: Position,
  now: number,
): PlaceRisk[] {
  return outlook.days
    .filter((day) => Date.parse(day.validTo) > now)
    .map((day) => computeRisk(outlook.hazard, day, position));
}

/** Returns the earliest day with the highest level, or undefined if no day has a risk. */
export function findPeakRisk(risks: readonly PlaceRisk[]): PlaceRisk | undefined {
  const peakLevel = Math.max(1, ...risks.map(({ level }) => level));
  return risks.find(({ level }) => level === peakLevel);
}
