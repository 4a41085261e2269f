import { SPACING } from '@Constants/layout';

export interface VerticalRange {
  top: number;
  height: number;
}

/**
 * Returns the smallest change of the scroll offset that puts `element` inside `viewport`. An
 * element that does not fit is aligned with the top.
 */
export function computeRevealDelta(element: VerticalRange, viewport: VerticalRange): number {
  const topDelta = element.top - SPACING.sm - viewport.top;
  const bottomDelta = element.top + element.height + SPACING.sm - (viewport.top + viewport.height);
  return Math.min(topDelta, Math.max(0, bottomDelta));
}
