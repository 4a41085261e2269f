import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';

const CORNER_RADIUS = 26;
const NOTCH_HALF_WIDTH = 54;
/** Four curves that descend 42 points and return, relative to the notch's left end. */
const NOTCH_CURVES = 'c12 0 17 4 19 13c4 19 17 29 35 29s31-10 35-29c2-9 7-13 19-13';

export function TabBarBackground({ height }: { height: number }): ReactNode {
  const { colors, outline } = useTheme();
  const { width } = useWindowDimensions();
  const path = [
    `M0 ${height}V${CORNER_RADIUS}Q0 0 ${CORNER_RADIUS} 0`,
    `H${width / 2 - NOTCH_HALF_WIDTH}${NOTCH_CURVES}`,
    `H${width - CORNER_RADIUS}Q${width} 0 ${width} ${CORNER_RADIUS}V${height}Z`,
  ].join('');
  return (
    <Svg width={width} height={height} style={{ position: 'absolute', bottom: 0 }}>
      <Path d={path} fill={colors.tabBar} stroke={outline.borderColor} />
    </Svg>
  );
}
