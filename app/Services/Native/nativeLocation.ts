import * as Location from 'expo-location';

import { MINUTE_MS } from '@Constants/durations';
import type { Position } from '@Types/place';
import { runWithTimeout } from '@Utils/timeout';

import type { LocationService, PermissionStatus } from '../LocationService';

const POSITION_TIMEOUT_MS = 10_000;
const MAX_LAST_POSITION_AGE_MS = 15 * MINUTE_MS;

function requestCurrentPosition(): Promise<Location.LocationObject> {
  return Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    mayShowUserSettingsDialog: false,
  });
}

async function getPosition(): Promise<Position | null> {
  const location = await runWithTimeout(requestCurrentPosition, POSITION_TIMEOUT_MS)
    .catch(() => Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_POSITION_AGE_MS }))
    .catch(() => null);
  if (!location) return null;
  const { latitude, longitude, accuracy } = location.coords;
  return { lat: latitude, lon: longitude, accuracyM: accuracy };
}

async function requestBackgroundPermission(): Promise<PermissionStatus> {
  const foreground = await Location.requestForegroundPermissionsAsync();
  if (!foreground.granted) return foreground.status;
  return (await Location.requestBackgroundPermissionsAsync()).status;
}

export function createNativeLocation(): LocationService {
  return {
    getPermission: async () => (await Location.getForegroundPermissionsAsync()).status,
    requestPermission: async () => (await Location.requestForegroundPermissionsAsync()).status,
    getBackgroundPermission: async () => (await Location.getBackgroundPermissionsAsync()).status,
    requestBackgroundPermission,
    getPosition,
  };
}
