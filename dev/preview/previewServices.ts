import { createFakeServices, type FakeServices } from '@Dev/fakes/createFakeServices';

import { createBrowserStorage } from './browserStorage';
import { LeafletMapView } from './map/LeafletMapView';

/** The fake device, connected to the dev server and to the browser's storage and network state. */
export function createPreviewServices(): FakeServices {
  const services = createFakeServices();
  const { connectivity, http, location, system } = services;

  services.map.MapView = LeafletMapView;
  services.storage = createBrowserStorage();
  // A phone remembers the permission across restarts.
  if (services.storage.location.getKeys().length > 0) location.permission = 'granted';

  http.baseUrl = `http://127.0.0.1:${process.env.EXPO_PUBLIC_DEV_API_PORT}`;
  http.fetch = async (request) => {
    if (!connectivity.isOnline()) throw new TypeError('Network request failed');
    return fetch(request, { cache: 'no-store' });
  };

  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  document.addEventListener('visibilitychange', () => system.setForeground(!document.hidden));
  return services;
}
