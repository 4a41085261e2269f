import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@Components/AppText';
import { Badge } from '@Components/Badge';
import { AppMap } from '@Components/Map/AppMap';
import { MapCard } from '@Components/Map/MapCard';
import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { useMapAlerts } from '@Hooks/Alerts/useMapAlerts';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useImagery } from '@Hooks/Radar/useImagery';
import { useMainRadarChoice } from '@Hooks/Radar/useMainRadarChoice';
import { useTimeFormat } from '@Hooks/useUnits';
import { radarStore } from '@Stores/radarStore';
import type { TileRange } from '@Types/map';
import { estimateCameraBounds, padBounds } from '@Utils/Map/mapBounds';
import { createPlaceCamera } from '@Utils/Map/placeCamera';
import { formatAge, formatDayAndTime } from '@Utils/timeFormat';

import type { DashboardCardProps } from '../cardProps';

const ZOOM = 7;
// Extends a phone's view to the width of the card on a tablet.
const ALERT_MARGIN_FRACTION = 0.2;

export function RadarCard({ place }: DashboardCardProps): ReactNode {
  const { t } = useTranslation(['radar', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const now = useNow();
  const timeFormat = useTimeFormat(usePlaceTimeZone(place));
  const opacity = useStoreState(radarStore, (state) => state.opacity);
  const camera = createPlaceCamera(place, ZOOM);
  const bounds = estimateCameraBounds(camera);
  const [tileRange, setTileRange] = useState<TileRange>();
  const { layer, status, frames } = useImagery(
    useMainRadarChoice(),
    { bounds, tileRange },
    { maxFrameCount: 1 },
  );
  const alerts = useMapAlerts(padBounds(bounds, ALERT_MARGIN_FRACTION), place);
  const areAlertsOffered = usePlaceAlerts(place).status !== 'notOffered';

  const [frame] = frames;
  const hasImageOfPlace = frame && status !== 'outsideCoverage';
  const title = hasImageOfPlace
    ? t('card.title', { time: formatDayAndTime(frame.time, now, timeFormat) })
    : t('title');
  const statusMessage =
    status === 'ready' ? null : t(`card.${status}`, { age: formatAge(frame?.time ?? now, now) });
  const alertMessage =
    areAlertsOffered && alerts.status === 'failed' ? t('card.alertsFailed') : null;

  return (
    <MapCard
      label={[t('card.open'), hasImageOfPlace && title, statusMessage, alertMessage]
        .filter(Boolean)
        .join('. ')}
      caption={
        layer ? t('common:states.unofficialSource', { source: layer.source }) : t('card.open')
      }
      onPress={() => navigation.navigate('Radar', { layerKind: 'radar' })}
    >
      <AppMap
        isInteractive={false}
        label={t('mapLabel')}
        camera={camera}
        place={place}
        tileOverlays={frame?.state === 'ready' ? [{ urlTemplate: frame.urlTemplate, opacity }] : []}
        onTileRangeChange={setTileRange}
        polygons={alerts.polygons}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.title}>
        <AppText variant="label">{title}</AppText>
      </View>
      {statusMessage !== null && (
        <Badge hue={status === 'loading' ? 'gray' : 'orange'} label={statusMessage} />
      )}
      {alertMessage !== null && <Badge hue="orange" label={alertMessage} />}
    </MapCard>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  title: {
    maxWidth: '100%',
    // Moves the badges below the place marker.
    marginBottom: 'auto',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    ...outline,
  },
}));
