import { scaleLinear } from 'd3-scale';
import { curveMonotoneX, line } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import { useMeasuredWidth } from '@Hooks/useMeasuredWidth';
import { getExtent } from '@Utils/numbers';

const HEIGHT = 36;
const MARKER_RADIUS = 4;

interface SparklineProps {
  /** Evenly spaced in time. */
  values: (number | null)[];
  /** The line is solid up to this index and dashed after it. */
  currentIndex: number;
  color: string;
  /** Keeps a small variation from filling the height. */
  minSpan?: number;
  baseline?: number;
}

export function Sparkline({
  values,
  currentIndex,
  color,
  minSpan = 0,
  baseline,
}: SparklineProps): ReactNode {
  const { colors, iconScale } = useTheme();
  const [width, handleLayout] = useMeasuredWidth();
  const height = HEIGHT * iconScale;

  const [min, max] = getExtent([...values, baseline ?? null]) ?? [0, 0];
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  const getX = scaleLinear([0, values.length - 1], [MARKER_RADIUS, width - MARKER_RADIUS]);
  const getY = scaleLinear([min - margin, max + margin], [height - MARKER_RADIUS, MARKER_RADIUS]);
  const currentValue = values[currentIndex] ?? null;

  function createPath(isIncluded: (index: number) => boolean): string {
    const createLine = line<number | null>(
      (_, index) => getX(index),
      (value) => getY(value ?? 0),
    )
      .defined((value, index) => value !== null && isIncluded(index))
      .curve(curveMonotoneX);
    return createLine(values) ?? '';
  }

  const lineProps = { fill: 'none', stroke: color, strokeLinecap: 'round' } as const;
  return (
    <View onLayout={handleLayout} style={{ height }}>
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        {baseline !== undefined && (
          <Line
            x2={width}
            y1={getY(baseline)}
            y2={getY(baseline)}
            stroke={colors.outline}
            strokeOpacity={0.6}
          />
        )}
        <Path {...lineProps} d={createPath((index) => index <= currentIndex)} strokeWidth={2.5} />
        <Path
          {...lineProps}
          d={createPath((index) => index >= currentIndex)}
          strokeWidth={1.5}
          strokeDasharray="2 4"
        />
        {currentValue !== null && (
          <Circle
            cx={getX(currentIndex)}
            cy={getY(currentValue)}
            r={MARKER_RADIUS}
            fill={colors.textPrimary}
          />
        )}
      </Svg>
    </View>
  );
}
