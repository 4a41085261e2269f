import { Area, Arrow, Stroke } from './Shapes';
import { Ground } from './Symbols';
import type { SectionDiagram } from './types';

export const radiationFog: SectionDiagram<'radiationFog'> = {
  drawing: (
    <>
      <Area path="M30 12 a13 13 0 1 0 12 19 a12 12 0 0 1 -12 -19 Z" color="yellow" opacity={1} />
      <Ground path="M0 76 Q24 78 44 104 Q72 146 128 146 Q184 146 212 104 Q232 78 256 72 V160 H0 Z" />
      <Area
        path="M44 104 q21 -7 42 0 t42 0 t42 0 t42 0 Q184 146 128 146 Q72 146 44 104 Z"
        color="outline"
        opacity={0.42}
      />
      <Arrow from={[96, 90]} to={[96, 48]} color="orange" />
      <Arrow from={[128, 90]} to={[128, 42]} color="orange" />
      <Arrow from={[160, 90]} to={[160, 48]} color="orange" />
    </>
  ),
  labels: {
    heat: { x: 128, y: 26, color: 'orange' },
    fog: { x: 128, y: 124 },
  },
};

export const advectionFog: SectionDiagram<'advectionFog'> = {
  drawing: (
    <>
      <Area path="M0 132 H256 V160 H0 Z" color="blue" opacity={0.28} />
      <Stroke path="M0 132 H256" color="blue" />
      <Area
        path="M70 131 Q96 112 122 110 Q136 90 166 92 Q186 72 214 78 Q234 64 256 70 V131 Z"
        color="outline"
        opacity={0.42}
      />
      <Arrow from={[14, 54]} to={[122, 54]} color="orange" />
      <Arrow from={[14, 80]} to={[100, 80]} color="orange" />
      <Arrow from={[14, 106]} to={[76, 106]} color="orange" />
    </>
  ),
  labels: {
    air: { x: 62, y: 32, color: 'orange' },
    fog: { x: 196, y: 110 },
    surface: { x: 128, y: 147 },
  },
};
