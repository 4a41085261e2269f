import * as z from 'zod/mini';

import { MAX_PLACE_COUNT, MAX_PLACE_NAME_LENGTH } from '@Constants/limits';
import type { Place, Position } from '@Types/place';
import { insertItem } from '@Utils/arrays';
import { countCharacters } from '@Utils/text';

import { createRecordListSchema, type StoreDefinition } from './Core/storeDefinition';
import { coordinatesSchema } from './positionStore';

export const CURRENT_LOCATION_ID = 'current-location';

export const placeNameSchema = z.string().check(
  z.trim(),
  z.normalize(),
  z.refine((name) => name !== '' && countCharacters(name) <= MAX_PLACE_NAME_LENGTH),
);

const recordSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.string(),
  /** Null for the current-location place, whose position is in `positionStore`. */
  coordinates: z.nullable(coordinatesSchema),
  region: z.catch(z.nullable(z.string()), null),
  elevationM: z.catch(z.nullable(z.number()), null),
  timeZone: z.catch(z.nullable(z.string()), null),
});

const schema = z.object({
  records: createRecordListSchema(recordSchema),
  selectedId: z.catch(z.nullable(z.string()), null),
});

export type PlaceRecord = z.infer<typeof recordSchema>;
type PlacesState = z.infer<typeof schema>;

export const placesStore: StoreDefinition<PlacesState> = {
  key: 'places',
  area: 'userData',
  version: 1,
  schema,
};

/** Omits the current-location place while `position` is unknown. */
export function resolvePlaces(records: PlaceRecord[], position: Position | null): Place[] {
  return records.flatMap(({ coordinates, ...details }) => {
    const placePosition = coordinates ? { ...coordinates, accuracyM: 0 } : position;
    return placePosition ? [{ ...details, ...placePosition, isCurrentLocation: !coordinates }] : [];
  });
}

export function hasPlace(state: PlacesState, id: string): boolean {
  return state.records.some((record) => record.id === id);
}

export function canAddPlace(state: PlacesState, id: string): boolean {
  return hasPlace(state, id) || state.records.length < MAX_PLACE_COUNT;
}

/** A place that is already saved keeps its name and index. */
export function insertPlace(state: PlacesState, record: PlaceRecord, index: number): PlacesState {
  if (hasPlace(state, record.id)) return state;
  return { ...state, records: insertItem(state.records, record, index) };
}

export function renamePlace(state: PlacesState, id: string, name: string): PlacesState {
  const records = state.records.map((record) => (record.id === id ? { ...record, name } : record));
  return { ...state, records };
}

export function removePlace(state: PlacesState, id: string): PlacesState {
  return { ...state, records: state.records.filter((record) => record.id !== id) };
}

export function reorderPlaces(state: PlacesState, orderedIds: string[]): PlacesState {
  const records = [...state.records].sort(
    (first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id),
  );
  return { ...state, records };
}
