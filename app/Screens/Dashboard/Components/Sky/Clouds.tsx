import { type ReactNode, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { SKY_HAZE_OPACITY } from '@Constants/weatherColors';

import { MovingLayer } from './MovingLayer';
import { CLOUD_PATH, Glow } from './shapes';

const DRIFT_LEFT = {
  from: { transform: [{ translateX: 0 }] },
  to: { transform: [{ translateX: -120 }] },
};
const DRIFT_RIGHT = {
  from: { transform: [{ translateX: 0 }] },
  to: { transform: [{ translateX: 120 }] },
};

// Layers of one list do not overlap, so their opacities never add up behind text.
const CLOUDS = [
  { style: { top: -24, right: -70, width: 280, height: 140 }, durationMs: 26_000 },
  { style: { top: 116, left: '32%', width: 150, height: 75 }, durationMs: 38_000 },
  { style: { top: 191, right: -90, width: 300, height: 150 }, durationMs: 31_000 },
] as const;

const FOG_BANKS = [
  { top: '2%', left: '5%', durationMs: 17_000 },
  { top: '16%', left: '-45%', durationMs: 23_000 },
  { top: '30%', left: '10%', durationMs: 20_000 },
  { top: '44%', left: '-40%', durationMs: 26_000 },
] as const;

function CloudShape(): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 100">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.35} stopColor="#FFFFFF" stopOpacity={SKY_HAZE_OPACITY} />
          <Stop offset={1} stopColor="#FFFFFF" stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={CLOUD_PATH} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function Clouds({ count }: { count: number }): ReactNode {
  return CLOUDS.slice(0, count).map((cloud, index) => (
    <MovingLayer key={index} isAlternating keyframes={DRIFT_LEFT} {...cloud}>
      <CloudShape />
    </MovingLayer>
  ));
}

export function FogBanks(): ReactNode {
  return FOG_BANKS.map(({ durationMs, ...position }, index) => (
    <MovingLayer
      key={index}
      isAlternating
      keyframes={index % 2 === 0 ? DRIFT_LEFT : DRIFT_RIGHT}
      durationMs={durationMs}
      style={{ ...position, width: '140%', height: '14%' }}
    >
      <Glow color="#FFFFFF" opacity={SKY_HAZE_OPACITY} />
    </MovingLayer>
  ));
}
