import { useMemo, useState } from 'react';

import { getCheckStatus, useAlertMapQuery, useAlertsQuery } from '@Api/Alerts/alertsQuery';
import { useNow } from '@Contexts/NowContext';
import { useTheme } from '@Contexts/ThemeContext';
import type { MapPolygon } from '@Services/MapService';
import type { Alert, AlertCheckStatus } from '@Types/alert';
import type { MapBounds } from '@Types/map';
import type { Coordinates } from '@Types/place';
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
  const alerts = useMemo(() => filterActiveAlerts(shownAlerts ?? [], now), [shownAlerts, now]);
  const polygons = useMemo(() => createAlertPolygons(alerts, hues), [alerts, hues]);

  return {
    status: isEnabled ? getCheckStatus(query) : 'hidden',
    isPlaceOutsideCoverage: isEnabled && cellAlerts?.isInCoverageArea === false,
    alerts,
    polygons,
    bbox: shown.bbox,
    retryRequest: query.refetch,
  };
}
