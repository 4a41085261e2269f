import { scaleLinear } from 'd3-scale';

import { HOUR_MS } from '@Constants/durations';
import type { ApiSchemas } from '@Types/api';
import type { RouteResponse } from '@Types/aviation';

import { solveWindTriangle } from './windTriangle';

export type WindHour = ApiSchemas['WindHour'];

/** The part of a flight between two points of its path. */
interface FlightStep {
  startNm: number;
  wind: WindHour | undefined;
  /** The wind triangle has no solution. */
  isWindTooStrong: boolean;
}

export interface Flight {
  departureTime: number;
  arrivalTime: number;
  steps: FlightStep[];
  getTime: (distanceNm: number) => number;
}

/** Returns the model value that is nearest in distance and time. */
function findWind(
  { winds }: RouteResponse,
  distanceNm: number,
  time: number,
): WindHour | undefined {
  const [series] = [...winds].sort(
    (first, second) =>
      Math.abs(first.distanceNm - distanceNm) - Math.abs(second.distanceNm - distanceNm),
  );
  return series?.hours.find((hour) => Math.abs(Date.parse(hour.time) - time) <= HOUR_MS / 2);
}

/** Flies the route nonstop at cruise speed. A step without a usable wind is timed in still air. */
export function computeFlight(
  route: RouteResponse,
  airspeedKt: number,
  departureTime: number,
): Flight {
  const steps: FlightStep[] = [];
  const times = [departureTime];
  let time = departureTime;
  for (const [index, { distanceNm: startNm, courseDeg }] of route.path.entries()) {
    const endNm = route.path[index + 1]?.distanceNm;
    if (endNm === undefined) break;
    const wind = findWind(route, (startNm + endNm) / 2, time);
    const solution = wind && solveWindTriangle(courseDeg, airspeedKt, wind);
    time += Math.round(((endNm - startNm) / (solution?.groundSpeedKt ?? airspeedKt)) * HOUR_MS);
    steps.push({ startNm, wind, isWindTooStrong: solution === null });
    times.push(time);
  }
  const distancesNm = route.path.map(({ distanceNm }) => distanceNm);
  return {
    departureTime,
    arrivalTime: time,
    steps,
    getTime: scaleLinear().domain(distancesNm).rangeRound(times).clamp(true),
  };
}
