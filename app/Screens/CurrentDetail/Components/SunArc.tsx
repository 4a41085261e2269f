import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';

const ARC_HEIGHT = 52;
const MARGIN = 14;
const HORIZON_Y = MARGIN + ARC_HEIGHT;
const HEIGHT = HORIZON_Y + MARGIN;

/** `progress` is 0 at sunrise and 1 at sunset. Outside that range the sun is not drawn. */
export function SunArc({ progress }: { progress: number }): ReactNode {
  const { colors, hues } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const sun = {
    cx: MARGIN + progress * (width - 2 * MARGIN),
    cy: HORIZON_Y - 4 * ARC_HEIGHT * progress * (1 - progress),
    fill: hues.yellow.fill,
  };

  return (
    <View aria-hidden onLayout={handleLayout} style={{ height: HEIGHT }}>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={`M${MARGIN} ${HORIZON_Y}Q${width / 2} ${HORIZON_Y - 2 * ARC_HEIGHT} ${width - MARGIN} ${HORIZON_Y}`}
          fill={hues.yellow.fill}
          fillOpacity={0.12}
          stroke={hues.yellow.text}
          strokeDasharray="3 5"
        />
        <Line x1={0} x2={width} y1={HORIZON_Y} y2={HORIZON_Y} stroke={colors.outline} />
        {progress >= 0 && progress <= 1 && (
          <>
            <Circle {...sun} r={MARGIN} opacity={0.3} />
            <Circle {...sun} r={8} />
          </>
        )}
      </Svg>
    </View>
  );
}
