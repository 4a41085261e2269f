import { type QueryResult, useServerQuery } from '@Api/useServerQuery';
import { HOUR_MS, MINUTE_MS } from '@Constants/durations';
import type { Nowcast } from '@Types/nowcast';
import type { Coordinates } from '@Types/place';
import { roundToGridPoint } from '@Utils/Geo/grid';
import { isAnalysisCurrent } from '@Utils/Nowcast/nextHour';

/** The response is not stored, because it is useless after 15 minutes. */
export function useNowcastQuery(position: Coordinates): QueryResult<Nowcast> {
  const query = { grid: roundToGridPoint(position).key };
  return useServerQuery<Nowcast>({
    identity: { resource: 'nowcast', version: 1, ...query },
    request: (client, signal) => client.GET('/nowcast', { params: { query }, signal }),
    isFresh: ({ analysisTime }, now) => !analysisTime || isAnalysisCurrent(analysisTime, now),
    pollIntervalMs: ({ analysisTime }) => (analysisTime ? MINUTE_MS : HOUR_MS),
  });
}
