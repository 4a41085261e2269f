import { area, curveMonotoneX } from 'd3-shape';
import { memo, type ReactNode, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import { getExtent } from '@Utils/numbers';

import type { ChartGeometry } from './chartGeometry';
import { LineGradient } from './LineGradient';
import { PrecipitationBars } from './PrecipitationBars';

export const ChartPlot = memo(function ChartPlot({
  geometry,
}: {
  geometry: ChartGeometry;
}): ReactNode {
  const { colors } = useTheme();
  const lineGradientId = useId();
  const areaGradientId = useId();
  const { hours, view, width, height, plotBottom, getX, getY } = geometry;

  // A missing value leaves a gap.
  const createAreaPath = area<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => getX(index))
    .y0(plotBottom)
    .y1((value) => getY(value ?? 0))
    .curve(curveMonotoneX);
  const createLinePath = createAreaPath.lineY1();

  const values = hours.map(view.getValue);
  const areaColor = view.getColor(getExtent(values)?.[1] ?? 0);
  const [left, right] = getX.range();

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LineGradient id={lineGradientId} geometry={geometry} />
        <LinearGradient id={areaGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={areaColor} stopOpacity={0.28} />
          <Stop offset={1} stopColor={areaColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(values) ?? ''} fill={`url(#${areaGradientId})`} />
      <Line x1={left} x2={right} y1={plotBottom} y2={plotBottom} stroke={colors.divider} />
      {view.hasPrecipitationBars && <PrecipitationBars geometry={geometry} />}
      {view.getDashedValue && (
        <Path
          d={createLinePath(hours.map(view.getDashedValue)) ?? ''}
          fill="none"
          stroke={colors.textSecondary}
          strokeDasharray="4 4"
          strokeWidth={1.5}
        />
      )}
      <Path
        d={createLinePath(values) ?? ''}
        fill="none"
        stroke={`url(#${lineGradientId})`}
        strokeLinecap="round"
        strokeWidth={3}
      />
    </Svg>
  );
});
