import { type ReactNode, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import GoogleMap, {
  type MapPressEvent,
  PROVIDER_GOOGLE,
  type Region,
  UrlTile,
} from 'react-native-maps';

import { MAX_MAGNIFIED_ZOOM, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@Constants/mapStyles';
import type { CenteredCamera, MapCamera } from '@Types/map';
import type { Coordinates } from '@Types/place';
import { computeScreenOffset } from '@Utils/Map/mercator';

import type { MapMarker, MapService, MapViewProps } from '../MapService';
import { buildGoogleMapStyle } from './googleMapStyle';
import {
  convertToBounds,
  convertToCamera,
  convertToCoordinates,
  convertToRegion,
} from './mapConversions';
import { NativeLines, NativeMarker, NativePolygons } from './NativeMapFeatures';
import { NativeMapMarkerLabels } from './NativeMapMarkerLabels';

// Android ignores the zIndex of a polygon and leaves it at 0.
const TILE_Z_INDEX = -1;
const MARKER_PRESS_RADIUS = 32;

function applyCamera(map: GoogleMap | null, camera: MapCamera, isAnimated: boolean): void {
  if ('bounds' in camera) {
    map?.animateToRegion(convertToRegion(camera.bounds), isAnimated ? undefined : 0);
  } else if (isAnimated) {
    map?.animateCamera(convertToCamera(camera));
  } else {
    map?.setCamera(convertToCamera(camera));
  }
}

/** Returns the nearest pressable marker within MARKER_PRESS_RADIUS points of `point`. */
function findPressedMarker(
  markers: readonly MapMarker[],
  point: Coordinates,
  zoom: number,
): MapMarker | undefined {
  const measureDistance = ({ coordinates }: MapMarker): number => {
    const { x, y } = computeScreenOffset(coordinates, { center: point, zoom });
    return Math.hypot(x, y);
  };
  return markers
    .filter((marker) => marker.onPress && measureDistance(marker) <= MARKER_PRESS_RADIUS)
    .sort((first, second) => measureDistance(first) - measureDistance(second))[0];
}

function NativeMapView({ ref, ...props }: MapViewProps): ReactNode {
  const [initialCamera] = useState(props.initialCamera);
  const [reportedCamera, setReportedCamera] = useState(
    'center' in initialCamera ? initialCamera : undefined,
  );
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
    const point = convertToCoordinates(nativeEvent.coordinate);
    const marker = reportedCamera && findPressedMarker(props.markers, point, reportedCamera.zoom);
    if (marker) marker.onPress?.();
    else props.onPress?.(point);
  }

  async function handleRegionChange(region: Region): Promise<void> {
    props.onRegionChange?.(convertToBounds(region));
    // `getCamera` rejects if the map unmounts during the call.
    const nativeCamera = await mapRef.current?.getCamera().catch(() => undefined);
    if (nativeCamera?.zoom === undefined) return;
    const camera: CenteredCamera = {
      center: convertToCoordinates(nativeCamera.center),
      zoom: nativeCamera.zoom,
    };
    setReportedCamera(camera);
    props.onCameraChange?.(camera);
  }

  return (
    <>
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
        maxZoomLevel={props.magnifiedTileSize ? MAX_MAGNIFIED_ZOOM : MAX_MAP_ZOOM}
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
        onRegionChangeStart={() => props.onMoveStart?.()}
        onRegionChangeComplete={(region) => void handleRegionChange(region)}
      >
        {props.tileOverlays.map(({ urlTemplate, opacity }) => (
          // iOS never attaches the layer of a changed urlTemplate, so each one has its own key.
          <UrlTile
            key={urlTemplate}
            urlTemplate={urlTemplate}
            opacity={opacity}
            tileSize={props.magnifiedTileSize}
            // With a higher limit, Android requests the deeper tile when its source tile fails.
            maximumZ={MAX_MAP_ZOOM}
            // Selects the library's own Android loader, whose cache withTileResponseCache enables.
            maximumNativeZ={MAX_MAP_ZOOM}
            zIndex={TILE_Z_INDEX}
          />
        ))}
        <NativePolygons polygons={props.polygons} />
        <NativeLines lines={props.lines} />
        {props.markers.map((marker) => (
          <NativeMarker key={marker.id} marker={marker} onMapPress={props.onPress} />
        ))}
      </GoogleMap>
      {props.isInteractive && reportedCamera && (
        <NativeMapMarkerLabels markers={props.markers} camera={reportedCamera} {...props.insets} />
      )}
    </>
  );
}

export function createNativeMap(): MapService {
  // Android detaches a hidden screen, and its map then leaks a renderer on each reattach.
  return { MapView: NativeMapView, canStayMounted: Platform.OS !== 'android' };
}
