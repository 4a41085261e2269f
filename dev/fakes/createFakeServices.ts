import type { Services } from '@Services/Services';

import { createFakeAccessibility, type FakeAccessibility } from './fakeAccessibility';
import { createFakeAppData, type FakeAppData } from './fakeAppData';
import { createFakeConnectivity, type FakeConnectivity } from './fakeConnectivity';
import { createFakeDocument, type FakeDocument } from './fakeDocument';
import { createFakeHttp, type FakeHttp } from './fakeHttp';
import { createFakeLaunch, type FakeLaunch } from './fakeLaunch';
import { createFakeLocation, type FakeLocation } from './fakeLocation';
import { createFakeMap, type FakeMap } from './fakeMap';
import { createFakePhoto, type FakePhoto } from './fakePhoto';
import { createFakeShare, type FakeShare } from './fakeShare';
import { createFakeStorage } from './fakeStorage';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createFakeTextRecognition, type FakeTextRecognition } from './fakeTextRecognition';
import { createFakeWebView, type FakeWebView } from './fakeWebView';
import { createFakeWidget, type FakeWidget } from './fakeWidget';

export interface FakeServices extends Services {
  connectivity: FakeConnectivity;
  http: FakeHttp;
  location: FakeLocation;
  share: FakeShare;
  map: FakeMap;
  launch: FakeLaunch;
  accessibility: FakeAccessibility;
  appData: FakeAppData;
  widget: FakeWidget;
  webView: FakeWebView;
  photo: FakePhoto;
  textRecognition: FakeTextRecognition;
  document: FakeDocument;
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
    map: createFakeMap(),
    launch: createFakeLaunch(),
    accessibility: createFakeAccessibility(),
    appData: createFakeAppData(),
    widget: createFakeWidget(),
    webView: createFakeWebView(),
    photo: createFakePhoto(),
    textRecognition: createFakeTextRecognition(),
    document: createFakeDocument(),
    storage: createFakeStorage(),
    system: createFakeSystem(),
  };
}
