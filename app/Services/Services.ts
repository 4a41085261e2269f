import type { AccessibilityService } from './AccessibilityService';
import type { AppDataService } from './AppDataService';
import type { ClockService } from './ClockService';
import type { ConnectivityService } from './ConnectivityService';
import type { DocumentService } from './DocumentService';
import type { HttpService } from './HttpService';
import type { LaunchService } from './LaunchService';
import type { LocationService } from './LocationService';
import type { MapService } from './MapService';
import type { PhotoService } from './PhotoService';
import type { ShareService } from './ShareService';
import type { StorageService } from './StorageService';
import type { SystemService } from './SystemService';
import type { TextRecognitionService } from './TextRecognitionService';
import type { WebViewService } from './WebViewService';
import type { WidgetService } from './WidgetService';

/** Every device capability. The entry point creates them and passes them to `App`. */
export interface Services {
  clock: ClockService;
  connectivity: ConnectivityService;
  http: HttpService;
  location: LocationService;
  share: ShareService;
  map: MapService;
  launch: LaunchService;
  accessibility: AccessibilityService;
  appData: AppDataService;
  widget: WidgetService;
  webView: WebViewService;
  photo: PhotoService;
  textRecognition: TextRecognitionService;
  document: DocumentService;
  storage: StorageService;
  system: SystemService;
}
