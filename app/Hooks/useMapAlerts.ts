import { useMemo, useState } from 'react';

import { getCheckStatus, useAlertMapQuery, useAlertsQuery } from '@Api/alertsQuery';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { MapPolygon } from '@Services/MapService';
import type { Alert, AlertCheckStatus } from '@Types/alert';
import type { MapBounds } from '@Types/map';
import type { Coordinates } from '@Types/place';
import { createAlertPolygon } from '@Utils/alertGeometry';
import { filterActiveAlerts, getSeverityHue, sortAlerts } from '@Utils/alertSelection';
import { formatBbox } from '@Utils/mapBounds';
import type { Theme } from '@Utils/theme';

const IMMEDIATE_APPEARANCE = { strokeWidth: 3, fillAlphaHex: '24' };
// A watch can span the whole map, so a stronger fill would change the colors of the imagery.
const BACKGROUND_APPEARANCE = { strokeWidth: 1, fillAlphaHex: '0D' };

export interface MapAlerts {
  status: AlertCheckStatus | 'hidden';
  /** The provider issues no alerts for the place, so the map around it has no polygons. */
  isPlaceOutsideCoverage: boolean;
  /** Those that need immediate action first, then by severity. */
  alerts: Alert[];
  /** The first alert is on top. */
  polygons: MapPolygon[];
  /** The parameter of the request that returned `alerts`. */
  bbox: string;
  retryRequest: () => void;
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

export function useMapAlerts(
  bounds: MapBounds,
  place: Coordinates,
  { isEnabled = true } = {},
): MapAlerts {
  const { hues } = useTheme();
  const now = useNow();
  const bbox = formatBbox(bounds);
  const query = useAlertMapQuery(bbox, { isEnabled });
  // Stored on the device, so the place's own alerts are drawn also after an offline start.
  const cellAlerts = useAlertsQuery(place).data;

  // The polygons of the previous area stay on the map until those of the new one arrive.
  const [shown, setShown] = useState({ bbox, data: query.data });
  if (query.data && query.data !== shown.data) setShown({ bbox, data: query.data });

  const shownAlerts = isEnabled ? (shown.data ?? cellAlerts)?.alerts : undefined;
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
    isPlaceOutsideCoverage: isEnabled && cellAlerts?.isInCoverageArea === false,
    alerts,
    polygons,
    bbox: shown.bbox,
    retryRequest: query.refetch,
  };
}
