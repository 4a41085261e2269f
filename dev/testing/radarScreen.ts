import { Dimensions } from 'react-native';

import type { FakeServices } from '@Dev/fakes/createFakeServices';
import { Radar } from '@Screens/Radar/Radar';
import type { PlaceRecord } from '@Stores/placesStore';

import { buildAlertsResponse } from './alertFixtures';
import { stubImagery } from './imageryFixtures';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from './interactions';
import { renderApp } from './renderApp';
import { renderScreen } from './renderScreen';
import { createSeededServices } from './seededServices';

/** Stubs the imagery routes and an empty `/alerts/map`. */
export function createRadarServices(records?: PlaceRecord[]): FakeServices {
  // Jest's default font scale of 2 selects the compact layout, which shortens the notices.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  const services = createSeededServices(records);
  stubImagery(services);
  services.http.stubRoute('/alerts/map', () => buildAlertsResponse());
  return services;
}

export async function renderRadar(services = createRadarServices()): Promise<FakeServices> {
  await renderScreen({ Radar }, { services, isTab: true });
  // The readiness request follows the layer and frame requests.
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
  return services;
}

/** Renders the whole app, for tests that navigate away from the Radar. */
export async function openRadar(services = createRadarServices()): Promise<FakeServices> {
  await renderApp(services);
  await pressControl('Radar', 'tab');
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
  return services;
}

export function getVisibleTileUrls(services: FakeServices): string[] {
  const { tileOverlays } = services.map.getLatestMap();
  return tileOverlays.filter(({ opacity }) => opacity > 0).map(({ urlTemplate }) => urlTemplate);
}
