import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStormCellsQuery } from '@Api/LocalRadar/localRadarQueries';
import type { AppMapHandle } from '@Components/Map/AppMap';
import { MapNotices } from '@Components/Radar/MapNotices';
import { MapTitleButton } from '@Components/Radar/MapTitleButton';
import { MapToolbar } from '@Components/Radar/MapToolbar';
import { useTheme } from '@Contexts/ThemeContext';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useIsShortWindow } from '@Hooks/Radar/useIsShortWindow';
import type { RadarSite } from '@Types/localRadar';
import type { Coordinates, Place } from '@Types/place';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import { MAX_RELIABLE_RANGE_M } from '@Utils/LocalRadar/siteLimitation';
import type { TimedCell } from '@Utils/LocalRadar/stormCells';
import { formatLayerName } from '@Utils/LocalRadar/valueFormat';

import { AlertChoiceSheet } from '../Components/AlertChoiceSheet';
import { useAlertLayer } from '../hooks/useAlertLayer';
import { usePlaceViewport } from '../hooks/usePlaceViewport';
import { useSheets } from '../hooks/useSheets';
import { CellListSheet } from './Components/CellListSheet';
import { CellSheet } from './Components/CellSheet';
import { OptionsSheet } from './Components/OptionsSheet';
import { ProductChips } from './Components/ProductChips';
import { SiteLegendSheet } from './Components/SiteLegendSheet';
import { SiteMap } from './Components/SiteMap';
import { SiteSheet } from './Components/SiteSheet';
import { StormCard } from './Components/StormCard';
import { useSiteLayer } from './hooks/useSiteLayer';
import { useSiteNotices } from './hooks/useSiteNotices';

const PLACE_ZOOM = 8;
/** Fits a warning between the controls of a short window. */
const SHORT_WINDOW_PLACE_ZOOM = 7;
const SITE_ZOOM = 7;
const CELL_ZOOM = 10;

type SheetName = 'sites' | 'options' | 'legend' | 'cell' | 'cellList';

export function LocalRadar({ place }: { place: Place }): ReactNode {
  const { t } = useTranslation('localRadar');
  const timeZone = usePlaceTimeZone(place);
  const mapRef = useRef<AppMapHandle>(null);
  const { isLargeText } = useTheme();
  const isShortWindow = useIsShortWindow();
  const placeZoom = isShortWindow ? SHORT_WINDOW_PLACE_ZOOM : PLACE_ZOOM;
  const { camera, viewport, setBounds, setTileRange } = usePlaceViewport(place, placeZoom);
  const [currentCamera, setCurrentCamera] = useState(camera);
  const { setOpenSheet, getVisibility } = useSheets<SheetName>();
  const [selectedCell, setSelectedCell] = useState<TimedCell>();

  const choice = useSiteLayer(place, viewport.tileRange);
  const { layer, imagery } = choice;
  const notices = useSiteNotices(choice, currentCamera.center);
  const cellsQuery = useStormCellsQuery(layer?.site.id);
  const { alerts, warningOutlines, handlePolygonsPress, choiceSheetProps } = useAlertLayer(
    viewport.bounds,
    place,
  );
  const siteName = layer?.site.id ?? t('title');

  const isDistant = (site: Coordinates): boolean =>
    computeDistanceM(site, currentCamera.center) > MAX_RELIABLE_RANGE_M;

  const openCell = useCallback(
    (cell: TimedCell) => {
      setSelectedCell(cell);
      setOpenSheet('cell');
    },
    [setOpenSheet],
  );

  function showCell({ lat, lon, rotation }: TimedCell): void {
    setOpenSheet(null);
    mapRef.current?.moveCamera({ center: rotation?.position ?? { lat, lon }, zoom: CELL_ZOOM });
  }

  function showSite({ id, lat, lon }: RadarSite): void {
    setOpenSheet(null);
    choice.selectSite(id);
    if (isDistant({ lat, lon })) {
      mapRef.current?.moveCamera({ center: { lat, lon }, zoom: SITE_ZOOM });
    }
  }

  return (
    <>
      <SiteMap
        ref={mapRef}
        choice={choice}
        place={place}
        timeZone={timeZone}
        camera={camera}
        currentCamera={currentCamera}
        polygons={alerts.polygons}
        lines={warningOutlines}
        banner={
          layer && (
            <StormCard
              query={cellsQuery}
              isDistant={isDistant(layer.site)}
              place={place}
              timeZone={timeZone}
              onCellPress={openCell}
            />
          )
        }
        onCellPress={openCell}
        onPolygonsPress={handlePolygonsPress}
        onCameraChange={setCurrentCamera}
        onRegionChange={setBounds}
        onTileRangeChange={setTileRange}
      >
        <MapToolbar
          layerName={t('title')}
          onOpenLayers={() => setOpenSheet('options')}
          onRecenter={() => mapRef.current?.resetCamera()}
        >
          <MapTitleButton
            title={siteName}
            detail={layer && !isLargeText ? formatLayerName(layer) : undefined}
            label={t('sites.openLabel', { name: siteName })}
            onPress={() => setOpenSheet('sites')}
          />
        </MapToolbar>
        <ProductChips />
        <MapNotices
          place={place}
          alerts={alerts}
          imagery={imagery}
          notices={notices}
          isSingleRow={isShortWindow}
        />
      </SiteMap>
      <SiteSheet {...getVisibility('sites')} choice={choice} place={place} onSelect={showSite} />
      <OptionsSheet
        {...getVisibility('options')}
        choice={choice}
        onOpenLegend={() => setOpenSheet('legend')}
      />
      <SiteLegendSheet {...getVisibility('legend')} layer={layer} />
      {selectedCell && (
        <CellSheet
          {...getVisibility('cell')}
          cell={selectedCell}
          cellCount={cellsQuery.data?.cells.length ?? 0}
          place={place}
          timeZone={timeZone}
          onShowOnMap={() => showCell(selectedCell)}
          onOpenList={() => setOpenSheet('cellList')}
        />
      )}
      {cellsQuery.data && (
        <CellListSheet
          {...getVisibility('cellList')}
          analysis={cellsQuery.data}
          place={place}
          timeZone={timeZone}
          onSelect={openCell}
        />
      )}
      <AlertChoiceSheet {...choiceSheetProps} timeZone={timeZone} />
    </>
  );
}
