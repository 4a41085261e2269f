/** The native modules that the widgets' location and system adapters call. */

import { NEW_YORK_POSITION } from './widgetDevice';

export const nativeLocation = {
  getForegroundPermissionsAsync: jest.fn().mockResolvedValue({ status: 'granted' }),
  getBackgroundPermissionsAsync: jest.fn().mockResolvedValue({ status: 'granted' }),
  getCurrentPositionAsync: jest.fn(async () => {
    const { lat, lon, accuracyM } = NEW_YORK_POSITION;
    return { coords: { latitude: lat, longitude: lon, accuracy: accuracyM } };
  }),
};

const NATIVE_MODULES: Record<string, object> = {
  ExpoLocation: nativeLocation,
  ExpoLocalization: {
    getLocales: () => [{ measurementSystem: 'us', temperatureUnit: 'fahrenheit' }],
    getCalendars: () => [{ uses24hourClock: false }],
  },
};

/** Returns the `expo` package with these modules, which jest-expo would replace with empty stubs. */
export function createExpoMock(): object {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name: string) => NATIVE_MODULES[name] ?? expo.requireNativeModule(name),
  };
}
