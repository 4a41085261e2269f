import { useMemo } from 'react';

import { getCheckStatus, useAlertsQuery } from '@Api/Alerts/alertsQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import type { AlertCheckStatus, CellAlerts, PlaceAlert } from '@Types/alert';
import type { Place } from '@Types/place';
import { computeAlertRelation } from '@Utils/Alerts/alertGeometry';
import { filterActiveAlerts, sortAlerts } from '@Utils/Alerts/alertSelection';

interface PlaceAlerts {
  /** The unexpired alerts, by severity and then onset. They remain after a failed check. */
  alerts: PlaceAlert[];
  status: AlertCheckStatus;
  query: QueryResult<CellAlerts>;
}

export function usePlaceAlerts(place: Place | undefined): PlaceAlerts {
  const now = useNow();
  const query = useAlertsQuery(place);
  const alerts = useMemo(() => {
    if (!place || !query.data) return [];
    return sortAlerts(filterActiveAlerts(query.data.alerts, now)).map((alert) => ({
      ...alert,
      relation: computeAlertRelation(alert.localArea, place),
    }));
  }, [now, place, query.data]);
  return { alerts, status: getCheckStatus(query), query };
}
