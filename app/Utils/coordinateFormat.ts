import { i18n } from '@Locales/i18n';
import type { Coordinates } from '@Types/place';
import { formatCompassPoint } from '@Utils/unitFormat';

/** "39.10° N, 94.58° W". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return i18n.t('radar:placeOnMap.coordinates', {
    lat: Math.abs(lat).toFixed(2),
    latHemisphere: formatCompassPoint(lat < 0 ? 180 : 0),
    lon: Math.abs(lon).toFixed(2),
    lonHemisphere: formatCompassPoint(lon < 0 ? 270 : 90),
  });
}
