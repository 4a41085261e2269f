import { RADIANS_PER_DEGREE } from '@Constants/units';
import { computeWindComponents } from '@Utils/Aviation/runwayWind';

/** Directions are true. Returns null if `airspeedKt` cannot hold the course or make progress. */
export function solveWindTriangle(
  courseDeg: number,
  airspeedKt: number,
  wind: { directionDeg: number; speedKt: number },
): { headingDeg: number; groundSpeedKt: number } | null {
  const { crosswindKt, headwindKt } = computeWindComponents(
    wind.directionDeg - courseDeg,
    wind.speedKt,
  );
  if (Math.abs(crosswindKt) > airspeedKt) return null;
  const correctionRad = Math.asin(crosswindKt / airspeedKt);
  const groundSpeedKt = airspeedKt * Math.cos(correctionRad) - headwindKt;
  if (Math.round(groundSpeedKt) <= 0) return null;
  return {
    headingDeg: (courseDeg + correctionRad / RADIANS_PER_DEGREE + 360) % 360,
    groundSpeedKt,
  };
}
