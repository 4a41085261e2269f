import type { ImageryProduct, LayerKind } from '@Types/imagery';

/** The supported products. The first of each kind is the default. */
export const PRODUCTS_BY_KIND = {
  radar: [
    'precipitation',
    'reflectivity',
    'compositeReflectivity',
    'precipitationType',
    'echoTops',
  ],
  satellite: ['infrared', 'visible'],
  lightning: ['lightningDensity'],
} as const satisfies Record<LayerKind, ImageryProduct[]>;

export const LOOP_SPEEDS = [1, 2, 0.5] as const;

export const LAYER_OPACITIES = [0.5, 0.8, 1] as const;
