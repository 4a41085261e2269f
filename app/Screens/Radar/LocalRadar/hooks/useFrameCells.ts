import { useState } from 'react';

import { useStormCellsQuery } from '@Api/LocalRadar/localRadarQueries';
import type { StormCells } from '@Types/localRadar';

/** The cells of the previous frame stay during a request, so that a playing loop does not flicker. */
export function useFrameCells(
  siteId: string | undefined,
  frameTime: string | undefined,
): StormCells | undefined {
  const { data, isOffline } = useStormCellsQuery(siteId, frameTime);
  const [previous, setPrevious] = useState({ siteId, data });
  if (data && data !== previous.data) setPrevious({ siteId, data });
  return data ?? (siteId === previous.siteId && !isOffline ? previous.data : undefined);
}
