import type { ReactNode } from 'react';
import { Circle, G } from 'react-native-svg';

import { useTheme } from '@Contexts/ThemeContext';

import { Area, Stroke } from './Shapes';

const CLOUD_PATHS = {
  layer: 'M6 16 a5 5 0 0 1 0 -10 Q18 -2 30 3 Q44 -3 56 3 Q66 0 74 6 a5 5 0 0 1 0 10 Z',
  lens: 'M0 10 Q28 -8 56 10 Q28 14 0 10 Z',
  tower:
    'M12 80 a12 12 0 0 1 -4 -23 a14 14 0 0 1 3 -24 a12 12 0 0 1 4 -17 a15 15 0 0 1 30 0 ' +
    'a12 12 0 0 1 4 17 a14 14 0 0 1 3 24 a12 12 0 0 1 -4 23 Z',
  storm:
    'M16 96 a12 12 0 0 1 -4 -23 a14 14 0 0 1 2 -24 a13 13 0 0 1 6 -22 Q20 14 4 10 Q-2 5 8 4 ' +
    'H24 a14 9 0 0 1 22 0 H78 Q88 5 80 10 Q56 16 54 27 a13 13 0 0 1 6 22 a14 14 0 0 1 2 24 ' +
    'a12 12 0 0 1 -4 23 Z',
};

const DROP_Y_OFFSETS = [2, 20, 10, 0, 19, 8];

interface Position {
  x: number;
  y: number;
}

/** `x` and `y` are the top left corner. */
export function Cloud({
  kind,
  x,
  y,
  scale = 1,
}: Position & { kind: keyof typeof CLOUD_PATHS; scale?: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Area path={CLOUD_PATHS[kind]} color="outline" opacity={0.42} />
    </G>
  );
}

/** `x` and `y` are the top of the first streak. */
export function Rain({
  x,
  y,
  height,
  streakCount,
}: Position & { height: number; streakCount: number }): ReactNode {
  const streaks = Array.from(
    { length: streakCount },
    (_, index) => `M${x + index * 8} ${y + (index % 2) * 4} L${x + index * 8 - 3} ${y + height}`,
  );
  return <Stroke isDashed path={streaks.join(' ')} color="precipitation" />;
}

/** `x` and `y` are the top left corner. */
export function Drops({ x, y, radius }: Position & { radius: number }): ReactNode {
  const { colors } = useTheme();
  return DROP_Y_OFFSETS.map((yOffset, index) => (
    <Circle
      key={yOffset}
      cx={x + index * 7}
      cy={y + yOffset}
      r={radius}
      fill={colors.precipitation}
    />
  ));
}

export function Ground({ path = 'M0 148 H256 V160 H0 Z' }: { path?: string }): ReactNode {
  return <Area path={path} color="green" opacity={0.28} />;
}

/** Faces right. `x` and `y` are its center. */
export function Aircraft({ x, y, pitchDeg = 0 }: Position & { pitchDeg?: number }): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) rotate(${-pitchDeg})`}>
      <Area
        path="M-15 -8 h3 l5 6 h6 l3 -3 h5 l3 3 q5 0 5 2.5 t-5 2.5 h-9 l-15 -3 Z M16 -5 h1 v11 h-1 Z"
        color="textPrimary"
        opacity={1}
      />
    </G>
  );
}
