import { type PropsWithChildren, type ReactNode, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { createStyles } from '@Contexts/ThemeContext';

const RING_RADII = [99, 70, 41];

interface RadarIllustrationProps extends PropsWithChildren {
  size: number;
  color: string;
}

/** A radar scope with `children` at its center. */
export function RadarIllustration({ size, color, children }: RadarIllustrationProps): ReactNode {
  const styles = useStyles();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={100}
            y1={30}
            x2={168}
            y2={68}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={color} stopOpacity={0} />
            <Stop offset={1} stopColor={color} stopOpacity={0.55} />
          </LinearGradient>
        </Defs>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={100}
            cy={100}
            r={radius}
            fill={color}
            fillOpacity={0.05}
            stroke={color}
            strokeOpacity={0.35}
            strokeWidth={0.8}
          />
        ))}
        <Path d="M100 100V1a99 99 0 0 1 85.7 49.5Z" fill={`url(#${gradientId})`} />
        <Path d="M100 100l85.7-49.5" stroke={color} strokeWidth={1.5} />
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  center: { position: 'absolute' },
}));
