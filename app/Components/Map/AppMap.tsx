import { useIsFocused } from '@react-navigation/native';
import {
  type ReactNode,
  type Ref,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { MAP_PALETTES, type MapPalette } from '@Constants/mapStyles';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { MapHandle, MapMarker, MapViewProps } from '@Services/MapService';
import type { CenteredCamera, MapCamera, TileRange } from '@Types/map';
import type { Coordinates, Place } from '@Types/place';
import { isPointInPolygon } from '@Utils/Geo/pointInPolygon';
import { computeTileRange, NO_INSETS } from '@Utils/Map/mapTiles';
import type { Theme } from '@Utils/theme';

import { PlaceDot } from './PlaceDot';
import { useMapCamera } from './useMapCamera';

const NO_ITEMS: readonly never[] = [];
const PLACE_DOT = <PlaceDot />;

export interface AppMapHandle extends MapHandle {
  /** Returns to `camera` after the user has moved the map. */
  resetCamera: () => void;
}

type ForwardedProps = Omit<
  MapViewProps,
  'ref' | 'initialCamera' | 'palette' | 'isAnimated' | 'onPress'
>;

interface AppMapProps extends Partial<ForwardedProps> {
  ref?: Ref<AppMapHandle>;
  /** Read by screen readers. */
  label: string;
  /** The map moves when the values change. Center it on a grid point, never on a position. */
  camera: MapCamera;
  /** Drawn on the device at its exact position. */
  place?: Pick<Place, 'name' | 'lat' | 'lon'>;
  /** Receives the ID of every polygon under the tap, in the order of `polygons`. */
  onPolygonsPress?: (polygonIds: string[]) => void;
  /** Receives the tiles that each overlay loads, initially and whenever they change. */
  onTileRangeChange?: (tileRange: TileRange) => void;
  /** Drawn at the center that `onCameraChange` reports. It receives no touches. */
  centerOverlay?: ReactNode;
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
}

function selectPalette({ isDark, isHighContrast }: Theme): MapPalette {
  if (isHighContrast) return MAP_PALETTES[isDark ? 'darkHighContrast' : 'lightHighContrast'];
  return MAP_PALETTES[isDark ? 'dark' : 'light'];
}

export function AppMap({
  ref,
  label,
  camera,
  place,
  onPolygonsPress,
  onTileRangeChange,
  onCameraChange,
  centerOverlay,
  style,
  isInteractive = true,
  insets = NO_INSETS,
  tileOverlays = NO_ITEMS,
  polygons = NO_ITEMS,
  lines = NO_ITEMS,
  markers = NO_ITEMS,
  ...callbacks
}: AppMapProps): ReactNode {
  const { MapView, canStayMounted } = useServices().map;
  const isMounted = useIsFocused() || canStayMounted;
  const theme = useTheme();
  const palette = selectPalette(theme);
  const mapRef = useRef<MapHandle>(null);
  const { currentCamera, handleCameraChange, resetCamera } = useMapCamera(mapRef, camera);
  useImperativeHandle(ref, () => ({
    resetCamera,
    moveCamera: (target) => mapRef.current?.moveCamera(target),
  }));

  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<{ width: number; height: number }>(windowSize);
  const tileRange = 'center' in currentCamera && computeTileRange(currentCamera, size, insets);
  const tileRangeKey = JSON.stringify(tileRange);
  const reportTileRange = useEffectEvent(() => {
    if (tileRange) onTileRangeChange?.(tileRange);
  });
  useEffect(() => reportTileRange(), [tileRangeKey]);

  // New insets move the center on the screen, and a map does not report that as a camera change.
  const restoreCenter = useEffectEvent(() => {
    if (centerOverlay !== undefined) mapRef.current?.moveCamera(currentCamera);
  });
  useEffect(() => restoreCenter(), [insets.top, insets.bottom]);

  function reportCamera(newCamera: CenteredCamera): void {
    handleCameraChange(newCamera);
    onCameraChange?.(newCamera);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen reports a width of 0.
    if (layout.width > 0) setSize(layout);
  }

  const allMarkers = useMemo((): readonly MapMarker[] => {
    if (!place) return markers;
    const coordinates = { lat: place.lat, lon: place.lon };
    return [{ id: 'place', coordinates, label: place.name, content: PLACE_DOT }, ...markers];
  }, [markers, place]);

  // Google Maps reports only the topmost polygon, and on iOS without the position of the tap.
  function handlePress(point: Coordinates): void {
    const polygonIds = polygons
      .filter(({ parts }) => parts.some((rings) => isPointInPolygon(point, rings)))
      .map(({ id }) => id);
    if (polygonIds.length > 0) onPolygonsPress?.(polygonIds);
  }

  return (
    <View
      role={isInteractive ? 'group' : 'img'}
      accessible={!isInteractive}
      aria-label={label}
      onLayout={handleLayout}
      style={[{ overflow: 'hidden', backgroundColor: palette.land }, style]}
    >
      <View
        aria-hidden={!isInteractive}
        style={{ flex: 1, pointerEvents: isInteractive ? 'auto' : 'none' }}
      >
        {isMounted && (
          <MapView
            ref={mapRef}
            initialCamera={currentCamera}
            palette={palette}
            isInteractive={isInteractive}
            isAnimated={isInteractive && !theme.isMotionReduced}
            insets={insets}
            tileOverlays={tileOverlays}
            polygons={polygons}
            lines={lines}
            markers={allMarkers}
            onPress={handlePress}
            onCameraChange={isInteractive ? reportCamera : undefined}
            {...callbacks}
          />
        )}
      </View>
      {centerOverlay && <View style={[styles.center, insets]}>{centerOverlay}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
