import { curveMonotoneX, line } from 'd3-shape';
import { memo, type ReactNode } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { AppText } from '@Components/AppText';
import { createStyles, useTheme } from '@Contexts/ThemeContext';

import { type ChartPoint, type SeriesGeometry, TIME_LABEL_WIDTH } from '../seriesGeometry';

/** The line has a gap at each value that is suspect or missing. */
const buildLinePath = line<ChartPoint>(
  ({ x }) => x,
  ({ y }) => y,
)
  .defined(({ qc }) => qc === 'pass')
  .curve(curveMonotoneX);

function needsMarker(point: ChartPoint, index: number, points: ChartPoint[]): boolean {
  const hasLineSegment = points[index - 1]?.qc === 'pass' || points[index + 1]?.qc === 'pass';
  return point.qc !== 'pass' || !hasLineSegment;
}

export const SeriesPlot = memo(function SeriesPlot({
  geometry: { width, height, plotLeft, points, gustPoints, valueTicks, timeTicks },
}: {
  geometry: SeriesGeometry;
}): ReactNode {
  const { colors, hues } = useTheme();
  const styles = useStyles();
  const markerProps = {
    pass: { r: 2.5, fill: colors.accentText },
    suspect: { r: 5, fill: hues.orange.fill, stroke: hues.orange.text, strokeWidth: 1.5 },
    missing: { r: 3.5, fill: 'none', stroke: colors.textSecondary, strokeWidth: 1.5 },
  };

  return (
    <>
      <Svg width={width} height={height}>
        {valueTicks.map(({ position: y }) => (
          <Line key={y} x1={plotLeft} x2={width} y1={y} y2={y} stroke={colors.divider} />
        ))}
        <Path
          d={buildLinePath(points) ?? ''}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {gustPoints.map(({ entry, x, y }) => (
          <Line
            key={entry.key}
            x1={x - 4}
            x2={x + 4}
            y1={y}
            y2={y}
            stroke={hues.teal.text}
            strokeWidth={2.5}
          />
        ))}
        {points.filter(needsMarker).map(({ entry, qc, x, y }) => (
          <Circle key={entry.key} cx={x} cy={y} {...markerProps[qc]} />
        ))}
      </Svg>
      {valueTicks.map(({ position: top, label }) => (
        <AppText
          key={top}
          variant="axis"
          color="textSecondary"
          style={[styles.valueLabel, { top }]}
        >
          {label}
        </AppText>
      ))}
      {timeTicks.map(({ position: left, label }) => (
        <AppText
          key={left}
          variant="axis"
          color="textSecondary"
          style={[styles.timeLabel, { left }]}
        >
          {label}
        </AppText>
      ))}
    </>
  );
});

const useStyles = createStyles(({ text, textScale }) => ({
  valueLabel: { position: 'absolute', left: 0, marginTop: -text.axis.lineHeight / 2 },
  timeLabel: {
    position: 'absolute',
    bottom: 0,
    width: TIME_LABEL_WIDTH * textScale,
    marginLeft: (-TIME_LABEL_WIDTH * textScale) / 2,
    textAlign: 'center',
  },
}));
