import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@Components/Controls/IconButton';
import { ScreenFrame } from '@Components/Layout/Screen';
import { AppMap, type AppMapHandle } from '@Components/Map/AppMap';
import { MAX_MAP_ZOOM } from '@Constants/mapStyles';
import { useSelectedPlace } from '@Hooks/Places/usePlaces';
import type { MapBounds, MapCamera } from '@Types/map';
import type { ScreenProps } from '@Types/navigation';
import type { Coordinates } from '@Types/place';
import { createPlaceCamera } from '@Utils/Map/placeCamera';

import { MapLegend } from './Components/MapLegend';
import { useMapStations } from './hooks/useMapStations';
import { useStationMarkers } from './hooks/useStationMarkers';

const REGIONAL_ZOOM = 7;

function selectCamera(station: Coordinates | undefined, place: Coordinates | undefined): MapCamera {
  // At a lower zoom, thinning could remove the station that the user asked for.
  if (station) return { center: station, zoom: MAX_MAP_ZOOM };
  return createPlaceCamera(place, REGIONAL_ZOOM);
}

export function StationMap({ route }: ScreenProps<'StationMap'>): ReactNode {
  const { t } = useTranslation('aviation');
  const place = useSelectedPlace();
  const mapRef = useRef<AppMapHandle>(null);
  const [bounds, setBounds] = useState<MapBounds | null>(null);
  const query = useMapStations(bounds, useWindowDimensions().width);
  const markers = useStationMarkers(query.data);

  return (
    <ScreenFrame
      title={t('map.title')}
      headerActions={
        <IconButton
          icon="navigate-outline"
          label={t('map.recenter')}
          onPress={() => mapRef.current?.resetCamera()}
        />
      }
    >
      <AppMap
        ref={mapRef}
        label={t('map.label')}
        camera={selectCamera(route.params?.center, place)}
        place={place}
        markers={markers}
        onRegionChange={setBounds}
        style={{ flex: 1 }}
      />
      <MapLegend query={query} />
    </ScreenFrame>
  );
}
