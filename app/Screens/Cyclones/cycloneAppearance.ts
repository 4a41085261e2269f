import type { Hue } from '@Constants/colors';
import type { ApiSchemas } from '@Types/api';

type CoastalKind = ApiSchemas['CoastalAlert']['kind'];

/** In drawing order, with the center's own colors. A watch is wider, so both show on one coast. */
export const COASTAL_STYLES: { kind: CoastalKind; hue: Hue; width: number }[] = [
  { kind: 'other', hue: 'orange', width: 8 },
  { kind: 'tropicalStormWatch', hue: 'yellow', width: 8 },
  { kind: 'hurricaneWatch', hue: 'magenta', width: 8 },
  { kind: 'tropicalStormWarning', hue: 'blue', width: 5 },
  { kind: 'hurricaneWarning', hue: 'red', width: 8 },
];

export function normalizeCoastalKind(kind: string): CoastalKind {
  return COASTAL_STYLES.find((style) => style.kind === kind)?.kind ?? 'other';
}
