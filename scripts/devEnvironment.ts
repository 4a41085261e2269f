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
  expoEnv: Record<string, string>;
}

/** The addresses and commands that `npm run dev` and the end-to-end tests share. */
export function createDevEnvironment(basePort: number): DevEnvironment {
  const apiPort = basePort + PORT_OFFSET;
  const [fakeProviderPort, metroPort, previewPort] = [apiPort + 1, apiPort + 81, apiPort + 82];
  return {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    fakeProviderUrl: `http://127.0.0.1:${fakeProviderPort}`,
    metroUrl: `http://localhost:${metroPort}`,
    previewUrl: `http://localhost:${previewPort}`,
    apiCommand: `poetry -C server run python -m dev --port ${apiPort} --fake-provider-port ${fakeProviderPort}`,
    metroCommand: `expo start --dev-client --port ${metroPort}`,
    previewCommand: `expo start dev/preview --web --localhost --port ${previewPort}`,
    expoEnv: {
      ...OFFLINE_EXPO_ENV,
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
    },
  };
}
