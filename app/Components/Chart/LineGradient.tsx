import { interpolateRgb } from 'd3-interpolate';
import type { ReactNode } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';

import type { ChartGeometry } from './chartGeometry';

const STOP_OFFSETS = Array.from({ length: 11 }, (_, index) => index / 10);
/** Gives the lightest color of a scale a contrast of 3:1 on a light card. */
const LIGHT_THEME_DARKENING = 0.3;

/** Colors each height of the plot like the value at that height. */
export function LineGradient({ id, geometry }: { id: string; geometry: ChartGeometry }): ReactNode {
  const darkening = useTheme().isDark ? 0 : LIGHT_THEME_DARKENING;
  const {
    view,
    domain: [min, max],
    plotTop,
    plotBottom,
  } = geometry;
  return (
    <LinearGradient
      id={id}
      gradientUnits="userSpaceOnUse"
      x1={0}
      x2={0}
      y1={plotBottom}
      y2={plotTop}
    >
      {STOP_OFFSETS.map((offset) => (
        <Stop
          key={offset}
          offset={offset}
          stopColor={interpolateRgb(
            view.getColor(min + offset * (max - min)),
            '#000000',
          )(darkening)}
        />
      ))}
    </LinearGradient>
  );
}
