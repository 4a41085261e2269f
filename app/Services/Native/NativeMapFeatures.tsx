import { memo, type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker, Polygon, Polyline } from 'react-native-maps';

import type { MapMarker, MapViewProps } from '../MapService';
import { convertToLatLng } from './mapConversions';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const MARKER_TRACKING_DURATION_MS = 500;
/** Exceeds the index of every polygon. */
const FIRST_LINE_Z_INDEX = 10_000;

/** Memoized, so that a frame change does not convert every vertex again. */
export const NativePolygons = memo(function NativePolygons({
  polygons,
}: Pick<MapViewProps, 'polygons'>): ReactNode {
  return polygons.flatMap(({ id, parts, ...appearance }, polygonIndex) =>
    parts.map((rings, partIndex) => {
      const [outerRing = [], ...holes] = rings.map((ring) =>
        ring.map(([lon = 0, lat = 0]) => convertToLatLng({ lat, lon })),
      );
      return (
        <Polygon
          // A new index remounts the polygon: iOS stops drawing one that React moves, and Android
          // has no zIndex for it.
          key={`${polygonIndex}:${id}:${partIndex}`}
          coordinates={outerRing}
          holes={holes}
          // The tap then reaches the map, whose event has the position.
          tappable={false}
          zIndex={polygonIndex + 1}
          {...appearance}
        />
      );
    }),
  );
});

export const NativeLines = memo(function NativeLines({
  lines,
}: Pick<MapViewProps, 'lines'>): ReactNode {
  return lines.map(({ id, points, color, width }, lineIndex) => (
    <Polyline
      key={`${lineIndex}:${id}`}
      coordinates={points.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      tappable={false}
      zIndex={FIRST_LINE_Z_INDEX + lineIndex}
    />
  ));
});

interface NativeMarkerProps {
  marker: MapMarker;
  onMapPress: MapViewProps['onPress'];
}

export function NativeMarker({ marker, onMapPress }: NativeMarkerProps): ReactNode {
  const { content, coordinates } = marker;
  const [drawnContent, setDrawnContent] = useState<ReactNode>(null);

  // A tracked marker is redrawn on every display frame, so tracking ends after its layout.
  useEffect(() => {
    const timer = setTimeout(() => setDrawnContent(content), MARKER_TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <Marker
      coordinate={convertToLatLng(coordinates)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={drawnContent !== content}
      // iOS would center the map on a tapped marker. The tap reaches the map instead.
      tappable={false}
      // On Android, a marker always consumes its tap, which would hide the polygon beneath it.
      onPress={() => (marker.onPress ? marker.onPress() : onMapPress?.(coordinates))}
    >
      <View collapsable={false}>{content}</View>
    </Marker>
  );
}
