import { PREVIEW_PORT_OFFSET } from '../dev/preview/ports';

/** Set ECHOTOP_PORT_OFFSET to run several checkouts on one computer. */
const PORT_OFFSET = Number(process.env.ECHOTOP_PORT_OFFSET ?? 0);

export const OFFLINE_EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  BROWSER: 'none',
};

interface DevEnvironment {
  apiUrl: string;
  fakeProviderUrl: string;
  metroUrl: string;
  previewUrl: string;
  apiCommand: string;
  metroCommand: string;
  previewCommand: string;
  exportedPreviewCommand: string;
  expoEnv: Record<string, string>;
}

/** The addresses and commands that `npm run dev` and the end-to-end tests share. */
export function createDevEnvironment(basePort: number): DevEnvironment {
  const apiPort = basePort + PORT_OFFSET;
  const fakeProviderPort = apiPort + 1;
  const metroPort = apiPort + 81;
  const previewPort = apiPort + PREVIEW_PORT_OFFSET;
  return {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    fakeProviderUrl: `http://127.0.0.1:${fakeProviderPort}`,
    metroUrl: `http://localhost:${metroPort}`,
    previewUrl: `http://localhost:${previewPort}`,
    apiCommand: `poetry -C server run python -m dev --port ${apiPort} --fake-provider-port ${fakeProviderPort}`,
    metroCommand: `expo start --dev-client --port ${metroPort}`,
    previewCommand: `expo start dev/preview --web --localhost --port ${previewPort}`,
    exportedPreviewCommand: [
      'expo export --platform web --no-minify --output-dir .expo/export dev/preview',
      `expo serve dev/preview/.expo/export --port ${previewPort}`,
    ].join(' && '),
    expoEnv: {
      ...OFFLINE_EXPO_ENV,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
    },
  };
}
