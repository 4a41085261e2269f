import { G } from 'react-native-svg';

import { Arrow } from './Shapes';
import { Cloud, Ground, Rain } from './Symbols';
import type { SectionDiagram } from './types';

export const stormStages: SectionDiagram<'stormStages'> = {
  drawing: (
    <>
      <Ground path="M0 138 H256 V160 H0 Z" />
      <Cloud kind="tower" x={14} y={44} scale={0.85} />
      <Arrow from={[33, 128]} to={[33, 74]} color="orange" />
      <Arrow from={[46, 128]} to={[46, 74]} color="orange" />
      <Cloud kind="storm" x={80} y={11} scale={1.05} />
      <Rain x={122} y={115} height={22} streakCount={4} />
      <Arrow from={[98, 128]} control={[112, 116]} to={[111, 42]} color="orange" />
      <Arrow from={[127, 48]} to={[127, 106]} color="blue" />
      <G opacity={0.6}>
        <Cloud kind="storm" x={174} y={22} scale={0.94} />
      </G>
      <Rain x={206} y={115} height={22} streakCount={2} />
      <Arrow from={[201, 56]} to={[201, 104]} color="blue" />
      <Arrow from={[216, 56]} to={[216, 104]} color="blue" />
    </>
  ),
  labels: {
    cumulus: { x: 40, y: 149 },
    mature: { x: 119, y: 149 },
    dissipating: { x: 209, y: 149 },
  },
};
