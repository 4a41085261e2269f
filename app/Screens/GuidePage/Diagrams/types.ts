import type { ReactElement } from 'react';

import type { ContentColor } from '@Components/AppText';
import type { GuideDiagramId, GuideDiagramLabelKey } from '@Types/guide';

/** `x` and `y` are the center of the label. */
export interface DiagramLabel {
  x: number;
  y: number;
  color?: ContentColor;
}

/** Coordinates are in the 256 × 160 view box of `DiagramView`. */
export interface Diagram<LabelKey extends PropertyKey = string> {
  drawing: ReactElement;
  labels: Record<LabelKey, DiagramLabel>;
}

/** Requires a position for each label that the locale file has for `Id`. */
export type SectionDiagram<Id extends GuideDiagramId> = Diagram<GuideDiagramLabelKey<Id>>;
