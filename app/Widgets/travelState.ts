import * as z from 'zod/mini';

import type { StorageService } from '@Services/StorageService';
import { coordinatesSchema } from '@Stores/positionStore';
import { readUncachedState } from '@Stores/uncachedStore';
import { hasTravelWidget, widgetsStore } from '@Stores/widgetsStore';
import type { Forecast } from '@Types/forecast';
import { parseJson } from '@Utils/json';

import type { WidgetServices } from './widgetServices';

// Not a StoreDefinition, whose backup of unreadable text would keep an earlier grid point.
const STORAGE_KEY = 'widgetTravel';

const schema = z.object({
  version: z.literal(1),
  lastGrid: z.nullable(z.extend(coordinatesSchema, { key: z.string() })),
  /** When the position was last requested, with or without a result. */
  lastRefresh: z.nullable(z.string()),
  forecast: z.nullable(z.custom<Forecast>()),
  isOutdated: z.boolean(),
});

/** One record for all Android travel widgets, so that at most one grid point is stored. */
export type TravelState = z.infer<typeof schema>;

const INITIAL_STATE: TravelState = {
  version: 1,
  lastGrid: null,
  lastRefresh: null,
  forecast: null,
  isOutdated: false,
};

function isTravelEnabled(storage: StorageService): boolean {
  return hasTravelWidget(readUncachedState(storage, widgetsStore));
}

/** Calls no location API unless a travel widget exists. */
export async function canReadLocation({ location, storage }: WidgetServices): Promise<boolean> {
  return isTravelEnabled(storage) && (await location.getBackgroundPermission()) === 'granted';
}

export function readTravelState(storage: StorageService): TravelState {
  return schema.safeParse(parseJson(storage.location.getItem(STORAGE_KEY))).data ?? INITIAL_STATE;
}

/** Returns false without writing if the user has turned travel mode off during the refresh. */
export function updateTravelState(storage: StorageService, changes: Partial<TravelState>): boolean {
  if (!isTravelEnabled(storage)) return false;
  const state = { ...readTravelState(storage), ...changes };
  storage.location.setItem(STORAGE_KEY, JSON.stringify(state));
  return true;
}

export function eraseUnusedTravelState(storage: StorageService): void {
  if (!isTravelEnabled(storage)) storage.location.removeItem(STORAGE_KEY);
}
