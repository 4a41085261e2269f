import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles } from '@Contexts/ThemeContext';
import { useStoreState } from '@Contexts/useStore';
import { useImagery } from '@Hooks/Radar/useImagery';
import { useMainRadarChoice } from '@Hooks/Radar/useMainRadarChoice';
import { radarStore } from '@Stores/radarStore';
import type { Alert } from '@Types/alert';
import type { MapBounds, TileRange } from '@Types/map';
import type { Place } from '@Types/place';
import { fitCamera } from '@Utils/Map/mercator';
import { formatAge, formatDayAndTime, type TimeFormat } from '@Utils/timeFormat';

import { AppText } from '../AppText';
import { Badge } from '../Badge';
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

/** An alert's outline and storm track over the latest radar frame. It fills its parent. */
export function AlertRadarMap({
  alert,
  bounds,
  timeFormat,
  ...mapProps
}: AlertRadarMapProps): ReactNode {
  const { t } = useTranslation(['alerts', 'radar']);
  const styles = useStyles();
  const now = useNow();
  const opacity = useStoreState(radarStore, (state) => state.opacity);
  const [tileRange, setTileRange] = useState<TileRange>();
  const { status, frames } = useImagery(
    useMainRadarChoice(),
    { bounds, tileRange },
    { maxFrameCount: 1 },
  );
  const [frame] = frames;

  return (
    <>
      <AppMap
        {...mapProps}
        {...useAlertOverlay(alert)}
        label={t('mapLabel')}
        camera={fitCamera(bounds, AREA_SIZE)}
        tileOverlays={frame?.state === 'ready' ? [{ urlTemplate: frame.urlTemplate, opacity }] : []}
        onTileRangeChange={setTileRange}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.labels}>
        {frame && (
          <View style={styles.time}>
            <AppText variant="captionStrong">
              {t('map.radarTime', { time: formatDayAndTime(frame.time, now, timeFormat) })}
            </AppText>
          </View>
        )}
        {status !== 'ready' && (
          <Badge
            hue={status === 'loading' ? 'gray' : 'orange'}
            label={t(`radar:card.${status}`, { age: formatAge(frame?.time ?? now, now) })}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  labels: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    left: SPACING.sm,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'none',
  },
  time: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.surfaceRaised,
    ...outline,
  },
}));
