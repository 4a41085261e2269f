export interface Size {
  width: number;
  height: number;
}

/** Relative to the center of the viewport. */
export interface Offset {
  x: number;
  y: number;
}

export interface ZoomTransform extends Offset {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 8;

/** Returns the largest size with the image's aspect ratio that fits the viewport. */
export function fitImage(image: Size, viewport: Size): Size {
  const ratio = Math.min(viewport.width / image.width, viewport.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** Multiplies the scale by `factor` and keeps the image point under `focus` stationary. */
export function zoomAroundPoint(from: ZoomTransform, factor: number, focus: Offset): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, from.scale * factor));
  const ratio = scale / from.scale;
  return {
    scale,
    x: focus.x - (focus.x - from.x) * ratio,
    y: focus.y - (focus.y - from.y) * ratio,
  };
}

/** Limits the offset so that no edge of the image moves inside the viewport's edge. */
export function clampTransform(
  { scale, x, y }: ZoomTransform,
  content: Size,
  viewport: Size,
): ZoomTransform {
  'worklet';
  const maxX = Math.max(0, content.width * scale - viewport.width) / 2;
  const maxY = Math.max(0, content.height * scale - viewport.height) / 2;
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, x)),
    y: Math.min(maxY, Math.max(-maxY, y)),
  };
}
