import * as Leaflet from 'leaflet';
import { type ReactNode, useEffect, useMemo, useReducer } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { MAX_MAP_ZOOM } from '@Constants/mapStyles';
import type { MapViewProps, TileOverlay } from '@Services/MapService';

type WithMap<Props> = Props & { map: Leaflet.Map };

export function LeafletTiles({ map, urlTemplate, opacity }: WithMap<TileOverlay>): null {
  const layer = useMemo(
    () => Leaflet.tileLayer(urlTemplate, { maxNativeZoom: MAX_MAP_ZOOM }),
    [urlTemplate],
  );
  useEffect(() => void layer.setOpacity(opacity), [layer, opacity]);
  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
  return null;
}

export function LeafletPolygons({ map, polygons }: WithMap<Pick<MapViewProps, 'polygons'>>): null {
  useEffect(() => {
    const layers = polygons.map(({ parts, strokeColor, strokeWidth, fillColor }) =>
      Leaflet.polygon(Leaflet.GeoJSON.coordsToLatLngs([...parts], 2), {
        color: strokeColor,
        weight: strokeWidth,
        fillColor,
        fillOpacity: 1,
        interactive: false,
      }),
    );
    const group = Leaflet.layerGroup(layers).addTo(map);
    return () => void group.remove();
  }, [map, polygons]);
  return null;
}

export function LeafletLines({ map, lines }: WithMap<Pick<MapViewProps, 'lines'>>): null {
  useEffect(() => {
    const layers = lines.map(({ points, color, width }) =>
      Leaflet.polyline(
        points.map(({ lat, lon }) => Leaflet.latLng(lat, lon)),
        { color, weight: width, interactive: false, pane: 'lines' },
      ),
    );
    const group = Leaflet.layerGroup(layers).addTo(map);
    return () => void group.remove();
  }, [lines, map]);
  return null;
}

export function LeafletMarkers({
  map,
  markers,
}: WithMap<Pick<MapViewProps, 'markers'>>): ReactNode {
  const [, updatePositions] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    map.on('move resize', updatePositions);
    return () => void map.off('move resize', updatePositions);
  }, [map]);

  const visibleBounds = map.getBounds();
  return markers.map(({ id, coordinates: { lat, lon }, label, content, onPress }) => {
    if (!visibleBounds.contains([lat, lon])) return null;
    const { x, y } = map.latLngToContainerPoint([lat, lon]);
    return (
      <View key={id} style={[styles.anchor, { left: x, top: y }, !onPress && styles.passive]}>
        <Pressable role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', transform: [{ translateX: '-50%' }, { translateY: '-50%' }] },
  passive: { pointerEvents: 'none' },
});
