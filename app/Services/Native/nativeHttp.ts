import Constants from 'expo-constants';

import type { HttpService } from '../HttpService';

const DEFAULT_DEV_API_PORT = '8000';

function getBaseUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');
  }
  // A development build loads its bundle from the computer that also runs the dev server.
  const metroAddress = Constants.expoConfig?.hostUri;
  if (!metroAddress) {
    throw new Error('EXPO_PUBLIC_API_URL must be set when a release bundle is built');
  }
  const { hostname } = new URL(`http://${metroAddress}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? DEFAULT_DEV_API_PORT}`;
}

export function createNativeHttp(): HttpService {
  return {
    baseUrl: getBaseUrl(),
    fetch: (request) => {
      // The system's HTTP cache is keyed by URL, so it would keep a history of grid points.
      request.headers.set('Cache-Control', 'no-store');
      return fetch(request, { credentials: 'omit' });
    },
  };
}
