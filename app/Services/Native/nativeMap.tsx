import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { type MapPressEvent, PROVIDER_GOOGLE, UrlTile } from 'react-native-maps';

import { MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@Constants/mapStyles';
import type { MapCamera } from '@Types/map';

import type { MapService, MapViewProps } from '../MapService';
import { buildGoogleMapStyle } from './googleMapStyle';
import {
  convertToBounds,
  convertToCamera,
  convertToCoordinates,
  convertToRegion,
} from './mapConversions';
import { NativeMarker, NativePolygons } from './NativeMapFeatures';

// Android ignores the zIndex of a polygon and leaves it at 0.
const TILE_Z_INDEX = -1;

function applyCamera(map: GoogleMap | null, camera: MapCamera, isAnimated: boolean): void {
  if ('bounds' in camera) {
    map?.animateToRegion(convertToRegion(camera.bounds), isAnimated ? undefined : 0);
  } else if (isAnimated) {
    map?.animateCamera(convertToCamera(camera));
  } else {
    map?.setCamera(convertToCamera(camera));
  }
}

function NativeMapView({ ref, initialCamera, ...props }: MapViewProps): ReactNode {
  const mapRef = useRef<GoogleMap>(null);
  const cameraRef = useRef(initialCamera);
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => buildGoogleMapStyle(props.palette), [props.palette]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => {
      cameraRef.current = camera;
      if (isReady) applyCamera(mapRef.current, camera, props.isAnimated);
    },
  }));

  // The initial camera is placed before the padding applies.
  useEffect(() => {
    if (isReady) applyCamera(mapRef.current, cameraRef.current, false);
  }, [isReady]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action === 'marker-press') return;
    props.onPress?.(convertToCoordinates(nativeEvent.coordinate));
  }

  return (
    <GoogleMap
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      {...('bounds' in initialCamera
        ? { initialRegion: convertToRegion(initialCamera.bounds) }
        : { initialCamera: convertToCamera(initialCamera) })}
      // Android applies the padding to a map object that exists only when the map is ready.
      mapPadding={isReady ? { ...props.insets, left: 0, right: 0 } : undefined}
      paddingAdjustmentBehavior="never"
      minZoomLevel={props.isInteractive ? MIN_MAP_ZOOM : 0}
      maxZoomLevel={MAX_MAP_ZOOM}
      scrollEnabled={props.isInteractive}
      zoomEnabled={props.isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsMyLocationButton={false}
      onMapReady={() => setIsReady(true)}
      onPress={handlePress}
      onLongPress={(event) =>
        props.onLongPress?.(convertToCoordinates(event.nativeEvent.coordinate))
      }
      onRegionChangeComplete={(region) => props.onRegionChange?.(convertToBounds(region))}
    >
      {props.tileOverlays.map(({ urlTemplate, opacity }) => (
        // iOS never attaches the layer of a changed urlTemplate, so each one has its own key.
        <UrlTile
          key={urlTemplate}
          urlTemplate={urlTemplate}
          opacity={opacity}
          maximumZ={MAX_MAP_ZOOM}
          zIndex={TILE_Z_INDEX}
        />
      ))}
      <NativePolygons polygons={props.polygons} />
      {props.markers.map((marker) => (
        <NativeMarker key={marker.id} marker={marker} onMapPress={props.onPress} />
      ))}
    </GoogleMap>
  );
}

export function createNativeMap(): MapService {
  return { MapView: NativeMapView };
}
