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

export interface MapViewport {
  bounds: MapBounds;
  /** The level of the tiles that the map loads. */
  zoom: number;
}
