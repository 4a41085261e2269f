import { memo, type ReactNode } from 'react';

import { useStationAdvisoriesQuery } from '@Api/Aviation/advisoriesQuery';
import { useAircraftReportsQuery } from '@Api/Aviation/aircraftReportsQuery';
import { useStationQuery } from '@Api/Aviation/stationQuery';
import { useStoreState } from '@Contexts/useStore';
import { useAirfield } from '@Hooks/Aviation/useAirfield';
import { aviationStore } from '@Stores/aviationStore';
import type { Coordinates } from '@Types/place';
import { getStationCoordinates } from '@Utils/Aviation/stations';

interface StationPollerProps {
  stationId: string;
}

function AdvisoriesPoller({ position }: { position: Coordinates }): null {
  useStationAdvisoriesQuery(position, { isStored: true });
  return null;
}

function AircraftReportsPoller({ stationId }: StationPollerProps): null {
  const radiusNm = useStoreState(aviationStore, (state) => state.radiusNm);
  useAircraftReportsQuery(stationId, radiusNm);
  return null;
}

/**
 * Observes the queries of a `StationCard` and renders nothing. The list unmounts an off-screen card,
 * whose responses must still be stored for offline use.
 */
export const StationPoller = memo(function StationPoller({
  stationId,
}: StationPollerProps): ReactNode {
  const station = useStationQuery(stationId).data?.stations[0];
  const { position } = useAirfield(
    station?.icao ?? null,
    station && getStationCoordinates(station),
  );
  const isCompact = useStoreState(aviationStore, (state) => state.isCompact);
  if (!station || !position) return null;
  return (
    <>
      <AdvisoriesPoller position={position} />
      {!isCompact && <AircraftReportsPoller stationId={station.icao} />}
    </>
  );
});
