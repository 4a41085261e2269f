import type { GuideDiagramId } from '@Types/guide';

import { inversion, stability } from './atmosphere';
import { advectionFog, radiationFog } from './fog';
import { coldFront, frontSymbols, occludedFront, warmFront } from './fronts';
import { freezingRain, iceTypes } from './icing';
import { altimeterErrors, pressureSystems } from './pressure';
import { stormStages } from './thunderstorms';
import { microburst, mountainWave } from './turbulence';
import type { Diagram } from './types';

export const DIAGRAMS: Record<GuideDiagramId, Diagram> = {
  advectionFog,
  altimeterErrors,
  coldFront,
  freezingRain,
  frontSymbols,
  iceTypes,
  inversion,
  microburst,
  mountainWave,
  occludedFront,
  pressureSystems,
  radiationFog,
  stability,
  stormStages,
  warmFront,
};

export function hasDiagram(sectionId: string): sectionId is GuideDiagramId {
  return sectionId in DIAGRAMS;
}
