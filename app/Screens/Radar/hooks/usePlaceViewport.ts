import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { CenteredCamera, MapBounds, MapViewport } from '@Types/map';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';
import { estimateCameraBounds } from '@Utils/Map/mapBounds';
import { computeTileZoom } from '@Utils/Map/mapTiles';
import { createPlaceCamera } from '@Utils/Map/placeCamera';

const INITIAL_ZOOM = 7;

interface PlaceViewport {
  camera: CenteredCamera;
  viewport: MapViewport;
  setBounds: (bounds: MapBounds) => void;
}

/** The camera follows `place`. It keeps the user's zoom when the device enters a new grid cell. */
export function usePlaceViewport(place: Place): PlaceViewport {
  const { width } = useWindowDimensions();
  const gridKey = roundToGridPoint(place).key;
  const [target, setTarget] = useState({ gridKey, zoom: INITIAL_ZOOM });
  const camera = createPlaceCamera(place, target.zoom);
  const [bounds, setBounds] = useState(() => estimateCameraBounds(camera));
  const zoom = computeTileZoom(bounds, width);
  if (gridKey !== target.gridKey) {
    setTarget({ gridKey, zoom: place.isCurrentLocation ? zoom : INITIAL_ZOOM });
  }
  return { camera, viewport: { bounds, zoom }, setBounds };
}
