import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { RADIUS } from '@Constants/layout';
import { createStyles, useTheme } from '@Contexts/ThemeContext';
import type { Alert } from '@Types/alert';
import type { Place } from '@Types/place';
import { createAlertPolygon } from '@Utils/alertGeometry';
import { getPolygonBounds } from '@Utils/mapBounds';

import { AppMap } from '../Map/AppMap';

interface AlertAreaMapProps {
  /** The first alert is drawn on top. */
  alerts: readonly Alert[];
  place: Place | undefined;
}

/** Renders nothing while none of the alerts has a polygon. */
export function AlertAreaMap({ alerts, place }: AlertAreaMapProps): ReactNode {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const { hues } = useTheme();
  const polygons = useMemo(
    () => alerts.map((alert) => createAlertPolygon(alert, hues)).reverse(),
    [alerts, hues],
  );
  const bounds = getPolygonBounds(polygons.flatMap((polygon) => polygon.parts));
  if (!bounds) return null;
  return (
    <AppMap
      isInteractive={false}
      label={t('mapLabel', { events: alerts.map((alert) => alert.event).join(', ') })}
      camera={{ bounds }}
      place={place}
      polygons={polygons}
      style={styles.map}
    />
  );
}

const useStyles = createStyles(({ outline }) => ({
  map: { height: 220, borderRadius: RADIUS.card, ...outline },
}));
