import { useState } from 'react';

import { getCheckStatus, useAlertMapQuery } from '@Api/Alerts/alertsQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { usePlaceAlerts } from '@Hooks/Alerts/usePlaceAlerts';
import type { Alert, AlertCheckStatus, AlertRelation } from '@Types/alert';
import type { SourcedData } from '@Types/api';
import type { ScreenParamList } from '@Types/navigation';
import type { Place } from '@Types/place';
import { formatAlertBbox } from '@Utils/Alerts/alertGeometry';
import { findLatestVersion } from '@Utils/Alerts/alertSelection';
import { roundToGridPoint } from '@Utils/Geo/grid';

interface AlertDetailState {
  /** The latest known version, which stays readable after it has left the server's list. */
  alert: Alert | undefined;
  /** Undefined for an alert outside the cell of the selected place. */
  relation: AlertRelation | undefined;
  /** A complete list for the alert's area lacks the alert. */
  isUnlisted: boolean;
  status: AlertCheckStatus;
  query: QueryResult<SourcedData>;
}

/** Follows an alert through its updates, each of which has a new ID. */
export function useAlertDetail(
  params: ScreenParamList['AlertDetail'],
  place: Place,
): AlertDetailState {
  const gridKey = roundToGridPoint(place).key;
  const [initialGridKey] = useState(gridKey);
  const [latestAlert, setLatestAlert] = useState<Alert>();
  const latestId = latestAlert?.id ?? params.alertId;

  // After a place switch or a move, the place's list no longer covers the alert's area.
  const isInitialCell = gridKey === initialGridKey;
  const alertBbox = latestAlert && !isInitialCell ? formatAlertBbox(latestAlert) : undefined;
  const bbox = params.bbox ?? alertBbox;
  const placeAlerts = usePlaceAlerts(place);
  const mapQuery = useAlertMapQuery(bbox ?? '', { isEnabled: bbox !== undefined });

  const placeAlert = findLatestVersion(placeAlerts.alerts, latestId);
  const listedAlert = placeAlert ?? findLatestVersion(mapQuery.data?.alerts ?? [], latestId);
  if (listedAlert && listedAlert.id !== latestAlert?.id) setLatestAlert(listedAlert);

  const query = placeAlert || bbox === undefined ? placeAlerts.query : mapQuery;
  const isAreaQueried = isInitialCell || bbox !== undefined || placeAlert !== undefined;
  const status = isAreaQueried ? getCheckStatus(query) : 'failed';
  return {
    alert: listedAlert ?? latestAlert,
    relation: placeAlert?.relation,
    isUnlisted: listedAlert === undefined && status === 'checked',
    status,
    query,
  };
}
