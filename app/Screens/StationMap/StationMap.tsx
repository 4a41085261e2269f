import { type ReactNode, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@Components/Controls/IconButton';
import { ScreenFrame } from '@Components/Layout/Screen';
import type { AppMapHandle } from '@Components/Map/AppMap';
import { Sheet } from '@Components/Overlays/Sheet';
import { MAX_MAP_ZOOM } from '@Constants/mapStyles';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { MapStation } from '@Types/aviation';
import type { MapBounds, MapCamera } from '@Types/map';
import type { ScreenProps } from '@Types/navigation';
import type { Coordinates } from '@Types/place';
import { estimateCameraBounds } from '@Utils/Map/mapBounds';
import { createPlaceCamera } from '@Utils/Map/placeCamera';

import { LayeredMap } from './Components/LayeredMap';
import { MapLegend } from './Components/MapLegend';
import { MapStationRow } from './Components/MapStationRow';
import { useMapStations } from './hooks/useMapStations';
import { useOpenMapStation } from './hooks/useOpenMapStation';
import { useStationMarkers } from './hooks/useStationMarkers';
import { listMarkerStations } from './markerStations';

const REGIONAL_ZOOM = 7;

function selectCamera(station: Coordinates | undefined, place: Coordinates | undefined): MapCamera {
  // At a lower zoom, thinning could remove the station that the user asked for.
  if (station) return { center: station, zoom: MAX_MAP_ZOOM };
  return createPlaceCamera(place, REGIONAL_ZOOM);
}

export function StationMap({ navigation, route }: ScreenProps<'StationMap'>): ReactNode {
  const { t } = useTranslation('aviation');
  const place = useSelectedPlace();
  const mapRef = useRef<AppMapHandle>(null);
  const [bounds, setBounds] = useState<MapBounds | null>(null);
  const query = useMapStations(bounds, useWindowDimensions().width);
  const camera = selectCamera(route.params?.center, place);
  const openStation = useOpenMapStation(query.data);
  const [sheetStations, setSheetStations] = useState<MapStation[]>([]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const handleMarkerPress = useCallback(
    (station: MapStation) => {
      const stations = listMarkerStations(station);
      if (stations.length === 1) return openStation(station);
      setSheetStations(stations);
      setIsSheetOpen(true);
    },
    [openStation],
  );
  const markers = useStationMarkers(query.data, handleMarkerPress);

  function selectSheetStation(station: MapStation): void {
    setIsSheetOpen(false);
    openStation(station);
  }

  function openList(): void {
    navigation.navigate('StationList', { bounds: bounds ?? estimateCameraBounds(camera) });
  }

  return (
    <ScreenFrame
      title={t('map.title')}
      headerActions={
        <>
          <IconButton icon="list" label={t('map.showList')} onPress={openList} />
          <IconButton
            icon="navigate-outline"
            label={t('map.recenter')}
            onPress={() => mapRef.current?.resetCamera()}
          />
        </>
      }
    >
      <LayeredMap
        ref={mapRef}
        label={t('map.label')}
        camera={camera}
        place={place}
        markers={markers}
        onRegionChange={setBounds}
        bounds={bounds}
      >
        <MapLegend query={query} />
      </LayeredMap>
      <Sheet title={t('picker.title')} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
        {sheetStations.map((station) => (
          <MapStationRow key={station.icao} station={station} onSelect={selectSheetStation} />
        ))}
      </Sheet>
    </ScreenFrame>
  );
}
