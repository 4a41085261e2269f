import { Dimensions } from 'react-native';

import type { FakeServices } from '@Dev/fakes/createFakeServices';
import { Radar } from '@Screens/Radar/Radar';
import { localRadarStore } from '@Stores/localRadarStore';
import type { PlaceRecord } from '@Stores/placesStore';

import { buildAlertsResponse, formatTestTime } from './alertFixtures';
import { buildFrames, stubImagery, stubReadiness } from './imageryFixtures';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from './interactions';
import {
  buildCell,
  buildSiteProduct,
  buildStormCells,
  KEAX,
  KTLX,
  KTWX,
} from './localRadarFixtures';
import { renderApp } from './renderApp';
import { renderScreen } from './renderScreen';
import { createSeededServices, seedStore } from './seededServices';

/** Stubs the imagery routes and an empty `/alerts/map`. */
export function createRadarServices(records?: PlaceRecord[]): FakeServices {
  // Jest's default font scale of 2 selects the compact layout, which shortens the notices.
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });
  const services = createSeededServices(records);
  stubImagery(services);
  services.http.stubRoute('/alerts/map', () => buildAlertsResponse());
  return services;
}

/** Activates Local radar and stubs its sites, frames and cells. `state` seeds `localRadarStore`. */
export function createLocalRadarServices({
  sites = [KTLX, KTWX, KEAX],
  cells = [buildCell()],
  ...state
} = {}): FakeServices {
  const services = createRadarServices();
  const products = [buildSiteProduct('reflectivity'), buildSiteProduct('velocity')];
  const fetchedAt = formatTestTime(0);
  seedStore(services, localRadarStore, { isActive: true, ...state });
  services.http.stubRoute('/radar/sites', () => ({ source: 'NOAA', fetchedAt, sites, products }));
  services.http.stubRoute('/radar/sites/KEAX/storms', () => buildStormCells(cells));
  for (const layerId of ['KEAX-reflectivity-0', 'KEAX-velocity-0', 'KTWX-reflectivity-0']) {
    services.http.stubRoute(`/imagery/layers/${layerId}/frames`, () => buildFrames(layerId));
    stubReadiness(services, () => 'ready', layerId);
  }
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
