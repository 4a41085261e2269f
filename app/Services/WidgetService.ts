import type { InstalledWidget, TravelResponses, WidgetKind, WidgetView } from '@Types/widget';

interface BaseWidgetService {
  /** Erases the snapshot and redraws the widgets. */
  clearData: () => Promise<void>;
}

/** On Android, the app's JavaScript refreshes and draws each widget. */
export interface AndroidWidgetService extends BaseWidgetService {
  platform: 'android';
  getInstalledWidgets: () => Promise<InstalledWidget[]>;
  drawWidget: (widget: InstalledWidget, view: WidgetView) => Promise<void>;
  /** Opens the launcher's prompt to add a widget. Resolves to false if the launcher has none. */
  requestPin: (kind: WidgetKind) => Promise<boolean>;
}

/** On iOS, Swift extensions refresh and draw the widgets from a snapshot. */
export interface IosWidgetService extends BaseWidgetService {
  platform: 'ios';
  /** Also deletes each file of the extensions that is not in `retainedFileNames`. */
  writeSnapshot: (snapshotText: string, retainedFileNames: string[]) => void;
  /** Returns the result of the travel extension's latest refresh. */
  readTravelResponses: () => TravelResponses;
}

export type WidgetService = AndroidWidgetService | IosWidgetService;
