import 'leaflet/dist/leaflet.css';

import * as Leaflet from 'leaflet';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { MAX_MAGNIFIED_ZOOM, MAX_MAP_ZOOM, MIN_MAP_ZOOM } from '@Constants/mapStyles';
import type { MapViewProps } from '@Services/MapService';
import type { MapCamera } from '@Types/map';

import { addBaseMap } from './baseMap';
import { LeafletLines, LeafletMarkers, LeafletPolygons, LeafletTiles } from './LeafletFeatures';
import { listenForPresses } from './pressEvents';

// End-to-end tests pass `?baseMap=false`, because decoding the atlases is slow.
const HAS_BASE_MAP = new URLSearchParams(window.location.search).get('baseMap') !== 'false';

function applyCamera(map: Leaflet.Map, camera: MapCamera, insets: MapViewProps['insets']): void {
  const corners: Leaflet.LatLngTuple[] =
    'bounds' in camera
      ? [
          [camera.bounds.south, camera.bounds.west],
          [camera.bounds.north, camera.bounds.east],
        ]
      : [[camera.center.lat, camera.center.lon]];
  map.fitBounds(corners, {
    paddingTopLeft: [0, insets.top],
    paddingBottomRight: [0, insets.bottom],
    maxZoom: 'zoom' in camera ? camera.zoom : MAX_MAP_ZOOM,
    animate: false,
  });
}

/** The browser's substitute for Google Maps. */
export function LeafletMapView({ ref, palette, ...props }: MapViewProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const cameraRef = useRef(props.initialCamera);
  const [map, setMap] = useState<Leaflet.Map>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let currentMap: Leaflet.Map | undefined;

    function createMap(element: HTMLElement): Leaflet.Map {
      const newMap = Leaflet.map(element, {
        minZoom: getProps().isInteractive ? MIN_MAP_ZOOM : 0,
        maxZoom: getProps().magnifiedTileSize ? MAX_MAGNIFIED_ZOOM : MAX_MAP_ZOOM,
        zoomControl: false,
        attributionControl: false,
        zoomAnimation: false,
        fadeAnimation: false,
        trackResize: false,
        worldCopyJump: true,
        keyboard: getProps().isInteractive,
      });
      newMap.createPane('base').style.zIndex = '100';
      newMap.createPane('lines').style.zIndex = '450';
      listenForPresses(newMap, (handlerName, point) => getProps()[handlerName]?.(point));
      newMap.on('movestart', () => getProps().onMoveStart?.());
      newMap.on('moveend', () => {
        const { top, bottom } = getProps().insets;
        const northWest = newMap.containerPointToLatLng([0, top]);
        const southEast = newMap.containerPointToLatLng(newMap.getSize().subtract([0, bottom]));
        getProps().onRegionChange?.({
          west: northWest.lng,
          south: southEast.lat,
          east: southEast.lng,
          north: northWest.lat,
        });
        const centerPoint = newMap
          .getSize()
          .add([0, top - bottom])
          .divideBy(2);
        const { lat, lng } = newMap.containerPointToLatLng(centerPoint).wrap();
        getProps().onCameraChange?.({ center: { lat, lon: lng }, zoom: newMap.getZoom() });
      });
      applyCamera(newMap, cameraRef.current, getProps().insets);
      return newMap;
    }

    const observer = new ResizeObserver(() => {
      // A hidden screen has no size.
      if (container.clientWidth === 0) return;
      currentMap = currentMap?.invalidateSize() ?? createMap(container);
      setMap(currentMap);
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      currentMap?.remove();
    };
  }, []);

  useEffect(() => (map && HAS_BASE_MAP ? addBaseMap(map, palette) : undefined), [map, palette]);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => {
      cameraRef.current = camera;
      if (map) applyCamera(map, camera, props.insets);
    },
  }));

  return (
    <>
      <div
        ref={containerRef}
        data-testid="map"
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: palette.water,
          imageRendering: props.magnifiedTileSize ? 'pixelated' : undefined,
        }}
      />
      {map && (
        <>
          {props.tileOverlays.map((overlay) => (
            <LeafletTiles key={overlay.urlTemplate} map={map} {...overlay} />
          ))}
          <LeafletPolygons map={map} polygons={props.polygons} />
          <LeafletLines map={map} lines={props.lines} />
          <LeafletMarkers map={map} markers={props.markers} />
        </>
      )}
    </>
  );
}
