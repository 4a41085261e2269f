import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useLatestRadar } from '@Hooks/Radar/useLatestRadar';
import type { Alert } from '@Types/alert';
import type { MapBounds, TileRange } from '@Types/map';
import type { Place } from '@Types/place';
import { fitCamera } from '@Utils/Map/mercator';
import { formatDayAndTime, type TimeFormat } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { WrapRow } from '../Layout/WrapRow';
import { AppMap } from '../Map/AppMap';
import { useAlertOverlay } from './useAlertOverlay';

/** Fits into the card of Alert detail on the narrowest phone. */
const AREA_SIZE = { width: 280, height: 230 };

interface AlertRadarMapProps {
  alert: Alert;
  /** The bounds of the alert's polygon. */
  bounds: MapBounds;
  place: Place | undefined;
  timeFormat: TimeFormat;
  isInteractive: boolean;
}

/** An alert's outline and storm track over the latest radar frame. It grows with its parent. */
export function AlertRadarMap({
  alert,
  bounds,
  timeFormat,
  ...mapProps
}: AlertRadarMapProps): ReactNode {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const now = useNow();
  const [tileRange, setTileRange] = useState<TileRange>();
  const { tileOverlays, frameTime, source, statusBadge } = useLatestRadar({ bounds, tileRange });
  const overlay = useAlertOverlay(alert);

  return (
    <View style={styles.card}>
      <AppMap
        {...mapProps}
        {...overlay}
        label={t('mapLabel')}
        camera={fitCamera(bounds, AREA_SIZE)}
        tileOverlays={tileOverlays}
        onTileRangeChange={setTileRange}
        style={styles.map}
      />
      <WrapRow style={styles.caption}>
        {statusBadge && <Badge {...statusBadge} />}
        {frameTime !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {t('map.radarTime', { time: formatDayAndTime(frameTime, now, timeFormat), source })}
          </AppText>
        )}
      </WrapRow>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  card: {
    flexGrow: 1,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
    ...outline,
  },
  map: { flexGrow: 1, minHeight: 250 },
  caption: {
    minHeight: 36,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    alignContent: 'center',
  },
}));
