import { useStationMapQuery } from '@Api/Aviation/stationMapQuery';
import type { QueryResult } from '@Api/useServerQuery';
import { MAX_MAP_ZOOM } from '@Constants/mapStyles';
import type { ApiSchemas } from '@Types/api';
import type { MapBounds } from '@Types/map';
import { formatBbox } from '@Utils/Map/mapBounds';
import { clampNumber } from '@Utils/numbers';

import { useRetainedData } from './useRetainedData';

const WORLD_WIDTH_AT_ZOOM_0 = 256;
/** A map at zoom 7 can report bounds that give 6.99. A larger tolerance lets markers overlap. */
const ZOOM_TOLERANCE = 0.04;

function computeZoom({ west, east }: MapBounds, mapWidth: number): number {
  const zoom = Math.log2((360 / (east - west)) * (mapWidth / WORLD_WIDTH_AT_ZOOM_0));
  return clampNumber(Math.floor(zoom + ZOOM_TOLERANCE), 0, MAX_MAP_ZOOM);
}

export function useMapStations(
  bounds: MapBounds | null,
  mapWidth: number,
): QueryResult<ApiSchemas['StationMap']> {
  const area = bounds && { bbox: formatBbox(bounds), zoom: computeZoom(bounds, mapWidth) };
  return useRetainedData(
    useStationMapQuery(area ?? { bbox: '', zoom: 0 }, { isEnabled: area !== null }),
  );
}
