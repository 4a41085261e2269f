/** Replaces the `react-native-maps` module in tests of the native map adapter. */
import { type ReactNode, type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { Camera, Region } from 'react-native-maps';

interface FakeMapViewProps {
  ref: Ref<unknown>;
  initialCamera?: Camera;
  onRegionChangeComplete: (region: Region) => void;
}

export const nativeCalls = { cameras: [] as Camera[], tileMountCount: 0, polygonMountCount: 0 };

export const PROVIDER_GOOGLE = 'google';

/** Fire `gestureEnd` with a camera to move the map as a user does. */
export default function MapView({ ref, ...props }: FakeMapViewProps): ReactNode {
  const cameraRef = useRef(props.initialCamera);
  useImperativeHandle(ref, () => ({
    getCamera: () => Promise.resolve(cameraRef.current),
    setCamera: (camera: Camera) => nativeCalls.cameras.push(camera),
  }));

  function onGestureEnd(camera: Camera): void {
    cameraRef.current = camera;
    props.onRegionChangeComplete({ ...camera.center, latitudeDelta: 4, longitudeDelta: 4 });
  }

  return <View testID="google-map" {...{ ...props, onGestureEnd }} />;
}

export function Marker(props: object): ReactNode {
  return <View testID="marker" {...props} />;
}

export function Polygon(props: object): ReactNode {
  useEffect(() => void nativeCalls.polygonMountCount++, []);
  return <View testID="polygon" {...props} />;
}

export function Polyline(props: object): ReactNode {
  return <View testID="polyline" {...props} />;
}

export function UrlTile(props: { urlTemplate: string }): ReactNode {
  useEffect(() => void nativeCalls.tileMountCount++, []);
  return <View testID={props.urlTemplate} {...props} />;
}
