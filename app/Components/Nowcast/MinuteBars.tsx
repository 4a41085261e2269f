import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import Svg, { Line, Path, Rect } from 'react-native-svg';

import { type ContentColor, getContentColor } from '@Components/AppText';
import { useTheme } from '@Contexts/ThemeContext';
import type { MinutePoint, MinutePrecipType } from '@Types/nowcast';
import { getThresholds, isKnown } from '@Utils/Nowcast/wetPeriods';

const BAR_COLORS: Record<MinutePrecipType, ContentColor> = {
  rain: 'precipitation',
  unknown: 'precipitation',
  snow: 'textPrimary',
  mixed: 'purple',
  freezing: 'pink',
};
const BAR_WIDTH_FRACTION = 0.68;
const MIN_BAR_HEIGHT = 2;
/** Later bars fade, because they are less certain. */
const LAST_BAR_OPACITY = 0.6;

interface MinuteBarsProps {
  minutes: MinutePoint[];
  getX: (index: number) => number;
  width: number;
  height: number;
  selectedIndex: number;
}

/** Light, moderate and heavy each take a third of the height. */
function getHeightFraction({ rateMmPerHour, precipType }: MinutePoint): number {
  const { wet, moderate, heavy } = getThresholds(precipType);
  const scale = scaleLinear([0, wet, moderate, heavy, 3 * heavy], [0, 0.12, 1 / 3, 2 / 3, 1]);
  return scale.clamp(true)(rateMmPerHour ?? 0);
}

export function MinuteBars({
  minutes,
  getX,
  width,
  height,
  selectedIndex,
}: MinuteBarsProps): ReactNode {
  const theme = useTheme();
  const { colors, isHighContrast } = theme;
  const stepWidth = getX(1) - getX(0);
  const barWidth = stepWidth * BAR_WIDTH_FRACTION;
  const getOpacity = scaleLinear([0, minutes.length], [1, isHighContrast ? 1 : LAST_BAR_OPACITY]);
  const cursorX = getX(selectedIndex);
  const unknownAreaPath = minutes
    .map((minute, index) =>
      isKnown(minute) ? '' : `M${getX(index - 0.5)} 0h${stepWidth}v${height}h${-stepWidth}z`,
    )
    .join('');

  function renderBar(minute: MinutePoint, index: number): ReactNode {
    if (!isKnown(minute)) return null;
    const barHeight = Math.max(MIN_BAR_HEIGHT, getHeightFraction(minute) * height);
    const color = minute.rateMmPerHour ? BAR_COLORS[minute.precipType] : 'textSecondary';
    return (
      <Rect
        key={index}
        x={getX(index) - barWidth / 2}
        y={height - barHeight}
        width={barWidth}
        height={barHeight}
        rx={Math.min(barWidth, barHeight) / 2}
        fill={getContentColor(theme, color)}
        opacity={getOpacity(index)}
      />
    );
  }

  return (
    <Svg width={width} height={height}>
      {[height / 3, (2 * height) / 3].map((y) => (
        <Line
          key={y}
          x1={0}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.divider}
          strokeDasharray="2 4"
        />
      ))}
      {unknownAreaPath !== '' && <Path d={unknownAreaPath} fill={colors.surfaceRaised} />}
      {minutes.map(renderBar)}
      {selectedIndex >= 0 && (
        <Line x1={cursorX} x2={cursorX} y2={height} stroke={colors.textPrimary} strokeWidth={2} />
      )}
    </Svg>
  );
}
