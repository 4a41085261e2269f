import { type ReactNode, useCallback, useRef, useState } from 'react';

import { useStormCellsQuery } from '@Api/LocalRadar/localRadarQueries';
import type { AppMapHandle } from '@Components/Map/AppMap';
import { MapNotices } from '@Components/Radar/MapNotices';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useIsShortWindow } from '@Hooks/Radar/useIsShortWindow';
import type { RadarSite } from '@Types/localRadar';
import type { Coordinates, Place } from '@Types/place';
import { computeDistanceM } from '@Utils/Geo/greatCircle';
import { MAX_RELIABLE_RANGE_M } from '@Utils/LocalRadar/siteLimitation';
import { listTimedCells, type TimedCell } from '@Utils/LocalRadar/stormCells';

import { AlertChoiceSheet } from '../Components/AlertChoiceSheet';
import { useAlertLayer } from '../hooks/useAlertLayer';
import { usePlaceViewport } from '../hooks/usePlaceViewport';
import { useSheets } from '../hooks/useSheets';
import { CellListSheet } from './Components/CellListSheet';
import { CellSheet } from './Components/CellSheet';
import { OptionsSheet } from './Components/OptionsSheet';
import { SiteControls } from './Components/SiteControls';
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
  const timeZone = usePlaceTimeZone(place);
  const placeProps = { place, timeZone };
  const mapRef = useRef<AppMapHandle>(null);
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
  const alertLayer = useAlertLayer(viewport.bounds, place);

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

  const stormCard = layer && (
    <StormCard
      {...placeProps}
      query={cellsQuery}
      isDistant={isDistant(layer.site)}
      onCellPress={openCell}
    />
  );

  return (
    <>
      <SiteMap
        ref={mapRef}
        choice={choice}
        {...placeProps}
        camera={camera}
        currentCamera={currentCamera}
        polygons={alertLayer.alerts.polygons}
        lines={alertLayer.warningOutlines}
        banner={stormCard}
        onCellPress={openCell}
        onPolygonsPress={alertLayer.handlePolygonsPress}
        onCameraChange={setCurrentCamera}
        onRegionChange={setBounds}
        onTileRangeChange={setTileRange}
      >
        <SiteControls
          layer={layer}
          onOpenSheet={setOpenSheet}
          onRecenter={() => mapRef.current?.resetCamera()}
        />
        <MapNotices
          place={place}
          alerts={alertLayer.alerts}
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
          newestCells={cellsQuery.data ? listTimedCells(cellsQuery.data) : []}
          {...placeProps}
          onShowOnMap={() => showCell(selectedCell)}
          onOpenList={() => setOpenSheet('cellList')}
        />
      )}
      {cellsQuery.data && (
        <CellListSheet
          {...getVisibility('cellList')}
          analysis={cellsQuery.data}
          {...placeProps}
          onSelect={openCell}
        />
      )}
      <AlertChoiceSheet {...alertLayer.choiceSheetProps} timeZone={timeZone} />
    </>
  );
}
