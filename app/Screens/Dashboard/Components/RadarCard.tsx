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
import { useMapAlerts } from '@Hooks/Alerts/useMapAlerts';
import { usePlaceTimeZone } from '@Hooks/Places/usePlaceTimeZone';
import { useLatestRadar } from '@Hooks/Radar/useLatestRadar';
import { useTimeFormat } from '@Hooks/useUnits';
import type { TileRange } from '@Types/map';
import { estimateCameraBounds, padBounds } from '@Utils/Map/mapBounds';
import { createPlaceCamera } from '@Utils/Map/placeCamera';
import { formatDayAndTime } from '@Utils/timeFormat';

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
  const camera = createPlaceCamera(place, ZOOM);
  const bounds = estimateCameraBounds(camera);
  const [tileRange, setTileRange] = useState<TileRange>();
  const { tileOverlays, frameTime, source, statusBadge } = useLatestRadar({ bounds, tileRange });
  const alerts = useMapAlerts(padBounds(bounds, ALERT_MARGIN_FRACTION), place);

  const title = frameTime
    ? t('card.title', { time: formatDayAndTime(frameTime, now, timeFormat) })
    : t('title');
  const alertMessage =
    alerts.status === 'failed' && !alerts.isPlaceOutsideCoverage ? t('card.alertsFailed') : null;
  const map = (
    <AppMap
      isInteractive={false}
      label={t('mapLabel')}
      camera={camera}
      place={place}
      tileOverlays={tileOverlays}
      onTileRangeChange={setTileRange}
      polygons={alerts.polygons}
      style={StyleSheet.absoluteFill}
    />
  );

  return (
    <MapCard
      label={[t('card.open'), frameTime && title, statusBadge?.label, alertMessage]
        .filter(Boolean)
        .join('. ')}
      caption={source ? t('common:states.unofficialSource', { source }) : t('card.open')}
      map={map}
      onPress={() => navigation.navigate('Radar', { layerKind: 'radar' })}
    >
      <View style={styles.title}>
        <AppText variant="label">{title}</AppText>
      </View>
      {statusBadge && <Badge {...statusBadge} />}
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
