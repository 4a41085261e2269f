import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppMapHandle } from '@Components/Map/AppMap';
import type { SheetVisibility } from '@Components/Overlays/Sheet';
import { useServices } from '@Contexts/ServicesContext';
import { useStoreState } from '@Contexts/useStore';
import { useMapAlerts } from '@Hooks/Alerts/useMapAlerts';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useImagery } from '@Hooks/Radar/useImagery';
import { radarStore } from '@Stores/radarStore';
import type { ScreenProps } from '@Types/navigation';
import type { Coordinates, Place } from '@Types/place';
import { padBounds } from '@Utils/Map/mapBounds';

import { useLayerChoice } from '../hooks/useLayerChoice';
import { usePlaceViewport } from '../hooks/usePlaceViewport';
import { AlertChoiceSheet } from './AlertChoiceSheet';
import { LayerSheet } from './LayerSheet';
import { LegendSheet } from './LegendSheet';
import { LoopMap } from './LoopMap';
import { MapNotices } from './MapNotices';
import { MapToolbar } from './MapToolbar';

// The reported region excludes the parts of the map around the controls.
const ALERT_MARGIN_FRACTION = 0.6;

type SheetName = 'layers' | 'legend' | 'alerts';

export function PlaceRadar({
  place,
  ...screenProps
}: ScreenProps<'Radar'> & { place: Place }): ReactNode {
  const { navigation } = screenProps;
  const { t } = useTranslation('radar');
  const { system } = useServices();
  const timeZone = usePlaceTimeZone(place);
  const mapRef = useRef<AppMapHandle>(null);
  const { camera, viewport, setBounds, setTileRange } = usePlaceViewport(place);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const [pressedAlertIds, setPressedAlertIds] = useState<string[]>([]);

  const [choice, saveChoice] = useLayerChoice(screenProps);
  const imagery = useImagery(choice, viewport);
  const alerts = useMapAlerts(padBounds(viewport.bounds, ALERT_MARGIN_FRACTION), place, {
    isEnabled: useStoreState(radarStore, (state) => state.areAlertsVisible),
  });

  const getVisibility = (name: SheetName): SheetVisibility => ({
    isOpen: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  function openAlert(alertId: string): void {
    setOpenSheet(null);
    navigation.navigate('AlertDetail', { alertId, bbox: alerts.bbox });
  }

  function openStationMap(): void {
    setOpenSheet(null);
    navigation.navigate('StationMap');
  }

  function handlePolygonsPress(alertIds: string[]): void {
    if (alertIds.length === 1 && alertIds[0]) return openAlert(alertIds[0]);
    setPressedAlertIds(alertIds);
    setOpenSheet('alerts');
  }

  function handleLongPress(coordinates: Coordinates): void {
    system.playSelectionHaptic();
    navigation.navigate('PlaceOnMap', { coordinates });
  }

  return (
    <>
      <LoopMap
        ref={mapRef}
        label={t('mapLabel')}
        imagery={imagery}
        timeZone={timeZone}
        camera={camera}
        place={place}
        polygons={alerts.polygons}
        onPolygonsPress={handlePolygonsPress}
        onLongPress={handleLongPress}
        onRegionChange={setBounds}
        onTileRangeChange={setTileRange}
      >
        <MapToolbar
          product={choice.product}
          source={imagery.layer?.source}
          onOpenLayers={() => setOpenSheet('layers')}
          onOpenLegend={() => setOpenSheet('legend')}
          onRecenter={() => mapRef.current?.resetCamera()}
        />
        <MapNotices place={place} imagery={imagery} alerts={alerts} onChoose={saveChoice} />
      </LoopMap>
      <LayerSheet
        {...getVisibility('layers')}
        product={choice.product}
        imagery={imagery}
        onChoose={saveChoice}
        onOpenStationMap={openStationMap}
      />
      <LegendSheet {...getVisibility('legend')} imagery={imagery} />
      <AlertChoiceSheet
        {...getVisibility('alerts')}
        alerts={alerts.alerts.filter(({ id }) => pressedAlertIds.includes(id))}
        timeZone={timeZone}
        onSelect={openAlert}
      />
    </>
  );
}
