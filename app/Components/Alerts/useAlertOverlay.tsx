import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MINUTE_MS } from '@Constants/durations';
import { RADIUS } from '@Constants/layout';
import { useNow } from '@Contexts/NowContext';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { MapLine, MapMarker } from '@Services/MapService';
import type { Alert, StormMotion } from '@Types/alert';
import type { Coordinates } from '@Types/place';
import { createAlertOutline } from '@Utils/Alerts/alertGeometry';
import { canExtrapolate, extrapolatePosition } from '@Utils/Alerts/stormMotion';
import { addCasings } from '@Utils/Map/lineCasing';

const DASH_COUNT = 8;
const DASH_INTERVAL_MS = 5 * MINUTE_MS;
const DASH_DURATION_MS = 2.5 * MINUTE_MS;

// `lineDashPattern` is in meters on iOS and in pixels on Android, so each dash is its own line.
function listTrackDashes(motion: StormMotion): Coordinates[][] {
  return motion.positions.flatMap((position) =>
    Array.from({ length: DASH_COUNT }, (_, index) =>
      [-DASH_DURATION_MS, 0].map((offsetMs) =>
        extrapolatePosition(position, motion, (index + 1) * DASH_INTERVAL_MS + offsetMs),
      ),
    ),
  );
}

/** Returns the alert's outline and storm track. */
export function useAlertOverlay(alert: Alert): { lines: MapLine[]; markers: MapMarker[] } {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const { colors, hues } = useTheme();
  const now = useNow();
  const motion = alert.motion && canExtrapolate(alert.motion, now) ? alert.motion : null;

  return useMemo(() => {
    const dashes = (motion ? listTrackDashes(motion) : []).map((points, index) => ({
      id: `track:${index}`,
      points,
      color: colors.onAccent,
      width: 2,
    }));
    return {
      lines: [...createAlertOutline(alert, hues), ...addCasings(dashes)],
      markers: (motion?.positions ?? []).map((coordinates, index) => ({
        id: `storm:${index}`,
        coordinates,
        label: t('map.stormPosition'),
        content: <View style={styles.stormDot} />,
      })),
    };
  }, [alert, colors, hues, motion, styles, t]);
}

const useStyles = createStyles(({ colors }) => ({
  stormDot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.onAccent,
  },
}));
