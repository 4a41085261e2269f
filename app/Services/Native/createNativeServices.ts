import type { Services } from '../Services';
import { createNativeConnectivity } from './nativeConnectivity';
import { createNativeHttp } from './nativeHttp';
import { createNativeLocation } from './nativeLocation';
import { createNativeShare } from './nativeShare';
import { createNativeStorage } from './nativeStorage';
import { createNativeSystem } from './nativeSystem';

export function createNativeServices(): Services {
  return {
    clock: { getTime: Date.now },
    connectivity: createNativeConnectivity(),
    http: createNativeHttp(),
    location: createNativeLocation(),
    share: createNativeShare(),
    storage: createNativeStorage(),
    system: createNativeSystem(),
  };
}
