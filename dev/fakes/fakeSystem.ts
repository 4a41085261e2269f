import { createStore } from 'zustand/vanilla';

import type { LocalePreferences, SystemService } from '@Services/SystemService';

export interface FakeSystem extends SystemService {
  localePreferences: LocalePreferences;
  openedUrls: string[];
  hapticCount: number;
  setForeground: (isForeground: boolean) => void;
}

export function createFakeSystem(): FakeSystem {
  const foreground = createStore<boolean>(() => true);
  const fake: FakeSystem = {
    localePreferences: { measurementSystem: 'us', temperatureUnit: null, uses24HourClock: false },
    openedUrls: [],
    hapticCount: 0,
    setForeground: foreground.setState,
    getLocalePreferences: () => fake.localePreferences,
    subscribeToForeground: foreground.subscribe,
    createUuid: () => crypto.randomUUID(),
    hideSplashScreen: () => undefined,
    playSelectionHaptic: () => void (fake.hapticCount += 1),
    openAppSettings: () => fake.openUrl('app-settings:'),
    openUrl: (url) => void fake.openedUrls.push(url),
  };
  return fake;
}
