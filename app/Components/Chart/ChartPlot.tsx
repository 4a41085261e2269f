import { area, curveMonotoneX } from 'd3-shape';
import { memo, type ReactNode, useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { getTemperatureColor } from '@Constants/weatherColors';
import { useTheme } from '@Contexts/ThemeContext';

import type { ChartGeometry } from './chartGeometry';
import { PrecipitationBars } from './PrecipitationBars';
import { TemperatureGradient } from './TemperatureGradient';

export const ChartPlot = memo(function ChartPlot({
  geometry,
}: {
  geometry: ChartGeometry;
}): ReactNode {
  const { colors, hues } = useTheme();
  const lineGradientId = useId();
  const areaGradientId = useId();
  const { hours, view, width, height, plotTop, plotBottom, domain, getX, getY } = geometry;

  // A missing value leaves a gap.
  const createAreaPath = area<number | null>()
    .defined((value) => value !== null)
    .x((_, index) => getX(index))
    .y0(plotBottom)
    .y1((value) => getY(value ?? 0))
    .curve(curveMonotoneX);
  const createLinePath = createAreaPath.lineY1();

  const values = hours.map(view.getValue);
  const areaColor = view.hue ? hues[view.hue].fill : getTemperatureColor(domain[1]);
  const stroke = view.hue ? hues[view.hue].text : `url(#${lineGradientId})`;

  return (
    <Svg width={width} height={height}>
      <Defs>
        <TemperatureGradient id={lineGradientId} domainC={domain} y1={plotBottom} y2={plotTop} />
        <LinearGradient id={areaGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={areaColor} stopOpacity={0.35} />
          <Stop offset={1} stopColor={areaColor} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={createAreaPath(values) ?? ''} fill={`url(#${areaGradientId})`} />
      <Line x1={0} x2={width} y1={plotBottom} y2={plotBottom} stroke={colors.divider} />
      {view.hasPrecipitationBars && <PrecipitationBars geometry={geometry} />}
      {view.getDashedValue && (
        <Path
          d={createLinePath(hours.map(view.getDashedValue)) ?? ''}
          fill="none"
          stroke={stroke}
          strokeDasharray="4 4"
          strokeWidth={1.5}
        />
      )}
      <Path
        d={createLinePath(values) ?? ''}
        fill="none"
        stroke={stroke}
        strokeLinecap="round"
        strokeWidth={3}
      />
    </Svg>
  );
});
