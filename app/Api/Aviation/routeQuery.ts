import type { QueryIdentity } from '@Api/Client/serverQuery';
import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { MAX_SAVED_ROUTE_COUNT } from '@Constants/aviation';
import { useSession } from '@Contexts/SessionContext';
import type { FlightPlan, RouteResponse } from '@Types/aviation';

import { REPORT_FRESHNESS } from './reportFreshness';

/** Leaves room for the responses of deleted routes, which Undo can restore. */
const MAX_PERSISTED_COUNT = 3 * MAX_SAVED_ROUTE_COUNT;

/** The departure time and airspeed are not sent. */
function createParameters({ stationIds, altitudeFt }: FlightPlan): {
  ids: string;
  altitudeFt: number;
} {
  return { ids: stationIds.join(), altitudeFt };
}

function createIdentity(plan: FlightPlan): QueryIdentity {
  return { resource: 'route', version: 1, ...createParameters(plan) };
}

/** Only a saved route's response is stored, so that other routes cannot evict it. */
export function useRouteQuery(
  plan: FlightPlan,
  { isSaved, isEnabled }: { isSaved: boolean; isEnabled?: boolean },
): QueryResult<RouteResponse> {
  const query = createParameters(plan);
  return useServerQuery<RouteResponse>(
    {
      identity: createIdentity(plan),
      request: (client, signal) => client.GET('/aviation/route', { params: { query }, signal }),
      ...REPORT_FRESHNESS,
      maxPersistedCount: isSaved ? MAX_PERSISTED_COUNT : undefined,
    },
    { isEnabled },
  );
}

/** Returns a function that stores the response that a route loaded before it was saved. */
export function usePersistRouteResponse(): (plan: FlightPlan) => void {
  const { queryClient, responses } = useSession();
  return (plan) => {
    const identity = createIdentity(plan);
    const response = queryClient.getQueryData([identity]);
    if (response) responses.writeResponse(identity, response, MAX_PERSISTED_COUNT);
  };
}
