import { useOutlooksQuery } from '@Api/Outlooks/outlookQueries';
import type { QueryResult } from '@Api/useServerQuery';
import { useNow } from '@Contexts/NowContext';
import type { CellOutlooks, OutlookHazard, PlaceRisk } from '@Types/outlook';
import type { Place } from '@Types/place';
import { listPlaceRisks } from '@Utils/Outlooks/placeRisk';

interface PlaceRisks {
  /** A hazard's list is empty when its outlook is unavailable. */
  risksByHazard: Record<OutlookHazard, PlaceRisk[]>;
  query: QueryResult<CellOutlooks>;
}

export function usePlaceRisks(place: Place): PlaceRisks {
  const now = useNow();
  const query = useOutlooksQuery(place);

  function listRisks(hazard: OutlookHazard): PlaceRisk[] {
    const outlook = query.data?.outlooks.find((candidate) => candidate.hazard === hazard);
    return outlook ? listPlaceRisks(outlook, place, now) : [];
  }

  return { risksByHazard: { severe: listRisks('severe'), rainfall: listRisks('rainfall') }, query };
}
