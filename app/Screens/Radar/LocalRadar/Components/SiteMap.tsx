import { type ComponentProps, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@Components/AppText';
import { LoopMap } from '@Components/Radar/LoopMap';
import { SPACING } from '@Constants/layout';
import { NEXRAD_SOURCE } from '@Constants/localRadar';
import { useStoreState } from '@Contexts/useStore';
import { useFrameLoop } from '@Hooks/Radar/useFrameLoop';
import { useIsCompactLayout } from '@Hooks/Radar/useIsCompactLayout';
import { localRadarStore } from '@Stores/localRadarStore';
import { radarStore } from '@Stores/radarStore';
import type { CenteredCamera } from '@Types/map';
import type { TimedCell } from '@Utils/LocalRadar/stormCells';

import { useCellFeatures } from '../hooks/useCellFeatures';
import { useFrameCells } from '../hooks/useFrameCells';
import { useIsReadoutInBanner } from '../hooks/useIsReadoutInBanner';
import type { SiteChoice } from '../hooks/useSiteLayer';
import { useSiteMarkers } from '../hooks/useSiteMarkers';
import { Crosshair } from './Crosshair';
import { Readout } from './Readout';
import { SiteLegend } from './SiteLegend';

/** The server's `LARGE_TILE_SIZE`. */
const TILE_PIXEL_SIZE = 512;
const BANNER_ROW_STYLE = {
  flexDirection: 'row',
  justifyContent: 'flex-end',
  gap: SPACING.xs,
  pointerEvents: 'box-none',
} as const;

interface SiteMapProps extends Omit<ComponentProps<typeof LoopMap>, 'player' | 'label'> {
  choice: SiteChoice;
  timeZone: string | undefined;
  /** The last value of `onCameraChange`. */
  currentCamera: CenteredCamera;
  onCellPress: (cell: TimedCell) => void;
}

/** Owns the loop and all that follows its frame: the tiles, the storm cells and the readout. */
export function SiteMap({
  choice,
  timeZone,
  currentCamera,
  onCameraChange,
  onCellPress,
  polygons,
  lines,
  banner,
  ...mapProps
}: SiteMapProps): ReactNode {
  const { t } = useTranslation('localRadar');
  const { layer, imagery } = choice;
  const isCompact = useIsCompactLayout();
  const isReadoutInBanner = useIsReadoutInBanner();
  const { areCellsVisible, isReadoutVisible } = useStoreState(localRadarStore, (state) => state);
  const speed = useStoreState(radarStore, (state) => state.speed);
  const loop = useFrameLoop(imagery.frames, speed, { isInitiallyPaused: true });
  const { frame } = loop;
  const [isMoving, setIsMoving] = useState(false);

  const analysis = useFrameCells(
    areCellsVisible && frame ? layer?.site.id : undefined,
    frame?.time,
  );
  const cells = useCellFeatures(analysis, Math.round(currentCamera.zoom), onCellPress);
  const siteMarkers = useSiteMarkers(choice, currentCamera);
  const markers = useMemo(() => [...siteMarkers, ...cells.markers], [siteMarkers, cells.markers]);
  const allLines = useMemo(() => [...(lines ?? []), ...cells.lines], [lines, cells.lines]);
  // A fill would tint the radar's colors exactly where the storm is.
  const outlines = useMemo(
    () => polygons?.map((polygon) => ({ ...polygon, fillColor: '#00000000' })),
    [polygons],
  );

  function handleCameraChange(camera: CenteredCamera): void {
    setIsMoving(false);
    onCameraChange?.(camera);
  }

  const legend = layer && (
    <>
      <SiteLegend isCompact layer={layer} />
      {!isCompact && (
        <AppText variant="axis" numberOfLines={1}>
          {t(`products.${layer.product.id}.description`)}
        </AppText>
      )}
    </>
  );
  const hasCrosshair = isReadoutVisible && !loop.isPlaying && layer && frame?.state === 'ready';
  // The map reports its center only after a movement.
  const readout = hasCrosshair && !isMoving && (
    <Readout
      layer={layer}
      frameId={frame.id}
      center={currentCamera.center}
      status={imagery.status}
    />
  );

  return (
    <LoopMap
      {...mapProps}
      label={t('mapLabel')}
      player={{ imagery, loop, timeZone, source: NEXRAD_SOURCE, legend }}
      magnifiedTileSize={TILE_PIXEL_SIZE}
      polygons={outlines}
      markers={markers}
      lines={allLines}
      banner={
        banner && (
          <View style={isReadoutInBanner && BANNER_ROW_STYLE}>
            {readout}
            {banner}
          </View>
        )
      }
      centerOverlay={hasCrosshair ? <Crosshair /> : null}
      onMoveStart={() => setIsMoving(true)}
      onCameraChange={handleCameraChange}
    />
  );
}
