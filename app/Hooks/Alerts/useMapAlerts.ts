import { useMemo, useState } from 'react';

import { getCheckStatus, useAlertMapQuery, useAlertsQuery } from '@Api/Alerts/alertsQuery';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { MapPolygon } from '@Services/MapService';
import type { Alert, AlertCheckStatus } from '@Types/alert';
import type { MapBounds } from '@Types/map';
import type { Place } from '@Types/place';
import { createAlertPolygons } from '@Utils/Alerts/alertGeometry';
import { filterActiveAlerts } from '@Utils/Alerts/alertSelection';
import { formatBbox } from '@Utils/Map/mapBounds';

export interface MapAlerts {
  status: AlertCheckStatus | 'hidden';
  /** The provider issues no alerts for the place, so the map around it has no polygons. */
  isPlaceOutsideCoverage: boolean;
  alerts: Alert[];
  polygons: MapPolygon[];
  /** The parameter of the request that returned `alerts`. */
  bbox: string;
  retryRequest: () => void;
}

/** Returns the union by `id`, without the alerts that another one replaces. */
function mergeAlerts(mapAlerts: Alert[] = [], cellAlerts: Alert[] = []): Alert[] {
  const mapIds = new Set(mapAlerts.map(({ id }) => id));
  const alerts = [...mapAlerts, ...cellAlerts.filter(({ id }) => !mapIds.has(id))];
  const replacedIds = new Set(alerts.flatMap((alert) => alert.replacedIds));
  return alerts.filter(({ id }) => !replacedIds.has(id));
}

export function useMapAlerts(
  bounds: MapBounds,
  place: Place,
  { isEnabled = true } = {},
): MapAlerts {
  const { hues } = useTheme();
  const now = useNow();
  const bbox = formatBbox(bounds);
  const query = useAlertMapQuery(bbox, { isEnabled });
  // Stored on the device, so the place's own alerts are drawn also after an offline start.
  const cellQuery = useAlertsQuery(place);
  const cellAlerts = cellQuery.data;

  // The polygons of the previous area stay on the map until those of the new one arrive.
  const [retained, setRetained] = useState({ bbox, data: query.data });
  if (query.data && query.data !== retained.data) setRetained({ bbox, data: query.data });

  const needsCellAlerts =
    cellAlerts &&
    (!query.data || Date.parse(cellAlerts.fetchedAt) > Date.parse(query.data.fetchedAt));
  const addedAlerts = needsCellAlerts ? cellAlerts.alerts : undefined;
  const alerts = useMemo(
    () =>
      isEnabled ? filterActiveAlerts(mergeAlerts(retained.data?.alerts, addedAlerts), now) : [],
    [addedAlerts, isEnabled, now, retained.data],
  );
  const polygons = useMemo(() => createAlertPolygons(alerts, hues), [alerts, hues]);

  return {
    status: isEnabled ? getCheckStatus(query) : 'hidden',
    isPlaceOutsideCoverage: isEnabled && getCheckStatus(cellQuery) === 'notOffered',
    alerts,
    polygons,
    bbox: retained.bbox,
    retryRequest: query.refetch,
  };
}
