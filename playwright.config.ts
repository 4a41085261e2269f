import { defineConfig } from '@playwright/test';
import which from 'which';

import type { AppOptions } from './e2e/support/AppDriver';
import { createDevEnvironment } from './scripts/devEnvironment';

// The ports differ from those of `npm run dev`, so that both can run concurrently.
const environment = createDevEnvironment(8100);

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

const SCREENSHOT_VARIANTS = {
  dark: { settings: { theme: 'dark' } },
  light: { settings: { theme: 'light' } },
  'large-text': { settings: { theme: 'dark', textScale: 2 } },
  small: { settings: { theme: 'light' }, viewport: SMALL_PHONE },
  'high-contrast': {
    settings: { theme: 'light', highContrast: true, textScale: 2 },
    viewport: SMALL_PHONE,
  },
  drawer: { settings: { theme: 'dark', navStyle: 'drawer' } },
  'drawer-high-contrast': {
    settings: { theme: 'dark', navStyle: 'drawer', highContrast: true, textScale: 2 },
    viewport: SMALL_PHONE,
  },
  tablet: { settings: { theme: 'dark' }, viewport: { width: 820, height: 1180 } },
};

const LAUNCH_OPTIONS = {
  // The headless shell is faster, because it starts no browser UI for each test.
  executablePath:
    process.env.CHROMIUM_PATH ??
    which.sync('chromium-headless-shell', { nothrow: true }) ??
    which.sync('chromium', { nothrow: true }) ??
    undefined,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-sync',
    '--no-first-run',
    '--font-render-hinting=none',
  ],
};

export default defineConfig<AppOptions>({
  fullyParallel: true,
  workers: '100%',
  // The report lists a test that passes only on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    apiUrl: environment.apiUrl,
    baseURL: environment.previewUrl,
    viewport: PHONE,
    actionTimeout: 30_000,
    // Differs from every sample place, so that a time in the device's zone is noticed.
    timezoneId: 'Pacific/Auckland',
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: '**/screenshots/**',
      // A test of an animation overrides this setting.
      use: { settings: { reduceMotion: true }, hasBaseMap: false },
    },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name,
      use: { ...use, timezoneId: 'America/Chicago' },
      testDir: 'e2e/screenshots',
    })),
    {
      name: 'benchmark',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.ts',
      use: {
        settings: { reduceMotion: true },
        launchOptions: {
          ...LAUNCH_OPTIONS,
          // Hermes interprets bytecode that the build has compiled.
          args: [...LAUNCH_OPTIONS.args, '--js-flags=--jitless --no-lazy'],
        },
      },
    },
  ],
  webServer: [
    {
      command: `${environment.apiCommand} --temporary-database`,
      url: `${environment.apiUrl}/health`,
      timeout: 120_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
    },
    {
      command: environment.exportedPreviewCommand,
      url: environment.previewUrl,
      env: environment.expoEnv,
      timeout: 600_000,
    },
  ],
});
