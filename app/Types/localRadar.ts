import type { ApiSchemas } from './api';

export type RadarSites = ApiSchemas['RadarSites'];
export type RadarSite = ApiSchemas['RadarSite'];
export type SiteProduct = ApiSchemas['SiteProduct'];
export type ColorStop = ApiSchemas['ColorStop'];
export type ValueTile = ApiSchemas['ValueTile'];
export type StormCells = ApiSchemas['StormCells'];
export type StormCell = ApiSchemas['StormCell'];

export interface SiteLayer {
  id: string;
  site: RadarSite;
  product: SiteProduct;
  /** 0 for a product that combines all tilts. */
  tiltIndex: number;
  /** The colors of the chosen palette. */
  stops: ColorStop[];
}

export interface TileIndex {
  z: number;
  x: number;
  y: number;
}
