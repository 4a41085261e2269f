import {
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { MAP_PALETTES, type MapPalette } from '@Constants/mapStyles';
import { useServices } from '@Contexts/ServicesContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { MapHandle, MapMarker, MapViewProps } from '@Services/MapService';
import type { MapCamera } from '@Types/map';
import type { Coordinates, Place } from '@Types/place';
import { isPointInPolygon } from '@Utils/Geo/pointInPolygon';
import { padBounds } from '@Utils/Map/mapBounds';
import type { Theme } from '@Utils/theme';

import { PlaceDot } from './PlaceDot';

const FIT_MARGIN_FRACTION = 0.15;
const NO_INSETS = { top: 0, bottom: 0 };
const NO_ITEMS: readonly never[] = [];
const PLACE_DOT = <PlaceDot />;

export interface AppMapHandle {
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
  /** Must give the map a size. */
  style: StyleProp<ViewStyle>;
}

function selectPalette({ isDark, isHighContrast }: Theme): MapPalette {
  if (isHighContrast) return MAP_PALETTES[isDark ? 'darkHighContrast' : 'lightHighContrast'];
  return MAP_PALETTES[isDark ? 'dark' : 'light'];
}

function addFitMargin(camera: MapCamera): MapCamera {
  return 'bounds' in camera ? { bounds: padBounds(camera.bounds, FIT_MARGIN_FRACTION) } : camera;
}

export function AppMap({
  ref,
  label,
  camera,
  place,
  onPolygonsPress,
  style,
  isInteractive = true,
  insets = NO_INSETS,
  tileOverlays = NO_ITEMS,
  polygons = NO_ITEMS,
  markers = NO_ITEMS,
  ...callbacks
}: AppMapProps): ReactNode {
  const { MapView } = useServices().map;
  const theme = useTheme();
  const palette = selectPalette(theme);
  const mapRef = useRef<MapHandle>(null);
  const [initialCamera] = useState(() => addFitMargin(camera));
  const appliedCameraRef = useRef(camera);

  useEffect(() => {
    if (JSON.stringify(camera) === JSON.stringify(appliedCameraRef.current)) return;
    appliedCameraRef.current = camera;
    mapRef.current?.moveCamera(addFitMargin(camera));
  }, [camera]);

  useImperativeHandle(ref, () => ({
    resetCamera: () => mapRef.current?.moveCamera(addFitMargin(camera)),
  }));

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
      style={[{ overflow: 'hidden', backgroundColor: palette.land }, style]}
    >
      <View
        aria-hidden={!isInteractive}
        style={{ flex: 1, pointerEvents: isInteractive ? 'auto' : 'none' }}
      >
        <MapView
          ref={mapRef}
          initialCamera={initialCamera}
          palette={palette}
          isInteractive={isInteractive}
          isAnimated={isInteractive && !theme.isMotionReduced}
          insets={insets}
          tileOverlays={tileOverlays}
          polygons={polygons}
          markers={allMarkers}
          onPress={handlePress}
          {...callbacks}
        />
      </View>
    </View>
  );
}
