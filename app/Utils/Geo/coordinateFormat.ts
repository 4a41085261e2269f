import { i18n } from '@Locales/i18n';
import type { Coordinates } from '@Types/place';
import { formatCompassPoint } from '@Utils/unitFormat';

/** "39.10° N, 94.58° W". */
export function formatCoordinates({ lat, lon }: Coordinates, decimalCount = 2): string {
  return i18n.t('coordinates', {
    lat: Math.abs(lat).toFixed(decimalCount),
    latHemisphere: formatCompassPoint(lat < 0 ? 180 : 0),
    lon: Math.abs(lon).toFixed(decimalCount),
    lonHemisphere: formatCompassPoint(lon < 0 ? 270 : 90),
  });
}
