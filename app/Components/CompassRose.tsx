import type { PropsWithChildren, ReactNode } from 'react';
import Svg, { Circle, Line, Text } from 'react-native-svg';

import { RADIANS_PER_DEGREE } from '@Constants/units';
import { useTheme } from '@Contexts/ThemeContext';
import { formatCompassPoint } from '@Utils/unitFormat';

const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10);
const CARDINAL_ANGLES_DEG = [0, 90, 180, 270];
const LABEL_RADIUS = 74;

/** `children` are SVG elements. The origin is the center, and the radius is 100. */
export function CompassRose({ size, children }: PropsWithChildren<{ size: number }>): ReactNode {
  const { colors, text } = useTheme();
  const fontSize = (12 * 200) / size;
  return (
    <Svg width={size} height={size} viewBox="-100 -100 200 200">
      <Circle r={100} fill={colors.background} />
      {TICK_ANGLES_DEG.map((angleDeg) => (
        <Line
          key={angleDeg}
          y1={-96}
          y2={angleDeg % 30 === 0 ? -87 : -92}
          stroke={colors.outline}
          transform={`rotate(${angleDeg})`}
        />
      ))}
      {CARDINAL_ANGLES_DEG.map((angleDeg) => (
        <Text
          key={angleDeg}
          x={LABEL_RADIUS * Math.sin(angleDeg * RADIANS_PER_DEGREE)}
          y={-LABEL_RADIUS * Math.cos(angleDeg * RADIANS_PER_DEGREE) + fontSize / 3}
          fill={colors.textPrimary}
          fontFamily={text.label.fontFamily}
          fontSize={fontSize}
          textAnchor="middle"
        >
          {formatCompassPoint(angleDeg)}
        </Text>
      ))}
      {children}
    </Svg>
  );
}
