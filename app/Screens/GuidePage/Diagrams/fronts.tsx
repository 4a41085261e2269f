import { Area, Arrow, Stroke } from './Shapes';
import { Cloud, Ground, Rain } from './Symbols';
import type { SectionDiagram } from './types';

const TRIANGLE = 'l9 -13 l9 13 Z';
const HALF_CIRCLE = 'a9 9 0 0 1 18 0 Z';
const LOWER_HALF_CIRCLE = 'a9 9 0 0 0 18 0 Z';

function repeatPath(path: string, xValues: number[], y: number): string {
  return xValues.map((x) => `M${x} ${y} ${path}`).join(' ');
}

export const frontSymbols: SectionDiagram<'frontSymbols'> = {
  drawing: (
    <>
      <Stroke path="M100 30 H236" color="blue" />
      <Area path={repeatPath(TRIANGLE, [108, 142, 176, 210], 30)} color="blue" opacity={1} />
      <Stroke path="M100 64 H236" color="red" />
      <Area path={repeatPath(HALF_CIRCLE, [108, 142, 176, 210], 64)} color="red" opacity={1} />
      <Stroke path={repeatPath('h34', [100, 168], 100)} color="blue" />
      <Stroke path={repeatPath('h34', [134, 202], 100)} color="red" />
      <Area path={repeatPath(TRIANGLE, [108, 176], 100)} color="blue" opacity={1} />
      <Area path={repeatPath(LOWER_HALF_CIRCLE, [142, 210], 100)} color="red" opacity={1} />
      <Stroke path="M100 140 H236" color="purple" />
      <Area path={repeatPath(TRIANGLE, [108, 176], 140)} color="purple" opacity={1} />
      <Area path={repeatPath(HALF_CIRCLE, [142, 210], 140)} color="purple" opacity={1} />
    </>
  ),
  labels: {
    cold: { x: 50, y: 26 },
    warm: { x: 50, y: 62 },
    stationary: { x: 50, y: 99 },
    occluded: { x: 50, y: 136 },
  },
};

export const coldFront: SectionDiagram<'coldFront'> = {
  drawing: (
    <>
      <Ground />
      <Area path="M0 52 Q124 66 134 148 H0 Z" color="blue" />
      <Cloud kind="storm" x={108} y={8} scale={1.1} />
      <Rain x={130} y={117} height={29} streakCount={4} />
      <Stroke path="M0 52 Q124 66 134 148" color="blue" />
      <Arrow from={[22, 126]} to={[86, 126]} color="blue" />
      <Arrow from={[214, 136]} control={[152, 130]} to={[149, 48]} color="red" />
    </>
  ),
  labels: {
    cold: { x: 50, y: 104 },
    warm: { x: 220, y: 110, color: 'red' },
  },
};

export const warmFront: SectionDiagram<'warmFront'> = {
  drawing: (
    <>
      <Ground />
      <Area path="M30 148 Q120 92 256 62 V148 Z" color="blue" />
      <Cloud kind="layer" x={56} y={76} scale={1.2} />
      <Cloud kind="layer" x={124} y={54} scale={0.9} />
      <Cloud kind="layer" x={196} y={36} scale={0.55} />
      <Rain x={84} y={99} height={46} streakCount={8} />
      <Stroke path="M30 148 Q120 92 256 62" color="red" />
      <Arrow from={[8, 134]} control={[34, 130]} to={[66, 108]} color="red" />
      <Arrow from={[184, 132]} to={[230, 132]} color="blue" />
    </>
  ),
  labels: {
    warm: { x: 36, y: 62, color: 'red' },
    cirrus: { x: 218, y: 22, color: 'textSecondary' },
    cold: { x: 206, y: 112 },
  },
};

export const occludedFront: SectionDiagram<'occludedFront'> = {
  drawing: (
    <>
      <Ground />
      <Area path="M0 0 H256 V52 L120 100 Q84 52 0 44 Z" color="red" opacity={0.1} />
      <Area path="M0 44 Q84 52 120 100 Q134 120 138 148 H0 Z" color="blue" opacity={0.28} />
      <Area path="M256 52 L120 100 Q134 120 138 148 H256 Z" color="blue" opacity={0.1} />
      <Cloud kind="storm" x={94} y={8} scale={0.72} />
      <Cloud kind="layer" x={146} y={46} scale={0.8} />
      <Stroke path="M0 44 Q84 52 120 100" color="blue" />
      <Stroke path="M256 52 L120 100" color="red" />
      <Stroke path="M120 100 Q134 120 138 148" color="purple" />
      <Arrow from={[121, 88]} to={[121, 36]} color="red" />
      <Arrow from={[24, 128]} to={[86, 128]} color="blue" />
    </>
  ),
  labels: {
    warm: { x: 208, y: 24, color: 'red' },
    cold: { x: 52, y: 104 },
    cool: { x: 200, y: 116 },
  },
};
