import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';

/** A warning triangle that is opaque and outlined, so that it is legible over any map. */
export function HazardMark(): ReactNode {
  const { colors, hues } = useTheme();
  return (
    <Svg width={20} height={18}>
      <Path
        d="M10 1 19 17H1Z"
        fill={hues.orange.fill}
        stroke={colors.onFill}
        strokeLinejoin="round"
      />
      <Path d="M10 7v4m0 3v.1" stroke={colors.onFill} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
