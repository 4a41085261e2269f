import type { ComponentType, ReactNode, Ref } from 'react';

import type { MapPalette } from '@Constants/mapStyles';
import type { CenteredCamera, MapBounds, MapCamera, MapInsets, PolygonRings } from '@Types/map';
import type { Coordinates } from '@Types/place';

export interface TileOverlay {
  /** An absolute URL with `{z}`, `{x}` and `{y}`. It also identifies the overlay. */
  urlTemplate: string;
  /** An overlay with opacity 0 still loads its tiles. */
  opacity: number;
}

export interface MapPolygon {
  id: string;
  /** GeoJSON MultiPolygon coordinates. */
  parts: readonly PolygonRings[];
  strokeColor: string;
  strokeWidth: number;
  fillColor: string;
}

export interface MapLine {
  id: string;
  points: readonly Coordinates[];
  color: string;
  width: number;
}

export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  /** Read by screen readers. */
  label: string;
  /** Centered on `coordinates`. A phone redraws its bitmap whenever this element changes. */
  content: ReactNode;
  onPress?: () => void;
}

export interface MapHandle {
  moveCamera: (camera: MapCamera) => void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  /** Read only on mount. */
  initialCamera: MapCamera;
  palette: MapPalette;
  isInteractive: boolean;
  isAnimated: boolean;
  /** The center and the Google logo stay between the insets. */
  insets: MapInsets;
  tileOverlays: readonly TileOverlay[];
  /** The pixel size of the tiles at MAX_MAP_ZOOM. When set, the map zooms to MAX_MAGNIFIED_ZOOM. */
  magnifiedTileSize?: number;
  /** Drawn above the tiles, the last one on top. */
  polygons: readonly MapPolygon[];
  /** Drawn above the polygons, the last one on top. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  onPress?: (coordinates: Coordinates) => void;
  onLongPress?: (coordinates: Coordinates) => void;
  onMoveStart?: () => void;
  /** Called when the map is ready and after each movement. */
  onRegionChange?: (bounds: MapBounds) => void;
  /** Called after `onRegionChange`. */
  onCameraChange?: (camera: CenteredCamera) => void;
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
  /** False if `MapView` must be unmounted while its screen is not focused. */
  canStayMounted: boolean;
}
