import { Area, Arrow, Stroke } from './Shapes';
import { Cloud, Ground } from './Symbols';
import type { SectionDiagram } from './types';

export const stability: SectionDiagram<'stability'> = {
  drawing: (
    <>
      <Ground path="M0 138 H256 V160 H0 Z" />
      <Stroke isDashed path="M128 10 V132" color="outline" />
      <Cloud kind="layer" x={36} y={44} scale={0.9} />
      <Cloud kind="layer" x={14} y={62} scale={1.25} />
      <Arrow from={[34, 128]} control={[62, 66]} to={[92, 128]} color="blue" />
      <Cloud kind="tower" x={162} y={28} />
      <Arrow from={[172, 130]} control={[186, 116]} to={[185, 58]} color="orange" />
      <Arrow from={[212, 130]} control={[198, 116]} to={[199, 58]} color="orange" />
    </>
  ),
  labels: {
    stable: { x: 64, y: 15, color: 'blue' },
    sinks: { x: 64, y: 149 },
    unstable: { x: 192, y: 15, color: 'orange' },
    rises: { x: 192, y: 149 },
  },
};

export const inversion: SectionDiagram<'inversion'> = {
  drawing: (
    <>
      <Area path="M16 92 H244 V136 H16 Z" color="orange" />
      <Arrow from={[16, 136]} to={[16, 10]} color="textSecondary" />
      <Arrow from={[16, 136]} to={[244, 136]} color="textSecondary" />
      <Stroke path="M160 92 L92 16" color="blue" />
      <Stroke path="M100 136 L160 92" color="orange" />
    </>
  ),
  labels: {
    height: { x: 44, y: 16, color: 'textSecondary' },
    cooling: { x: 186, y: 44, color: 'blue' },
    inversion: { x: 192, y: 114, color: 'orange' },
    temperature: { x: 204, y: 149, color: 'textSecondary' },
  },
};
