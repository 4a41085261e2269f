import { useMemo } from 'react';

import { isWithinMaxAge, type ServerQuery } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MINUTE_MS } from '@Constants/durations';
import { MAX_PLACE_COUNT } from '@Constants/limits';
import { PROVIDER_NAMES } from '@Constants/providerNames';
import type { AlertCheckStatus, AlertMap, CellAlerts, NationalWarnings } from '@Types/alert';
import type { SourcedData } from '@Types/api';
import type { Place } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';

const ALERTS_MAX_AGE_MS = 5 * MINUTE_MS;

const REFRESH_RULES = {
  source: PROVIDER_NAMES.alerts,
  isFresh: (data: SourcedData, now: number) => isWithinMaxAge(data, ALERTS_MAX_AGE_MS, now),
  pollIntervalMs: MINUTE_MS,
};

export function getCheckStatus(
  query: QueryResult<AlertMap | CellAlerts | NationalWarnings>,
): AlertCheckStatus {
  const { data, isOffline, isStale, isFetching, isFromLastLocation } = query;
  const isOutsideCoverage = data && 'isInCoverageArea' in data && !data.isInCoverageArea;
  if (isOutsideCoverage && !isFromLastLocation) return 'notOffered';
  if (isOffline) return 'failed';
  if (!data || (isStale && isFetching)) return 'checking';
  return isStale || !data.isComplete ? 'failed' : 'checked';
}

/** `localArea` is clipped around its own grid cell, so it cannot exclude a position in another. */
function markAreasPartial(response: CellAlerts): CellAlerts {
  const alerts = response.alerts.map((alert) => ({
    ...alert,
    localArea: alert.localArea && { ...alert.localArea, isPartial: true },
  }));
  return { ...response, alerts };
}

export function createAlertsQuery(grid: string): ServerQuery<CellAlerts> {
  return {
    ...REFRESH_RULES,
    identity: { resource: 'alerts', version: 1, grid },
    request: (client, signal) => client.GET('/alerts', { params: { query: { grid } }, signal }),
    maxPersistedCount: 2 * MAX_PLACE_COUNT,
  };
}

/** Makes no request without a `place`. */
export function useAlertsQuery(place: Place | undefined): QueryResult<CellAlerts> {
  const query = createAlertsQuery(place ? roundToGridPoint(place).key : '');
  const result = useServerQuery(query, {
    isEnabled: place !== undefined,
    isCurrentLocation: place?.isCurrentLocation,
  });
  const data = useMemo(
    () => (result.data && result.isFromLastLocation ? markAreasPartial(result.data) : result.data),
    [result.data, result.isFromLastLocation],
  );
  return { ...result, data };
}

/** Responses are not stored, because an earlier `bbox` would record an earlier position. */
export function useAlertMapQuery(
  bbox: string,
  options?: { isEnabled?: boolean },
): QueryResult<AlertMap> {
  const query = { bbox };
  return useServerQuery<AlertMap>(
    {
      ...REFRESH_RULES,
      identity: { resource: 'alertMap', version: 1, ...query },
      request: (client, signal) => client.GET('/alerts/map', { params: { query }, signal }),
    },
    options,
  );
}

export function useNationalWarningsQuery(): QueryResult<NationalWarnings> {
  return useServerQuery<NationalWarnings>({
    ...REFRESH_RULES,
    identity: { resource: 'nationalWarnings', version: 1 },
    request: (client, signal) => client.GET('/alerts/warnings', { signal }),
  });
}
