import { Area, Arrow, Stroke } from './Shapes';
import { Aircraft, Ground } from './Symbols';
import type { SectionDiagram } from './types';

export const pressureSystems: SectionDiagram<'pressureSystems'> = {
  drawing: (
    <>
      <Area path="M28 70 a38 38 0 0 1 76 0 a38 38 0 0 1 -76 0" color="blue" />
      <Arrow from={[22, 60]} control={[30, 24]} to={[66, 18]} color="blue" />
      <Arrow from={[76, 26]} control={[112, 34]} to={[118, 70]} color="blue" />
      <Arrow from={[110, 80]} control={[102, 116]} to={[66, 122]} color="blue" />
      <Arrow from={[56, 114]} control={[20, 106]} to={[14, 70]} color="blue" />
      <Area path="M152 70 a38 38 0 0 1 76 0 a38 38 0 0 1 -76 0" color="red" />
      <Arrow from={[186, 16]} control={[150, 22]} to={[146, 58]} color="red" />
      <Arrow from={[136, 74]} control={[142, 110]} to={[178, 114]} color="red" />
      <Arrow from={[194, 124]} control={[230, 118]} to={[234, 82]} color="red" />
      <Arrow from={[244, 66]} control={[238, 30]} to={[202, 26]} color="red" />
    </>
  ),
  labels: {
    high: { x: 66, y: 70 },
    clockwise: { x: 66, y: 143, color: 'blue' },
    low: { x: 190, y: 70 },
    counterclockwise: { x: 190, y: 143, color: 'red' },
  },
};

export const altimeterErrors: SectionDiagram<'altimeterErrors'> = {
  drawing: (
    <>
      <Ground path="M0 138 H160 L190 118 L204 126 L234 102 L256 120 V160 H0 Z" />
      <Stroke isDashed path="M10 32 H246" color="textSecondary" />
      <Arrow from={[52, 34]} control={[110, 42]} to={[186, 76]} color="accentText" />
      <Aircraft x={28} y={32} />
      <Aircraft x={210} y={86} pitchDeg={-18} />
    </>
  ),
  labels: {
    indicated: { x: 192, y: 18, color: 'textSecondary' },
    actual: { x: 88, y: 66, color: 'accentText' },
    high: { x: 50, y: 149 },
    low: { x: 210, y: 149 },
  },
};
