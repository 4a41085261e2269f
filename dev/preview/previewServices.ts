import { createFakeServices, type FakeServices } from '@Dev/fakes/createFakeServices';

import { createBrowserStorage } from './browserStorage';
import { LeafletMapView } from './map/LeafletMapView';
import { PREVIEW_PORT_OFFSET } from './ports';

/** Returns fake services that use the dev API, `localStorage` and the browser's network state. */
export function createPreviewServices(): FakeServices {
  const services = createFakeServices();
  const { connectivity, http, launch, location, system } = services;

  services.map.MapView = LeafletMapView;
  services.storage = createBrowserStorage();
  // A stored position implies that the permission was granted before the reload.
  if (services.storage.location.getKeys().length > 0) location.permission = 'granted';

  // `/?link=radar` starts the app as `echotop://radar` does.
  const linkPath = new URLSearchParams(window.location.search).get('link');
  if (linkPath) launch.initialUrl = `echotop://${linkPath}`;

  // The port is derived at run time, because Metro caches inlined environment variables.
  http.baseUrl = `http://127.0.0.1:${Number(window.location.port) - PREVIEW_PORT_OFFSET}`;
  http.fetch = async (request) => {
    if (!connectivity.isOnline()) throw new TypeError('Network request failed');
    return fetch(request, { cache: 'no-store' });
  };

  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  document.addEventListener('visibilitychange', () => system.setForeground(!document.hidden));
  return services;
}
