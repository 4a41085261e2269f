import { useTranslation } from 'react-i18next';

import { useNow } from '@Contexts/NowContext';
import { useStoreState } from '@Contexts/useStore';
import { useDeviceTimeFormatter } from '@Hooks/Aviation/useDeviceTimeFormatter';
import { useImagery } from '@Hooks/Radar/useImagery';
import { useMainRadarChoice } from '@Hooks/Radar/useMainRadarChoice';
import type { TileOverlay } from '@Services/MapService';
import { radarStore } from '@Stores/radarStore';
import type { MapViewport } from '@Types/map';
import { formatAge } from '@Utils/timeFormat';

interface RadarOverlay {
  tileOverlays: TileOverlay[];
  /** Names the frame's time. */
  caption: string | undefined;
  cautions: string[];
}

/** The latest radar frame, from the source that the Radar screen uses. */
export function useRadarOverlay(viewport: MapViewport, isEnabled: boolean): RadarOverlay {
  const { t } = useTranslation('radar');
  const now = useNow();
  const formatDeviceTime = useDeviceTimeFormatter();
  const opacity = useStoreState(radarStore, (state) => state.opacity);
  const { status, frames } = useImagery(useMainRadarChoice(), viewport, {
    maxFrameCount: 1,
    isEnabled,
  });
  const [frame] = frames;
  const age = formatAge(frame?.time ?? now, now);
  return {
    tileOverlays: frame?.state === 'ready' ? [{ urlTemplate: frame.urlTemplate, opacity }] : [],
    caption: frame && t('card.title', { time: formatDeviceTime(frame.time) }),
    cautions: isEnabled && status !== 'ready' ? [t(`card.${status}`, { age })] : [],
  };
}
