import type { MapLine } from '@Services/MapService';

export const CASING_COLOR = '#15171A';

/** Adds a wider dark line beneath each of `lines`, which keeps it visible on any radar color. */
export function addCasings(lines: MapLine[]): MapLine[] {
  const casings = lines.map(({ id, points, width }) => ({
    id: `casing:${id}`,
    points,
    color: CASING_COLOR,
    width: width + 2,
  }));
  return [...casings, ...lines];
}
