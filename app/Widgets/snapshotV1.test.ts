import { createFakeServices } from '@Dev/fakes/createFakeServices';
import { createStorageV1 } from '@Dev/testing/createStorageV1';
import fixture from '@Dev/testing/storageV1.json';

import { buildSnapshot } from './snapshot';

// After an update, the iOS extensions read the earlier file until the app is opened.
it('builds every field of the version 1 snapshot from version 1 storage', () => {
  const services = { ...createFakeServices(), storage: createStorageV1() };

  expect(buildSnapshot(services, true)).toMatchObject({
    ...fixture.widgetSnapshot,
    apiUrl: services.http.baseUrl,
  });
});
