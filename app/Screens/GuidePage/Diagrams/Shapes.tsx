import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import { type ContentColor, getContentColor } from '@Components/AppText';
import { RADIANS_PER_DEGREE } from '@Constants/units';
import { useTheme } from '@Contexts/ThemeContext';

type Point = [x: number, y: number];

interface PathProps {
  path: string;
  color: ContentColor;
}

export function Area({ path, color, opacity = 0.16 }: PathProps & { opacity?: number }): ReactNode {
  const theme = useTheme();
  return <Path d={path} fill={getContentColor(theme, color)} fillOpacity={opacity} />;
}

export function Stroke({ path, color, isDashed }: PathProps & { isDashed?: boolean }): ReactNode {
  const theme = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={getContentColor(theme, color)}
      strokeWidth={isDashed ? 1.25 : 2}
      strokeDasharray={isDashed ? [4, 5] : undefined}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

interface ArrowProps {
  from: Point;
  to: Point;
  /** The control point of a quadratic curve. */
  control?: Point;
  color: ContentColor;
}

export function Arrow({ from, to, control = from, color }: ArrowProps): ReactNode {
  const angleDeg = Math.atan2(to[1] - control[1], to[0] - control[0]) / RADIANS_PER_DEGREE;
  return (
    <>
      <Stroke path={`M${from.join(' ')} Q${control.join(' ')} ${to.join(' ')}`} color={color} />
      <G transform={`translate(${to.join(' ')}) rotate(${angleDeg})`}>
        <Stroke path="M-5 -4 L0 0 L-5 4" color={color} />
      </G>
    </>
  );
}
