import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';

export type CautionKind = 'hazard' | 'unchecked';

/** An exclamation mark in a triangle, and a question mark in a rounded square. */
const PATHS: Record<CautionKind, { shape: string; symbol: string }> = {
  hazard: { shape: 'M10 1 19 17H1Z', symbol: 'M10 7v4m0 3v.1' },
  unchecked: {
    shape: 'M6 1h8a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3V4a3 3 0 0 1 3-3Z',
    symbol: 'M7.5 6.5A2.5 2.5 0 1 1 10 9v1m0 3.5v.1',
  },
};

/** Opaque and outlined, so that it is legible over any map. */
export function CautionMark({ kind }: { kind: CautionKind }): ReactNode {
  const { colors, hues } = useTheme();
  return (
    <Svg width={20} height={18} stroke={colors.onFill} strokeLinecap="round" strokeLinejoin="round">
      <Path d={PATHS[kind].shape} fill={hues.orange.fill} />
      <Path d={PATHS[kind].symbol} fill="none" strokeWidth={2} />
    </Svg>
  );
}
