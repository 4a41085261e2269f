import type { ClockService } from './ClockService';
import type { ConnectivityService } from './ConnectivityService';
import type { HttpService } from './HttpService';
import type { LocationService } from './LocationService';
import type { ShareService } from './ShareService';
import type { StorageService } from './StorageService';
import type { SystemService } from './SystemService';

/** Every device capability. The entry point creates them and passes them to `App`. */
export interface Services {
  clock: ClockService;
  connectivity: ConnectivityService;
  http: HttpService;
  location: LocationService;
  share: ShareService;
  storage: StorageService;
  system: SystemService;
}
