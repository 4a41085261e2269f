import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useId,
  useImperativeHandle,
  useState,
} from 'react';
import { Pressable, View } from 'react-native';

import type { MapHandle, MapService, MapViewProps } from '@Services/MapService';
import type { MapCamera } from '@Types/map';
import { estimateCameraBounds } from '@Utils/Map/mapBounds';

type MountedMap = Omit<MapViewProps, 'ref'> & MapHandle & { camera: MapCamera };

export interface FakeMap extends MapService {
  /** Returns the map that was mounted last. Call its handlers and `moveCamera` inside `act`. */
  getLatestMap: () => MountedMap;
}

export function createFakeMap(): FakeMap {
  const mountedMaps = new Map<string, MountedMap>();

  function FakeMapView({ ref, ...props }: MapViewProps): ReactNode {
    const mapId = useId();
    const [camera, moveCamera] = useState(props.initialCamera);
    const reportRegion = useEffectEvent(() => {
      props.onRegionChange?.(estimateCameraBounds(camera));
      if ('center' in camera) props.onCameraChange?.(camera);
    });

    useImperativeHandle(ref, () => ({ moveCamera }));
    useEffect(
      () => void mountedMaps.set(mapId, { ...props, camera, moveCamera }),
      [mapId, props, camera],
    );
    useEffect(() => () => void mountedMaps.delete(mapId), [mapId]);
    useEffect(() => void reportRegion(), [camera]);

    return (
      <View testID="map">
        {props.markers.map(({ id, label, content, onPress }) => (
          <Pressable
            key={id}
            role={onPress ? 'button' : 'img'}
            aria-label={label}
            onPress={onPress}
          >
            {content}
          </Pressable>
        ))}
      </View>
    );
  }

  return {
    MapView: FakeMapView,
    canStayMounted: false,
    getLatestMap: () => {
      const latestMap = [...mountedMaps.values()].pop();
      if (!latestMap) throw new Error('No MapView is mounted');
      return latestMap;
    },
  };
}
