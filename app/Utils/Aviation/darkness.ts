import { getPosition } from 'suncalc';

import type { Coordinates } from '@Types/place';

/** Civil twilight ends at a geometric -6°. Below the horizon, suncalc adds 0.48° of refraction. */
const CIVIL_TWILIGHT_ALTITUDE_DEG = -6 + 0.48;

/** Night as aviation defines it: between evening and morning civil twilight. */
export function isNight({ lat, lon }: Coordinates, time: number): boolean {
  return getPosition(new Date(time), lat, lon).altitude < CIVIL_TWILIGHT_ALTITUDE_DEG;
}
