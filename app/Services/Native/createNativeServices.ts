import type { Services } from '../Services';
import type { StorageService } from '../StorageService';
import { createNativeAccessibility } from './nativeAccessibility';
import { createNativeAppData } from './nativeAppData';
import { createNativeConnectivity } from './nativeConnectivity';
import { createNativeDocument } from './nativeDocument';
import { createNativeHttp } from './nativeHttp';
import { createNativeLaunch } from './nativeLaunch';
import { createNativeLocation } from './nativeLocation';
import { createNativeMap } from './nativeMap';
import { createNativePhoto } from './nativePhoto';
import { createNativeShare } from './nativeShare';
import { createNativeSystem } from './nativeSystem';
import { createNativeTextRecognition } from './nativeTextRecognition';
import { createNativeWebView } from './nativeWebView';
import { createNativeWidget } from './nativeWidget';

export function createNativeServices(storage: StorageService): Services {
  return {
    clock: { getTime: Date.now },
    connectivity: createNativeConnectivity(),
    http: createNativeHttp(),
    location: createNativeLocation(),
    share: createNativeShare(),
    map: createNativeMap(),
    launch: createNativeLaunch(),
    accessibility: createNativeAccessibility(),
    appData: createNativeAppData(),
    widget: createNativeWidget(),
    webView: createNativeWebView(),
    photo: createNativePhoto(),
    textRecognition: createNativeTextRecognition(),
    document: createNativeDocument(),
    storage,
    system: createNativeSystem(),
  };
}
