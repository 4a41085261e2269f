import type { Services } from '@Services/Services';

import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { createFakeHttp, type FakeHttp } from './fakeHttp';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeShare, type FakeShare } from './fakeShare';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystem, type FakeSystem } from './fakeSystem';

export interface FakeServices extends Services {
  connectivity: FakeConnectivity;
  http: FakeHttp;
  location: FakeLocation;
  share: FakeShare;
  system: FakeSystem;
}

export function createFakeServices(): FakeServices {
  const connectivity = createFakeConnectivity();
  return {
    // Jest and Playwright replace Date together with the timers.
    clock: { getTime: () => Date.now() },
    connectivity,
    http: createFakeHttp(connectivity),
    location: createFakeLocation(),
    share: createFakeShare(),
    storage: createFakeStorage(),
    system: createFakeSystem(),
  };
}
