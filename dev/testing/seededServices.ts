import { createFakeServices, type FakeServices } from '@Dev/fakes/createFakeServices';
import { getStore } from '@Stores/Core/store';
import type { StoreDefinition } from '@Stores/Core/storeDefinition';
import { type PlaceRecord, placesStore } from '@Stores/placesStore';
import { settingsStore } from '@Stores/settingsStore';

import { buildForecast } from './forecastFixtures';
import { KANSAS_CITY } from './placeFixtures';

export function seedStore<State extends object>(
  services: FakeServices,
  definition: StoreDefinition<State>,
  state: Partial<State>,
): void {
  getStore(services.storage, definition).setState(state);
}

export function readStore<State extends object>(
  services: FakeServices,
  definition: StoreDefinition<State>,
): State {
  return getStore(services.storage, definition).getState();
}

/** Returns services with first run complete, `records` saved and `/forecast` stubbed. */
export function createSeededServices(records: PlaceRecord[] = [KANSAS_CITY]): FakeServices {
  const services = createFakeServices();
  seedStore(services, settingsStore, { disclaimerAccepted: true, isFirstRunComplete: true });
  seedStore(services, placesStore, { records });
  services.http.stubRoute('/forecast', () => buildForecast());
  return services;
}
