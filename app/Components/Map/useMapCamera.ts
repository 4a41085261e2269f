import { type RefObject, useEffect, useRef, useState } from 'react';

import type { MapHandle } from '@Services/MapService';
import type { CenteredCamera, MapCamera } from '@Types/map';
import { padBounds } from '@Utils/Map/mapBounds';

const FIT_MARGIN_FRACTION = 0.15;

interface MapCameraState {
  /** The last reported camera, or `camera` if it has changed since. Survives a remount. */
  currentCamera: MapCamera;
  handleCameraChange: (camera: CenteredCamera) => void;
  resetCamera: () => void;
}

function addFitMargin(camera: MapCamera): MapCamera {
  return 'bounds' in camera ? { bounds: padBounds(camera.bounds, FIT_MARGIN_FRACTION) } : camera;
}

/** Moves the map of `mapRef` whenever the values of `camera` change. */
export function useMapCamera(
  mapRef: RefObject<MapHandle | null>,
  camera: MapCamera,
): MapCameraState {
  const cameraKey = JSON.stringify(camera);
  const appliedKeyRef = useRef(cameraKey);
  const [reported, setReported] = useState<{ cameraKey: string; camera: CenteredCamera }>();

  useEffect(() => {
    if (cameraKey === appliedKeyRef.current) return;
    appliedKeyRef.current = cameraKey;
    mapRef.current?.moveCamera(addFitMargin(camera));
  }, [camera, cameraKey, mapRef]);

  return {
    currentCamera: reported?.cameraKey === cameraKey ? reported.camera : addFitMargin(camera),
    handleCameraChange: (newCamera) => setReported({ cameraKey, camera: newCamera }),
    resetCamera: () => mapRef.current?.moveCamera(addFitMargin(camera)),
  };
}
