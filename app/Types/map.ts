import type { Coordinates } from './place';

/** `west` is less than `east`, so one of them lies beyond ±180° across the antimeridian. */
export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface CenteredCamera {
  center: Coordinates;
  zoom: number;
}

export type MapCamera = CenteredCamera | { bounds: MapBounds };

/** GeoJSON Polygon coordinates: the outer ring, then the holes, as [longitude, latitude] pairs. */
export type PolygonRings = readonly (readonly (readonly number[])[])[];

/** The heights that controls cover, in points. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** A rectangle of XYZ tiles. `x` and `y` index its northwestern tile. */
export interface TileRange {
  z: number;
  x: number;
  y: number;
  columnCount: number;
  rowCount: number;
}

export interface MapViewport {
  bounds: MapBounds;
  /** Undefined until the map reports it. */
  tileRange: TileRange | undefined;
}
