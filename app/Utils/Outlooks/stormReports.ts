import type { Units } from '@Constants/units';
import type { MapBounds } from '@Types/map';
import type { StormReport } from '@Types/outlook';
import { formatHailSize } from '@Utils/Alerts/threatFormat';
import { getBoundsCenter, wrapLongitude } from '@Utils/Map/mapBounds';
import { computeScreenOffset } from '@Utils/Map/mercator';
import { formatWindSpeed } from '@Utils/unitFormat';

/** Keeps 44 points between markers when the map is half a level below its rounded zoom. */
const MIN_MARKER_SPACING = 62;
const MAX_MARKER_COUNT = 60;

/** Returns those of `reports` that fit into `bounds` without overlap. Earlier ones take precedence. */
export function thinReports(
  reports: readonly StormReport[],
  bounds: MapBounds,
  zoom: number,
): StormReport[] {
  const center = getBoundsCenter(bounds);
  const isInBounds = ({ lat, lon }: StormReport): boolean =>
    lat >= bounds.south &&
    lat <= bounds.north &&
    Math.abs(wrapLongitude(lon - center.lon)) <= (bounds.east - bounds.west) / 2;

  const selectedReports: StormReport[] = [];
  for (const report of reports.filter(isInBounds)) {
    const hasOverlap = selectedReports.some((other) => {
      const { x, y } = computeScreenOffset(report, { center: other, zoom });
      return Math.hypot(x, y) < MIN_MARKER_SPACING;
    });
    if (!hasOverlap) selectedReports.push(report);
    if (selectedReports.length === MAX_MARKER_COUNT) break;
  }
  return selectedReports;
}

/** "Hail, 1.75 in". */
export function formatReportTitle({ title, sizeIn, windKt }: StormReport, units: Units): string {
  if (sizeIn !== null) return `${title}, ${formatHailSize(sizeIn, units)}`;
  return windKt === null ? title : `${title}, ${formatWindSpeed(windKt, units)}`;
}
