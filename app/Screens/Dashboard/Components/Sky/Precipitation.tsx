import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MovingLayer } from './MovingLayer';
import { Particles } from './shapes';

const TILTS = { rain: '9deg', snow: '-5deg' };

/** A far and a near layer. `durationMs` is the time to fall through the window. */
const LAYERS = {
  rain: [
    { count: 30, durationMs: 3400, style: { width: 1, height: 13, opacity: 0.16 } },
    { count: 18, durationMs: 2200, style: { width: 1.5, height: 20, opacity: 0.22 } },
  ],
  snow: [
    { count: 32, durationMs: 26_000, style: { width: 3, height: 3, opacity: 0.3 } },
    { count: 18, durationMs: 16_000, style: { width: 5, height: 5, opacity: 0.4 } },
  ],
};

export function Precipitation({ type }: { type: keyof typeof LAYERS }): ReactNode {
  const { height } = useWindowDimensions();
  const keyframes = {
    from: { transform: [{ translateY: 0 }] },
    to: { transform: [{ translateY: height }] },
  };
  return (
    <View
      style={[StyleSheet.absoluteFill, { transform: [{ rotate: TILTS[type] }, { scale: 1.15 }] }]}
    >
      {LAYERS[type].map(({ count, durationMs, style }) => {
        const particles = (
          <Particles
            count={count}
            seed={durationMs}
            particleStyle={{ ...style, borderRadius: style.width }}
          />
        );
        return (
          <MovingLayer
            key={durationMs}
            keyframes={keyframes}
            durationMs={durationMs}
            style={{ top: -height, width: '100%', height: 2 * height }}
          >
            {/* With two equal halves, the last frame of the loop matches the first. */}
            {particles}
            {particles}
          </MovingLayer>
        );
      })}
    </View>
  );
}
