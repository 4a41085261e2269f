import { randomUUID } from 'expo-crypto';
import { selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { SystemService } from '../SystemService';

export function createNativeSystem(): SystemService {
  return {
    getLocalePreferences: () => {
      const [{ measurementSystem, temperatureUnit }] = getLocales();
      const [{ uses24hourClock }] = getCalendars();
      return { measurementSystem, temperatureUnit, uses24HourClock: uses24hourClock };
    },
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    createUuid: randomUUID,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    playSelectionHaptic: () => void selectionAsync(),
    openAppSettings: () => void Linking.openSettings(),
    openUrl: (url) => void Linking.openURL(url),
  };
}
