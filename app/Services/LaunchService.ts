export interface QuickAction {
  title: string;
  /** The deep link that the action opens. */
  url: string;
  /** An SF Symbol name and an Android resource name. */
  icon: { ios: string; android: string };
}

export interface LaunchService {
  /**
   * Calls `listener` with the deep link or quick action that started the app, if any, and with
   * each later one. Returns the unsubscriber.
   */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
  /** Sets the menu that a long press on the app icon shows. */
  setQuickActions: (actions: QuickAction[]) => void;
}
