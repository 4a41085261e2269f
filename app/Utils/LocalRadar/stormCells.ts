import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import type { StormMotion } from '@Types/alert';
import type { StormCell, StormCells } from '@Types/localRadar';
import type { Coordinates } from '@Types/place';
import { canExtrapolate, estimateArrival, extrapolatePosition } from '@Utils/Alerts/stormMotion';
import { computeDistanceM } from '@Utils/Geo/greatCircle';

const TRACK_STEP_MS = 15 * MINUTE_MS;
const TRACK_STEP_COUNT = 4;
const MAX_ANALYSIS_AGE_MS = 30 * MINUTE_MS;
const CELL_RADIUS_M = 10_000;
/** A tornadic storm often turns, so within this distance it matters whatever its track. */
const TORNADO_RADIUS_M = 30_000;
const LOCAL_RADIUS_M = 80_000;

export interface TimedCell extends StormCell {
  volumeTime: string;
}

export function listTimedCells({ cells, volumeTime }: StormCells): TimedCell[] {
  return cells.map((cell) => ({ ...cell, volumeTime }));
}

/** The rotation can be more than 10 km from the center of the precipitation. */
function listPositions({ lat, lon, rotation }: StormCell): Coordinates[] {
  return rotation?.position ? [{ lat, lon }, rotation.position] : [{ lat, lon }];
}

function buildMotion(cell: TimedCell): StormMotion | null {
  return cell.motion && { ...cell.motion, time: cell.volumeTime, positions: listPositions(cell) };
}

/** Returns a position for each quarter of the next hour. The motion extends a shorter forecast. */
export function listTrackPoints(cell: TimedCell): Coordinates[] {
  const motion = buildMotion(cell);
  if (!motion || motion.speedKt === 0) return [];
  return Array.from(
    { length: TRACK_STEP_COUNT },
    (_, index) =>
      cell.track[index] ?? extrapolatePosition(cell, motion, (index + 1) * TRACK_STEP_MS),
  );
}

/** Returns `now` for a cell that is already near. Undefined never means that the cell misses. */
export function estimateCellArrival(
  cell: TimedCell,
  place: Coordinates,
  now: number,
): number | undefined {
  const ageMs = now - Date.parse(cell.volumeTime);
  if (ageMs > MAX_ANALYSIS_AGE_MS) return undefined;
  const motion = buildMotion(cell);
  const positions = listPositions(cell);
  const movedPositions =
    motion && canExtrapolate(motion, now)
      ? positions.map((position) => extrapolatePosition(position, motion, ageMs))
      : [];
  const isNear = (position: Coordinates): boolean =>
    computeDistanceM(position, place) <= CELL_RADIUS_M;
  if (positions.some(isNear) || movedPositions.some(isNear)) return now;
  const time = motion ? estimateArrival(motion, place, now) : undefined;
  return time !== undefined && time <= now + HOUR_MS ? Math.max(time, now) : undefined;
}

/** Returns the earliest arrival among `cells`, or undefined unless it precedes that of `cell`. */
export function findEarlierArrival(
  cell: TimedCell,
  cells: TimedCell[],
  { place, now }: { place: Coordinates; now: number },
): number | undefined {
  const estimateTime = (candidate: TimedCell): number =>
    estimateCellArrival(candidate, place, now) ?? Infinity;
  const earliestTime = Math.min(...cells.map(estimateTime));
  return earliestTime < estimateTime(cell) ? earliestTime : undefined;
}

/** Returns the cell that matters most at `place`. `cells` has the most dangerous first. */
export function selectFeaturedCell(
  cells: TimedCell[],
  place: Coordinates,
  now: number,
): TimedCell | undefined {
  const arrivingCells = cells.filter((cell) => estimateCellArrival(cell, place, now) !== undefined);
  const listCellsWithin = (radiusM: number): TimedCell[] =>
    cells.filter((cell) => computeDistanceM(cell, place) <= radiusM);
  const tornadicCell = [...arrivingCells, ...listCellsWithin(TORNADO_RADIUS_M)].find(
    (cell) => cell.hasTornadoSignature,
  );
  const significantCell = [...arrivingCells, ...listCellsWithin(LOCAL_RADIUS_M)].find(
    (cell) => cell.isSignificant,
  );
  return tornadicCell ?? significantCell ?? arrivingCells[0] ?? cells[0];
}
