import { scaleSqrt } from 'd3-scale';
import type { ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import type { Hue } from '@Constants/colors';
import { useTheme } from '@Contexts/ThemeContext';

import type { ChartGeometry } from './chartGeometry';

/** The lower bound of heavy rain: a lighter hour never reaches the full bar height. */
const FULL_BAR_MM = 7.6;
const MIN_BAR_HEIGHT = 2;
const MAX_PLOT_HEIGHT_FRACTION = 0.36;
const FROZEN_TYPE_HUES: Record<string, Hue> = {
  snow: 'purple',
  mixed: 'magenta',
  freezing: 'pink',
};

export function PrecipitationBars({ geometry }: { geometry: ChartGeometry }): ReactNode {
  const { hues } = useTheme();
  const { hours, getX, plotTop, plotBottom } = geometry;
  const maxMm = Math.max(FULL_BAR_MM, ...hours.map((hour) => hour.precipMm ?? 0));
  const getHeight = scaleSqrt(
    [0, maxMm],
    [MIN_BAR_HEIGHT, (plotBottom - plotTop) * MAX_PLOT_HEIGHT_FRACTION],
  );
  const barWidth = Math.min(20, (getX(1) - getX(0)) * 0.7);

  return hours.map(({ time, precipMm, precipType }, index) =>
    precipMm ? (
      <Rect
        key={time}
        x={getX(index) - barWidth / 2}
        y={plotBottom - getHeight(precipMm)}
        width={barWidth}
        height={getHeight(precipMm)}
        rx={3}
        fill={hues[FROZEN_TYPE_HUES[precipType ?? 'rain'] ?? 'blue'].fill}
      />
    ) : null,
  );
}
