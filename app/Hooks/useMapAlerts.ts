import { useMemo, useState } from 'react';

import { useAlertMapQuery } from '@Api/alertsQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { MapPolygon } from '@Services/MapService';
import type { Alert, AlertMap } from '@Types/alert';
import type { MapBounds } from '@Types/map';
import { createAlertPolygon } from '@Utils/alertGeometry';
import { filterActiveAlerts, getSeverityHue, sortAlerts } from '@Utils/alertSelection';
import { formatBbox } from '@Utils/mapBounds';
import type { Theme } from '@Utils/theme';

const IMMEDIATE_APPEARANCE = { strokeWidth: 3, fillAlphaHex: '24' };
// A watch can span the whole map, so a stronger fill would change the colors of the imagery.
const BACKGROUND_APPEARANCE = { strokeWidth: 1, fillAlphaHex: '0D' };

export interface MapAlerts {
  status: 'hidden' | 'checking' | 'checked' | 'failed';
  /** Those that need immediate action first, then by severity. */
  alerts: Alert[];
  /** The first alert is on top. */
  polygons: MapPolygon[];
  /** The parameter of the request that returned `alerts`. */
  bbox: string;
  retryRequest: () => void;
}

function getCheckStatus(query: QueryResult<AlertMap>): MapAlerts['status'] {
  if (query.isOffline) return 'failed';
  if (!query.data || (query.isOld && query.isFetching)) return 'checking';
  return query.data.isComplete && !query.isOld ? 'checked' : 'failed';
}

function sortByUrgency(alerts: Alert[]): Alert[] {
  const sortedAlerts = sortAlerts(alerts);
  return [
    ...sortedAlerts.filter(({ isImmediate }) => isImmediate),
    ...sortedAlerts.filter(({ isImmediate }) => !isImmediate),
  ];
}

function createOverlayPolygon(alert: Alert, hues: Theme['hues']): MapPolygon {
  const { strokeWidth, fillAlphaHex } = alert.isImmediate
    ? IMMEDIATE_APPEARANCE
    : BACKGROUND_APPEARANCE;
  const fillColor = hues[getSeverityHue(alert.severity)].fill + fillAlphaHex;
  return { ...createAlertPolygon(alert, hues), strokeWidth, fillColor };
}

export function useMapAlerts(bounds: MapBounds, { isEnabled = true } = {}): MapAlerts {
  const { hues } = useTheme();
  const now = useNow();
  const bbox = formatBbox(bounds);
  const query = useAlertMapQuery(bbox, { isEnabled });

  // The polygons of the previous area stay on the map until those of the new one arrive.
  const [shown, setShown] = useState({ bbox, data: query.data });
  if (query.data && query.data !== shown.data) setShown({ bbox, data: query.data });

  const shownAlerts = isEnabled ? shown.data?.alerts : undefined;
  const alerts = useMemo(
    () => sortByUrgency(filterActiveAlerts(shownAlerts ?? [], now)),
    [shownAlerts, now],
  );
  const polygons = useMemo(
    () => alerts.map((alert) => createOverlayPolygon(alert, hues)).reverse(),
    [alerts, hues],
  );

  return {
    status: isEnabled ? getCheckStatus(query) : 'hidden',
    alerts,
    polygons,
    bbox: shown.bbox,
    retryRequest: query.refetch,
  };
}
