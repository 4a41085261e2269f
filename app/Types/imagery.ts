import type { ApiSchemas } from './api';

export type ImageryLayer = ApiSchemas['ImageryLayer'];
export type ImageryFrames = ApiSchemas['ImageryFrames'];
export type ImageryFrame = ApiSchemas['ImageryFrame'];
export type ImageryProduct = ImageryLayer['product'];
export type LayerKind = ImageryLayer['kind'];

export interface LayerChoice {
  product: ImageryProduct;
  /** Without a source that offers `product`, the first one that covers the map is used. */
  sourceId: string | undefined;
}
