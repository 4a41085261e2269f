import type { CenteredCamera } from '@Types/map';
import type { Coordinates } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';

const UNITED_STATES_CAMERA = { center: { lat: 39, lon: -97 }, zoom: 3 };

/** The center is the grid point, because tile requests reveal where a map is centered. */
export function createPlaceCamera(place: Coordinates | undefined, zoom: number): CenteredCamera {
  if (!place) return UNITED_STATES_CAMERA;
  const { lat, lon } = roundToGridPoint(place);
  return { center: { lat, lon }, zoom };
}
