import type { MapStyleElement } from 'react-native-maps';

import type { MapPalette } from '@Constants/mapStyles';

const HIDDEN = [{ visibility: 'off' }];

/** Keeps what locates a storm: water, borders, highways and the names of towns. */
export function buildGoogleMapStyle(palette: MapPalette): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: palette.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.land }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: palette.minorBorder }],
    },
    ...['administrative.country', 'administrative.province'].map((featureType) => ({
      featureType,
      elementType: 'geometry.stroke',
      stylers: [{ color: palette.border }],
    })),
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.road }] },
    { featureType: 'road', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.water }] },
    ...['poi', 'transit', 'road.local', 'administrative.neighborhood'].map((featureType) => ({
      featureType,
      stylers: HIDDEN,
    })),
  ];
}
