import { Area, Stroke } from './Shapes';
import { Cloud, Drops, Ground, Rain } from './Symbols';
import type { SectionDiagram } from './types';

/** Starts at the leading edge. */
const AIRFOIL = 'c0 -24 80 -22 168 8 c-80 4 -168 14 -168 -8 Z';

export const iceTypes: SectionDiagram<'iceTypes'> = {
  drawing: (
    <>
      <Drops x={12} y={40} radius={1.3} />
      <Area path={`M76 50 ${AIRFOIL}`} color="outline" opacity={0.42} />
      <Area
        path="M92 37 l-8 -2 l-3 3 l-7 -1 l-2 4 l-7 1 l1 4 l-6 4 l6 3 l-1 4 l7 1 l3 4 l6 -1 l4 2 l7 -2 Q76 58 76 50 Q76 42 92 37 Z"
        color="teal"
        opacity={0.9}
      />
      <Drops x={12} y={116} radius={3} />
      <Area path={`M76 126 ${AIRFOIL}`} color="outline" opacity={0.42} />
      <Area
        path="M136 111 Q104 105 84 109 L64 103 Q62 110 70 118 Q73 126 70 132 Q62 140 65 146 L84 140 Q104 143 130 139 Q76 139 76 126 Q78 108 136 111 Z"
        color="blue"
        opacity={0.7}
      />
    </>
  ),
  labels: {
    rime: { x: 128, y: 17, color: 'teal' },
    clear: { x: 128, y: 90, color: 'blue' },
  },
};

export const freezingRain: SectionDiagram<'freezingRain'> = {
  drawing: (
    <>
      <Ground path="M0 138 H256 V160 H0 Z" />
      <Area path="M52 138 Q120 84 256 62 V138 Z" color="blue" />
      <Stroke path="M52 138 Q120 84 256 62" color="red" />
      <Cloud kind="layer" x={6} y={8} />
      <Cloud kind="layer" x={88} y={8} />
      <Cloud kind="layer" x={170} y={8} />
      <Rain x={18} y={28} height={108} streakCount={3} />
      <Rain x={108} y={28} height={106} streakCount={4} />
      <Area path="M88 134 H150 V138 H88 Z" color="teal" opacity={1} />
      <Rain x={198} y={28} height={54} streakCount={4} />
      <Drops x={190} y={111} radius={2} />
    </>
  ),
  labels: {
    warm: { x: 70, y: 56, color: 'red' },
    cold: { x: 210, y: 95 },
    rain: { x: 26, y: 149 },
    freezingRain: { x: 118, y: 149 },
    pellets: { x: 210, y: 149 },
  },
};
