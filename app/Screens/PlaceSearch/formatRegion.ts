import type { ApiSchemas } from '@Types/api';

type PlaceResult = ApiSchemas['PlaceResult'];

/** Adds the district when another result has the same name in the same region. */
export function formatRegion(place: PlaceResult, results: PlaceResult[]): string {
  const isAmbiguous = results.some(
    (other) => other.id !== place.id && other.name === place.name && other.region === place.region,
  );
  return [isAmbiguous && place.district, place.region, place.country].filter(Boolean).join(', ');
}
