import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTheme } from '@Contexts/ThemeContext';
import type { Alert } from '@Types/alert';
import type { Place } from '@Types/place';
import { createAlertPolygons } from '@Utils/Alerts/alertGeometry';
import { getPolygonBounds } from '@Utils/Map/mapBounds';

import { AppMap } from '../Map/AppMap';
import { MapCard } from '../Map/MapCard';

interface AlertAreaMapProps {
  alerts: readonly Alert[];
  place: Place;
}

/** Renders nothing while none of the alerts has a polygon. */
export function AlertAreaMap({ alerts, place }: AlertAreaMapProps): ReactNode {
  const { t } = useTranslation('alerts');
  const navigation = useNavigation();
  const { hues } = useTheme();
  const polygons = useMemo(() => createAlertPolygons(alerts, hues), [alerts, hues]);
  const bounds = getPolygonBounds(polygons.flatMap((polygon) => polygon.parts));
  if (!bounds) return null;

  function openRadar(): void {
    navigation.navigate('Radar', { layerKind: 'radar' }, { pop: true });
  }

  const mapLabel = t('mapLabel');
  const caption = t('map.open');
  const map = (
    <AppMap
      isInteractive={false}
      label={mapLabel}
      camera={{ bounds }}
      place={place}
      polygons={polygons}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <MapCard label={`${mapLabel}. ${caption}`} caption={caption} map={map} onPress={openRadar} />
  );
}
