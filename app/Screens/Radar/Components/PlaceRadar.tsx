import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppMapHandle } from '@Components/Map/AppMap';
import { StormReportSheet } from '@Components/Outlooks/StormReportSheet';
import { useStormReportLayer } from '@Components/Outlooks/useStormReportLayer';
import { PlaceSheet } from '@Components/Places/PlaceSheet';
import { LegendSheet } from '@Components/Radar/LegendSheet';
import { MapNotices } from '@Components/Radar/MapNotices';
import { MapTitleButton } from '@Components/Radar/MapTitleButton';
import { MapToolbar } from '@Components/Radar/MapToolbar';
import { useServices } from '@Contexts/ServicesContext';
import { useStore } from '@Contexts/useStore';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useImagery } from '@Hooks/Radar/useImagery';
import { localRadarStore } from '@Stores/localRadarStore';
import type { ScreenProps } from '@Types/navigation';
import type { Coordinates, Place } from '@Types/place';

import { useAlertLayer } from '../hooks/useAlertLayer';
import { useLayerChoice } from '../hooks/useLayerChoice';
import { useLayerNotices } from '../hooks/useLayerNotices';
import { usePlaceViewport } from '../hooks/usePlaceViewport';
import { useSheets } from '../hooks/useSheets';
import { AlertChoiceSheet } from './AlertChoiceSheet';
import { ImageryMap } from './ImageryMap';
import { LayerSheet } from './LayerSheet';

type SheetName = 'places' | 'layers' | 'legend';

export function PlaceRadar({
  place,
  ...screenProps
}: ScreenProps<'Radar'> & { place: Place }): ReactNode {
  const { navigation } = screenProps;
  const { t } = useTranslation(['radar', 'places']);
  const { system } = useServices();
  const localRadar = useStore(localRadarStore);
  const timeZone = usePlaceTimeZone(place);
  const mapRef = useRef<AppMapHandle>(null);
  const { camera, viewport, setBounds, setTileRange } = usePlaceViewport(place);
  const { setOpenSheet, getVisibility } = useSheets<SheetName>();

  const [choice, saveChoice] = useLayerChoice(screenProps);
  const imagery = useImagery(choice, viewport);
  const reports = useStormReportLayer(viewport);
  const notices = [...useLayerNotices(imagery, saveChoice), ...reports.notices];
  const layerName = t(`products.${imagery.layer?.product ?? choice.product}.name`);
  const { alerts, warningOutlines, handlePolygonsPress, choiceSheetProps } = useAlertLayer(
    viewport.bounds,
    place,
  );

  function openLocalRadar(): void {
    localRadar.setState({ isActive: true });
    navigation.setParams({ layerKind: undefined });
  }

  function openStationMap(): void {
    setOpenSheet(null);
    navigation.navigate('StationMap');
  }

  function handleLongPress(coordinates: Coordinates): void {
    system.playSelectionHaptic();
    navigation.navigate('PlaceOnMap', { coordinates });
  }

  return (
    <>
      <ImageryMap
        ref={mapRef}
        label={t('mapLabel')}
        imagery={imagery}
        timeZone={timeZone}
        camera={camera}
        place={place}
        polygons={alerts.polygons}
        lines={warningOutlines}
        markers={reports.markers}
        onPolygonsPress={handlePolygonsPress}
        onLongPress={handleLongPress}
        onRegionChange={setBounds}
        onTileRangeChange={setTileRange}
      >
        <MapToolbar
          layerName={layerName}
          onOpenLayers={() => setOpenSheet('layers')}
          onRecenter={() => mapRef.current?.resetCamera()}
        >
          <MapTitleButton
            title={place.name}
            detail={layerName}
            label={t('places:switchLabel', { name: place.name })}
            onPress={() => setOpenSheet('places')}
          />
        </MapToolbar>
        <MapNotices place={place} alerts={alerts} imagery={imagery} notices={notices} />
      </ImageryMap>
      <PlaceSheet {...getVisibility('places')} />
      <LayerSheet
        {...getVisibility('layers')}
        product={choice.product}
        imagery={imagery}
        onChoose={saveChoice}
        onOpenLegend={() => setOpenSheet('legend')}
        onOpenLocalRadar={openLocalRadar}
        onOpenStationMap={openStationMap}
      />
      <LegendSheet {...getVisibility('legend')} layer={imagery.layer} />
      <StormReportSheet {...reports.sheetProps} />
      <AlertChoiceSheet {...choiceSheetProps} timeZone={timeZone} />
    </>
  );
}
