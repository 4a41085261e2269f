import { type ReactNode, useId } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

/** Fills a box of 200 by 100. */
export const CLOUD_PATH =
  'M34 100a30 30 0 0 1-3-59.8a26 26 0 0 1 32-14.6a46 46 0 0 1 86 12.6a22 22 0 0 1 26 12a25 25 0 0 1-3 49.8Z';

/** Returns a repeatable pseudo-random number from 0 to 1. */
function hashToFraction(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;
}

interface ParticlesProps {
  count: number;
  seed: number;
  particleStyle: ViewStyle;
}

/** Uses views, because Android would rasterize a full-screen SVG into a bitmap. */
export function Particles({ count, seed, particleStyle }: ParticlesProps): ReactNode {
  return (
    <View style={{ flex: 1 }}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            particleStyle,
            {
              position: 'absolute',
              top: `${(100 * index) / count}%`,
              left: `${100 * hashToFraction(seed + index)}%`,
              backgroundColor: '#FFFFFF',
            },
          ]}
        />
      ))}
    </View>
  );
}

/** An ellipse that fills its parent and fades from `opacity` at the center to 0. */
export function Glow({ color, opacity }: { color: string; opacity: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.3} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.65} stopColor={color} stopOpacity={opacity * 0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
