import { useState } from 'react';

import type { CenteredCamera, MapBounds, MapViewport, TileRange } from '@Types/map';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';
import { estimateCameraBounds } from '@Utils/Map/mapBounds';
import { createPlaceCamera } from '@Utils/Map/placeCamera';

const INITIAL_ZOOM = 7;

interface PlaceViewport {
  camera: CenteredCamera;
  viewport: MapViewport;
  setBounds: (bounds: MapBounds) => void;
  setTileRange: (tileRange: TileRange) => void;
}

/** The camera follows `place`. It keeps the user's zoom when the device enters a new grid cell. */
export function usePlaceViewport(place: Place, initialZoom = INITIAL_ZOOM): PlaceViewport {
  const gridKey = roundToGridPoint(place).key;
  const [target, setTarget] = useState({ gridKey, zoom: initialZoom });
  const camera = createPlaceCamera(place, target.zoom);
  const [bounds, setBounds] = useState(() => estimateCameraBounds(camera));
  const [tileRange, setTileRange] = useState<TileRange>();
  if (gridKey !== target.gridKey) {
    setTarget({ gridKey, zoom: place.isCurrentLocation && tileRange ? tileRange.z : initialZoom });
  }
  return { camera, viewport: { bounds, tileRange }, setBounds, setTileRange };
}
