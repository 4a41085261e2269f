import { scaleLinear } from 'd3-scale';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';
import { useUnits } from '@Hooks/useUnits';

import { AppText } from '../AppText';
import type { ChartGeometry } from './chartGeometry';
import { formatViewValue } from './chartViews';

const TICK_COUNT = 4;

function createNightPath({ hours, getX, plotTop, plotBottom }: ChartGeometry): string {
  const getClampedX = getX.copy().clamp(true);
  return hours
    .map(({ isDay }, index) => {
      const [left, right] = [getClampedX(index - 0.5), getClampedX(index + 0.5)];
      return isDay === false ? `M${left} ${plotTop}H${right}V${plotBottom}H${left}Z` : '';
    })
    .join('');
}

/** Night shading, the value axis with its grid, and the freezing line. */
export const ChartAxes = memo(function ChartAxes({
  geometry,
}: {
  geometry: ChartGeometry;
}): ReactNode {
  const { colors, isDark, text } = useTheme();
  const units = useUnits();
  const { view, width, height, domain, getX, getY } = geometry;
  const [x1, x2] = getX.range();
  const { lineHeight } = text.axis;

  const hasFreezingLine = view.name === 'temperature' && domain[0] <= 0 && domain[1] >= 0;
  const freezingY = getY(0);
  const getTickY = scaleLinear(
    domain.map((value) => view.convertValue?.(value, units) ?? value),
    getY.range(),
  );
  const ticks = getTickY
    .ticks(TICK_COUNT)
    .map((value) => ({ label: `${value}${view.suffix ?? ''}`, y: getTickY(value) }))
    .filter(({ y }) => !hasFreezingLine || Math.abs(y - freezingY) >= lineHeight);

  return (
    <>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={createNightPath(geometry)} fill="#0A1030" fillOpacity={isDark ? 0.32 : 0.07} />
        {ticks.map(({ label, y }) => (
          <Line
            key={label}
            x1={x1}
            x2={x2}
            y1={y}
            y2={y}
            stroke={colors.textPrimary}
            strokeOpacity={0.1}
          />
        ))}
        {hasFreezingLine && (
          <Line
            x1={x1}
            x2={x2}
            y1={freezingY}
            y2={freezingY}
            stroke={colors.precipitation}
            strokeWidth={1.5}
            strokeDasharray="2 3"
          />
        )}
      </Svg>
      {ticks.map(({ label, y }) => (
        <AppText
          key={label}
          variant="axis"
          color="textSecondary"
          style={[styles.label, { top: y - lineHeight / 2 }]}
        >
          {label}
        </AppText>
      ))}
      {hasFreezingLine && (
        <AppText
          variant="captionStrong"
          color="precipitation"
          style={[styles.label, { top: freezingY - lineHeight / 2, lineHeight }]}
        >
          {formatViewValue(view, 0, units)}
        </AppText>
      )}
    </>
  );
});

const styles = StyleSheet.create({ label: { position: 'absolute', right: 0 } });
