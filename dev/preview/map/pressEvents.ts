import type * as Leaflet from 'leaflet';

import type { Coordinates } from '@Types/place';

const LONG_PRESS_DURATION_MS = 500;

/** A long press is a held mouse button, a held touch or a right click. */
export function listenForPresses(
  map: Leaflet.Map,
  listener: (handlerName: 'onPress' | 'onLongPress', coordinates: Coordinates) => void,
): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isLongPress = false;

  const getCoordinates = ({ latlng }: Leaflet.LeafletMouseEvent): Coordinates => ({
    lat: latlng.lat,
    lon: latlng.wrap().lng,
  });

  function reportLongPress(event: Leaflet.LeafletMouseEvent): void {
    clearTimeout(timer);
    isLongPress = true;
    listener('onLongPress', getCoordinates(event));
  }

  map.on('mousedown', (event) => {
    isLongPress = false;
    timer = setTimeout(() => reportLongPress(event), LONG_PRESS_DURATION_MS);
  });
  map.on('mouseup mouseout movestart unload', () => clearTimeout(timer));
  map.on('contextmenu', reportLongPress);
  map.on('click', (event) => {
    if (!isLongPress) listener('onPress', getCoordinates(event));
  });
}
