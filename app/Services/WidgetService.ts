export interface WidgetService {
  /** Erases the snapshot and redraws the widgets. */
  clearData: () => Promise<void>;
}
