import type { Camera, LatLng, Region } from 'react-native-maps';

import type { CenteredCamera, MapBounds } from '@Types/map';
import type { Coordinates } from '@Types/place';
import { getBoundsCenter } from '@Utils/Map/mapBounds';

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lon: longitude };
}

export function convertToCamera({ center, zoom }: CenteredCamera): Camera {
  return { center: convertToLatLng(center), zoom, heading: 0, pitch: 0 };
}

export function convertToRegion(bounds: MapBounds): Region {
  return {
    ...convertToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

export function convertToBounds(region: Region): MapBounds {
  // Android reports a negative delta across the antimeridian.
  const width = region.longitudeDelta < 0 ? region.longitudeDelta + 360 : region.longitudeDelta;
  return {
    west: region.longitude - width / 2,
    south: region.latitude - region.latitudeDelta / 2,
    east: region.longitude + width / 2,
    north: region.latitude + region.latitudeDelta / 2,
  };
}
