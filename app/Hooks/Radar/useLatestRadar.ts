import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useStoreState } from '@Contexts/useStore';
import type { TileOverlay } from '@Services/MapService';
import { radarStore } from '@Stores/radarStore';
import type { MapViewport } from '@Types/map';
import { formatAge } from '@Utils/timeFormat';

import { useImagery } from './useImagery';
import { useMainRadarChoice } from './useMainRadarChoice';

interface LatestRadar {
  tileOverlays: TileOverlay[];
  /** Undefined without a frame that covers the viewport. */
  frameTime: string | undefined;
  source: string | undefined;
  /** The props of a Badge. While it is defined, an empty map does not mean dry weather. */
  statusBadge: { label: string; hue: 'gray' | 'orange' } | undefined;
}

/** Returns the newest observed frame, for a map without a loop. */
export function useLatestRadar(viewport: MapViewport, { isEnabled = true } = {}): LatestRadar {
  const { t } = useTranslation('radar', { keyPrefix: 'card' });
  const now = useNow();
  const opacity = useStoreState(radarStore, (state) => state.opacity);
  const imagery = useImagery(useMainRadarChoice(), viewport, { maxFrameCount: 1, isEnabled });
  const { layer, status, newestObservedFrame: frame } = imagery;
  const age = formatAge(frame?.time ?? now, now);
  const hue = status === 'loading' ? 'gray' : 'orange';
  return {
    tileOverlays: frame?.state === 'ready' ? [{ urlTemplate: frame.urlTemplate, opacity }] : [],
    frameTime: status === 'outsideCoverage' ? undefined : frame?.time,
    source: layer?.source,
    statusBadge: isEnabled && status !== 'ready' ? { label: t(status, { age }), hue } : undefined,
  };
}
