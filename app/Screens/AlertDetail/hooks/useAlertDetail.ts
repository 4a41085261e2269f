import { useState } from 'react';

import { useAlertMapQuery } from '@Api/Alerts/alertsQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import type { Alert, AlertRelation } from '@Types/alert';
import type { SourcedData } from '@Types/api';
import type { ScreenParamList } from '@Types/navigation';
import type { Place } from '@Types/place';

interface AlertDetailState {
  /** The latest known version, which stays readable after it has left the server's list. */
  alert: Alert | undefined;
  relation: AlertRelation | undefined;
  isListed: boolean;
  query: QueryResult<SourcedData>;
}

/** Follows an alert through its updates, each of which has a new ID. */
export function useAlertDetail(
  { alertId, bbox }: ScreenParamList['AlertDetail'],
  place: Place | undefined,
): AlertDetailState {
  const placeAlerts = usePlaceAlerts(place);
  const mapQuery = useAlertMapQuery(bbox ?? '', { isEnabled: bbox !== undefined });
  const [latestAlert, setLatestAlert] = useState<Alert>();
  const latestId = latestAlert?.id ?? alertId;

  function findAlert<Item extends Alert>(alerts: readonly Item[]): Item | undefined {
    return (
      alerts.find(({ id }) => id === latestId) ??
      alerts.find(({ replacedIds }) => replacedIds.includes(latestId))
    );
  }

  const placeAlert = findAlert(placeAlerts.alerts);
  const listedAlert = placeAlert ?? findAlert(mapQuery.data?.alerts ?? []);
  if (listedAlert && listedAlert.id !== latestAlert?.id) setLatestAlert(listedAlert);

  return {
    alert: listedAlert ?? latestAlert,
    relation: placeAlert?.relation,
    isListed: listedAlert !== undefined,
    query: placeAlert || bbox === undefined ? placeAlerts.query : mapQuery,
  };
}
