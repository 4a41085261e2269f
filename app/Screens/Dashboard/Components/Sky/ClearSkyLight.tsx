import type { ReactNode } from 'react';

import { SKY_HAZE_OPACITY } from '@Constants/weatherColors';

import { MovingLayer } from './MovingLayer';
import { Glow, Particles } from './shapes';

const DIM = { from: { opacity: 1 }, to: { opacity: 0.35 } };

const STAR_LAYERS = [
  { count: 34, size: 1.5, durationMs: 5000 },
  { count: 14, size: 2, durationMs: 7300 },
];

export function Stars(): ReactNode {
  return STAR_LAYERS.map(({ count, size, durationMs }) => (
    <MovingLayer
      key={durationMs}
      isAlternating
      keyframes={DIM}
      durationMs={durationMs}
      style={{ width: '100%', height: '42%' }}
    >
      <Particles
        count={count}
        seed={durationMs}
        particleStyle={{ width: size, height: size, borderRadius: size, opacity: 0.5 }}
      />
    </MovingLayer>
  ));
}

export function Sunlight(): ReactNode {
  return (
    <MovingLayer
      isAlternating
      keyframes={DIM}
      durationMs={7000}
      style={{ top: -80, right: -150, width: 460, height: 460 }}
    >
      <Glow color="#FFFFFF" opacity={SKY_HAZE_OPACITY} />
    </MovingLayer>
  );
}
