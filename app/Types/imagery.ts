import type { ApiSchemas } from './api';

export type ImageryLayer = ApiSchemas['ImageryLayer'];
export type ImageryFrames = ApiSchemas['ImageryFrames'];
export type ImageryReadiness = ApiSchemas['ImageryReadiness'];
export type FrameState = ApiSchemas['FrameReadiness']['state'];
export type ImageryProduct = ImageryLayer['product'];
export type LayerKind = ImageryLayer['kind'];

export interface MapFrame extends Omit<ApiSchemas['ImageryFrame'], 'tileUrlTemplate'> {
  layerId: string | undefined;
  /** For the visible map area. Only a `ready` frame is drawn. */
  state: FrameState;
  /** An absolute URL with `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
}

export interface LayerChoice {
  product: ImageryProduct;
  /** Without a source that offers `product`, the first one that covers the map is used. */
  sourceId: string | undefined;
}
