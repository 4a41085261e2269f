import type { StationLookup } from '@Types/aviation';

/** Takes from `previous` each report of the station that the server could not load. */
export function mergeStationLookup(lookup: StationLookup, previous: StationLookup): StationLookup {
  const [station] = lookup.stations;
  const [previousStation] = previous.stations;
  if (!previousStation) return lookup;

  const keptTaf = lookup.tafFetchedAt === null ? previousStation.taf : null;
  const keptMetar = lookup.unavailableIds.length > 0 ? previousStation.metar : null;
  if (!keptTaf && !keptMetar) return lookup;

  const reports = { metar: station?.metar ?? keptMetar, taf: station?.taf ?? keptTaf };
  return {
    ...lookup,
    stations: [{ ...(station ?? previousStation), ...reports }],
    notFoundIds: [],
    tafFetchedAt: keptTaf ? previous.tafFetchedAt : lookup.tafFetchedAt,
  };
}
