import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';

/** Points where a wind from `directionDeg` blows to. A missing direction draws no arrow. */
export function WindArrow({
  directionDeg,
  size,
}: {
  directionDeg: number | null;
  size: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-16 -16 32 32">
      {directionDeg !== null && (
        <Path
          testID="wind-arrow"
          d="M0 10L-7-9L0-5L7-9Z"
          fill={colors.accentText}
          transform={`rotate(${directionDeg})`}
        />
      )}
    </Svg>
  );
}
