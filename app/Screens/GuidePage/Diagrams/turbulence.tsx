import { Arrow, Stroke } from './Shapes';
import { Aircraft, Cloud, Ground } from './Symbols';
import type { SectionDiagram } from './types';

export const mountainWave: SectionDiagram<'mountainWave'> = {
  drawing: (
    <>
      <Ground path="M0 148 L22 142 L48 112 L56 114 L72 92 L94 128 L116 148 H256 V160 H0 Z" />
      <Cloud kind="lens" x={136} y={26} scale={1.15} />
      <Stroke
        path="M8 72 C40 72 46 46 70 46 S98 78 120 78 S144 46 168 46 S196 76 218 76"
        color="blue"
      />
      <Arrow from={[218, 76]} control={[234, 76]} to={[246, 62]} color="blue" />
      <Stroke
        path="M8 108 C40 108 46 74 70 74 S98 112 120 112 S144 76 168 76 S196 106 218 106"
        color="blue"
      />
      <Arrow from={[218, 106]} control={[234, 106]} to={[246, 92]} color="blue" />
      <Stroke path="M155 104 a13 13 0 1 1 13 15" color="red" />
      <Arrow from={[168, 119]} control={[162, 119]} to={[157, 113]} color="red" />
    </>
  ),
  labels: {
    wind: { x: 26, y: 44, color: 'blue' },
    lenticular: { x: 168, y: 14 },
    rotor: { x: 168, y: 134, color: 'red' },
  },
};

export const microburst: SectionDiagram<'microburst'> = {
  drawing: (
    <>
      <Ground path="M0 138 H256 V160 H0 Z" />
      <Cloud kind="layer" x={56} y={6} scale={1.8} />
      <Arrow from={[112, 42]} control={[116, 132]} to={[36, 124]} color="blue" />
      <Arrow from={[128, 42]} to={[128, 126]} color="blue" />
      <Arrow from={[144, 42]} control={[140, 132]} to={[220, 124]} color="blue" />
      <Stroke isDashed path="M48 90 C80 84 96 72 124 82 S190 112 240 134" color="red" />
      <Aircraft x={28} y={92} pitchDeg={6} />
    </>
  ),
  labels: {
    headwind: { x: 44, y: 149 },
    downdraft: { x: 128, y: 149 },
    tailwind: { x: 212, y: 149 },
  },
};
