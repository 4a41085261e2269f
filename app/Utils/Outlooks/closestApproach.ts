import { HOUR_MS } from '@Constants/durations';
import type { Cyclone } from '@Types/outlook';
import type { Coordinates } from '@Types/place';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import { wrapLongitude } from '@Utils/Map/mapBounds';

export interface ClosestApproach {
  distanceM: number;
  time: number;
  /** At `trackEnd`, the storm can come closer after the forecast ends. */
  phase: 'now' | 'ahead' | 'trackEnd';
}

function interpolateHourly(track: Cyclone['track']): (Coordinates & { time: number })[] {
  return track.flatMap((start, index) => {
    const end = track[index + 1] ?? start;
    const startTime = Date.parse(start.time);
    const hourCount = Math.max(1, Math.round((Date.parse(end.time) - startTime) / HOUR_MS));
    return Array.from({ length: hourCount }, (_, hour) => ({
      time: startTime + hour * HOUR_MS,
      lat: start.lat + ((end.lat - start.lat) * hour) / hourCount,
      lon: start.lon + (wrapLongitude(end.lon - start.lon) * hour) / hourCount,
    }));
  });
}

/** Considers only the part of `track` from the current hour on. */
export function findClosestApproach(
  track: Cyclone['track'],
  place: Coordinates,
  now: number,
): ClosestApproach | undefined {
  const points = interpolateHourly(track).filter(({ time }) => time > now - HOUR_MS);
  const distancesM = points.map((point) => computeDistanceM(place, point));
  const distanceM = Math.min(...distancesM);
  const point = points[distancesM.indexOf(distanceM)];
  if (!point) return undefined;
  if (point === points[0]) return { distanceM, time: point.time, phase: 'now' };
  return { distanceM, time: point.time, phase: point === points.at(-1) ? 'trackEnd' : 'ahead' };
}
