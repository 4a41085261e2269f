export interface LocalePreferences {
  measurementSystem: 'metric' | 'us' | 'uk' | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
  uses24HourClock: boolean | null;
}

export interface SystemService {
  getLocalePreferences: () => LocalePreferences;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the unsubscriber. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => () => void;
  createUuid: () => string;
  hideSplashScreen: () => void;
  playSelectionHaptic: () => void;
  openAppSettings: () => void;
  openUrl: (url: string) => void;
}
