import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import { METERS_PER_NAUTICAL_MILE, RADIANS_PER_DEGREE } from '@Constants/units';
import type { Alert, StormMotion } from '@Types/alert';
import type { Coordinates } from '@Types/place';
import { offsetPoint, projectPoint } from '@Utils/Geo/localPlane';

const MAX_MOTION_AGE_MS = 30 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;
/** A slower storm has no dependable direction. */
const MIN_SPEED_KT = 5;
const STORM_RADIUS_M = 10_000;
const ARRIVAL_STEP_MS = 5 * MINUTE_MS;

interface TrackOffset {
  /** The distance that the storm still travels until it is abreast of the place. */
  alongM: number;
  crossM: number;
}

function getSpeedMPerMs({ speedKt }: StormMotion): number {
  return (speedKt * METERS_PER_NAUTICAL_MILE) / HOUR_MS;
}

export function canExtrapolate(motion: StormMotion, now: number): boolean {
  const ageMs = now - Date.parse(motion.time);
  return motion.speedKt >= MIN_SPEED_KT && ageMs > -MAX_CLOCK_SKEW_MS && ageMs <= MAX_MOTION_AGE_MS;
}

export function extrapolatePosition(
  position: Coordinates,
  motion: StormMotion,
  durationMs: number,
): Coordinates {
  return offsetPoint(position, motion.towardDeg, getSpeedMPerMs(motion) * durationMs);
}

/** Returns `alongM` at the ends of the segment's part that passes within STORM_RADIUS_M. */
function listApproachDistancesM(start: TrackOffset, end: TrackOffset): number[] {
  const crossingsM = [-STORM_RADIUS_M, STORM_RADIUS_M]
    .map((limitM) => (limitM - start.crossM) / (end.crossM - start.crossM))
    .filter((fraction) => fraction >= 0 && fraction <= 1)
    .map((fraction) => start.alongM + fraction * (end.alongM - start.alongM));
  const nearOffsets = [start, end].filter(({ crossM }) => Math.abs(crossM) <= STORM_RADIUS_M);
  return [...crossingsM, ...nearOffsets.map(({ alongM }) => alongM)];
}

/**
 * Returns when the storm reaches `place`, rounded down to 5 minutes, so the result can precede
 * `now`. Undefined means that there is no estimate, never that the storm misses.
 */
export function estimateArrival(
  motion: StormMotion,
  place: Coordinates,
  now: number,
): number | undefined {
  if (!canExtrapolate(motion, now)) return undefined;
  const angle = motion.towardDeg * RADIANS_PER_DEGREE;
  const offsets = motion.positions.map((position): TrackOffset => {
    const { x, y } = projectPoint(place, position);
    return {
      alongM: x * Math.sin(angle) + y * Math.cos(angle),
      crossM: x * Math.cos(angle) - y * Math.sin(angle),
    };
  });
  const motionTime = Date.parse(motion.time);
  const earliestTime = Math.max(motionTime, now - ARRIVAL_STEP_MS);
  const times = offsets.flatMap((start, index) => {
    const segmentTimes = listApproachDistancesM(start, offsets[index + 1] ?? start).map(
      (distanceM) => motionTime + distanceM / getSpeedMPerMs(motion),
    );
    const hasPassed = segmentTimes.every((time) => time < earliestTime);
    return hasPassed ? [] : segmentTimes;
  });
  if (times.length === 0) return undefined;
  return Math.floor(Math.min(...times) / ARRIVAL_STEP_MS) * ARRIVAL_STEP_MS;
}

/** Omits an arrival after the alert's end, which would suggest that there is time to wait. */
export function estimateAlertArrival(
  alert: Alert,
  place: Coordinates,
  now: number,
): number | undefined {
  const time = alert.motion ? estimateArrival(alert.motion, place, now) : undefined;
  return time !== undefined && time <= Date.parse(alert.expires) ? time : undefined;
}
