import type { ComponentProps, ReactNode } from 'react';

import { CompactLegend } from '@Components/Radar/Legend';
import { LoopMap } from '@Components/Radar/LoopMap';
import { useStoreState } from '@Contexts/useStore';
import { useFrameLoop } from '@Hooks/Radar/useFrameLoop';
import type { Imagery } from '@Hooks/Radar/useImagery';
import { radarStore } from '@Stores/radarStore';

interface ImageryMapProps extends Omit<ComponentProps<typeof LoopMap>, 'player'> {
  imagery: Imagery;
  timeZone: string | undefined;
}

/** Owns the loop, so that a frame change renders only the map and the player, not `children`. */
export function ImageryMap({ imagery, timeZone, ...mapProps }: ImageryMapProps): ReactNode {
  const speed = useStoreState(radarStore, (state) => state.speed);
  const loop = useFrameLoop(imagery.frames, speed);
  const { layer } = imagery;
  const legend = layer && <CompactLegend layer={layer} />;
  return (
    <LoopMap {...mapProps} player={{ imagery, loop, timeZone, source: layer?.source, legend }} />
  );
}
