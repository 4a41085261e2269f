import type { StorageService } from '@Services/StorageService';
import { getStore } from '@Stores/Core/store';
import { hasTravelWidget, widgetsStore } from '@Stores/widgetsStore';
import { type TravelState, widgetTravelStore } from '@Stores/widgetTravelStore';

import { selectTravelPermission } from './travelPermission';
import type { WidgetServices } from './widgetServices';

function isTravelEnabled(storage: StorageService): boolean {
  return hasTravelWidget(getStore(storage, widgetsStore).getState());
}

/** Calls no location API unless a travel widget exists. */
export async function canReadLocation(services: WidgetServices): Promise<boolean> {
  if (!isTravelEnabled(services.storage)) return false;
  return (await selectTravelPermission(services).getStatus()) === 'granted';
}

export function readTravelState(storage: StorageService): TravelState {
  return getStore(storage, widgetTravelStore).getState();
}

/** Returns false without writing if travel mode was disabled during the refresh. */
export function updateTravelState(storage: StorageService, changes: Partial<TravelState>): boolean {
  return isTravelEnabled(storage) && getStore(storage, widgetTravelStore).setState(changes);
}

export function eraseUnusedTravelState(storage: StorageService): void {
  if (!isTravelEnabled(storage)) getStore(storage, widgetTravelStore).removeState();
}
